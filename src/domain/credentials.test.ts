import {resetPasswordSchema, signUpSchema} from './credentials';

const VALID = {email: 'ada@example.com', password: 'correct horse'};

describe('account form rules', () => {
  it('cleans a pasted email', () => {
    const {value} = signUpSchema.validate({
      ...VALID,
      email: ' Ada@Example.COM\u200B\n',
    });

    expect(value.email).toBe('ada@example.com');
  });

  it.each([
    ['x'.repeat(72), undefined],
    ['x'.repeat(73), 'passwordTooLong'],
    ['🐷'.repeat(19), 'passwordTooLong'],
    ['🐷'.repeat(7), 'passwordTooShort'],
  ])('measures password %s as the server does', (password, expectedError) => {
    const {error} = signUpSchema.validate({...VALID, password});

    expect(error?.message).toBe(expectedError);
  });

  it('accepts a code with spaces', () => {
    const {value} = resetPasswordSchema.validate({
      code: ' 012 345 ',
      password: VALID.password,
    });

    expect(value.code).toBe('012345');
  });
});
