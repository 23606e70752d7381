import { dictionary } from '@zxcvbn-ts/language-common';

import { ApiError } from '../http/ApiError.js';

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// The dictionary omits most repetitions and sequences, such as "00000000" and "87654321".
const REPETITION_PATTERN = /^(.{1,4})\1+$/;
const SEQUENCES = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

export function rejectCommonPassword(password) {
  const lowerCasePassword = password.toLowerCase();
  const isCommon =
    COMMON_PASSWORDS.has(lowerCasePassword) ||
    REPETITION_PATTERN.test(lowerCasePassword) ||
    SEQUENCES.some((sequence) => sequence.includes(lowerCasePassword));
  if (isCommon) {
    throw new ApiError({ status: 400, code: 'password_too_common', message: 'password is too common' });
  }
}
