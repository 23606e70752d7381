import * as yup from 'yup';

export const PASSWORD_LENGTH_LIMITS = { min: 8, max: 128 };

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

/** The server counts code points, where `length` would count an emoji twice. */
function createPasswordRule({ minLength, tooShortMessage }) {
  const { max } = PASSWORD_LENGTH_LIMITS;
  return yup
    .string()
    .test('min', tooShortMessage, (password) => [...password].length >= minLength)
    .test('max', `Use ${max} characters or fewer.`, (password) => [...password].length <= max);
}

export const emailRule = yup
  .string()
  .trim()
  .lowercase()
  .required(EMAIL_MESSAGE)
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE);

export const currentPasswordRule = createPasswordRule({
  minLength: 1,
  tooShortMessage: 'Enter your password.',
});

export const newPasswordRule = createPasswordRule({
  minLength: PASSWORD_LENGTH_LIMITS.min,
  tooShortMessage: `Use at least ${PASSWORD_LENGTH_LIMITS.min} characters.`,
});

export const codeRule = yup
  .string()
  .transform((text) => text.replace(/\s/g, ''))
  .matches(/^\d{8}$/, 'Enter the 8 digits from the email.');
