/** The account forms' rules. Each error message is a key of `account.fieldErrors`. */
import Joi from 'joi';

// Hermes has TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt's limit. */
const MAX_PASSWORD_BYTES = 72;
const WHITESPACE = /[\s\u200B-\u200D\u2060]/g;

const email = Joi.string()
  .replace(/[\u200B-\u200D\u2060]/g, '')
  .trim()
  // Joi's `lowercase` uses the phone's locale, in which Turkish turns "I" into a dotless letter.
  .custom((value: string) => value.toLowerCase())
  .email({tlds: false})
  .messages({'string.empty': 'emailRequired', 'string.email': 'emailInvalid'});

const password = Joi.string()
  .normalize('NFC')
  .custom((value: string, helpers) =>
    new TextEncoder().encode(value).length > MAX_PASSWORD_BYTES
      ? helpers.error('string.max')
      : value,
  )
  .messages({
    'string.empty': 'passwordRequired',
    'string.max': 'passwordTooLong',
  });

// The server counts code points, whereas `min` counts UTF-16 units.
const newPassword = password
  .custom((value: string, helpers) =>
    [...value].length < MIN_PASSWORD_LENGTH
      ? helpers.error('string.min')
      : value,
  )
  .messages({
    'string.empty': 'passwordTooShort',
    'string.min': 'passwordTooShort',
  });

const code = Joi.string()
  .replace(WHITESPACE, '')
  .pattern(/^\d{6}$/)
  .messages({
    'string.empty': 'codeInvalid',
    'string.pattern.base': 'codeInvalid',
  });

export const signInSchema = Joi.object({email, password});
export const signUpSchema = Joi.object({email, password: newPassword});
export const resetEmailSchema = Joi.object({email});
export const resetPasswordSchema = Joi.object({code, password: newPassword});
