import {ApiError} from '~/api/apiError';
import {getErrorMessage} from './getErrorMessage';

describe('getErrorMessage', () => {
  it('names the cause for a known code', () => {
    expect(
      getErrorMessage(new ApiError('player_not_found', 404, 'No such tag.')),
    ).toBe('No player found for this tag');
  });

  it.each([
    new ApiError('new_code', 400, 'Raw text.'),
    new ApiError('constructor', 400, 'Raw text.'),
    new TypeError('Raw text.'),
  ])('hides the raw text of %p', error => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  });
});
