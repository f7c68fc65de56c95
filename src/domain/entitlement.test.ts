import {isProEntitlement} from './entitlement';

const FUTURE = '2999-01-01T00:00:00Z';

describe('isProEntitlement', () => {
  it.each([
    ['active', true],
    ['grace', true],
    ['expired', false],
  ])('for status %s is %s', (status, expected) => {
    expect(isProEntitlement({status, expiresAt: FUTURE})).toBe(expected);
  });

  it('ends at expiresAt without a refresh', () => {
    expect(
      isProEntitlement({
        status: 'active',
        expiresAt: '2020-01-01T00:00:00.123456Z',
      }),
    ).toBe(false);
  });
});
