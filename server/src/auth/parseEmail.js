import { ApiError } from '../http/ApiError.js';

/** Admits no separator, quote or line break, so an address is always exactly one SMTP recipient. */
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

/** Returns the trimmed, lower-case address that identifies an account. */
export function parseEmail(input) {
  const email = input.trim().toLowerCase();
  if (!EMAIL_PATTERN.test(email)) {
    throw new ApiError({ status: 400, code: 'invalid_email', message: 'email is not a valid address' });
  }
  return email;
}
