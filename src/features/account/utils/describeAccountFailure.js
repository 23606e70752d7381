import { logUnexpectedError } from '@/api/ApiError';
import { countMinutesBetween } from '@/shared/utils/dates';
import { formatCount } from '@/shared/utils/format';

const MESSAGE_BY_CODE = {
  no_connection: 'We couldn’t connect. Check your connection, then try again.',
  unauthorized: 'You’ve been signed out. Please sign in again.',
  invalid_email: 'That email address doesn’t look right.',
  email_taken: 'This email already has an account. Sign in instead.',
  password_too_common: 'That password is easy to guess. Try a few unrelated words.',
  invalid_credentials: 'That password doesn’t match this email.',
  current_password_required:
    'Your emailed sign-in has timed out. Close this, then change your password in Settings.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  invalid_link: 'This link has expired or was already used.',
  email_unavailable: 'We couldn’t send the email. Please try again in a moment.',
};

/** Returns what to tell the user about a failed account request. */
export function describeAccountFailure(error) {
  logUnexpectedError(error);
  if (error.code === 'rate_limited') {
    const minuteCount = Math.max(1, Math.ceil(countMinutesBetween(new Date(), error.resetsAt)));
    return `Too many tries for now. Please try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return MESSAGE_BY_CODE[error.code] ?? 'Something went wrong. Please try again in a moment.';
}
