import { ApiError } from '../http/ApiError.js';

/** The app answers a 401 with a token refresh, so no other failure may use that status. */
export function createUnauthorizedError(tokenName) {
  return new ApiError({
    status: 401,
    code: 'unauthorized',
    message: `${tokenName} is missing, invalid or expired`,
  });
}

export function createInvalidCredentialsError() {
  return new ApiError({
    status: 403,
    code: 'invalid_credentials',
    message: 'email or password is incorrect',
  });
}
