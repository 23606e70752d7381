import { ApiError } from '../../http/ApiError.js';

// Constructing an Intl.DateTimeFormat is slow. The set is bounded by the number of zones.
const validLowerCaseNames = new Set();

function isIanaName(name) {
  try {
    // Newer Node versions also accept offsets such as +05:00, which PostgreSQL reads with the opposite sign.
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export function parseTimeZone(name) {
  const lowerCaseName = name.toLowerCase();
  if (!validLowerCaseNames.has(lowerCaseName) && !isIanaName(name)) {
    throw new ApiError({
      status: 400,
      code: 'invalid_request',
      message: `Invalid timeZone ${name}: expected an IANA name`,
    });
  }
  validLowerCaseNames.add(lowerCaseName);
  return name;
}
