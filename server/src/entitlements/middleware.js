import { ApiError } from '../http/ApiError.js';
import { getBearerToken } from '../http/getBearerToken.js';
import { isSameSecret } from '../secrets.js';

export function createBillingKeyGuard({ billingApiKey }) {
  return function requireBillingKey(request, _response, next) {
    if (!isSameSecret(getBearerToken(request), billingApiKey)) {
      throw new ApiError({
        status: 403,
        code: 'invalid_billing_key',
        message: 'Expected BILLING_API_KEY as the bearer token',
      });
    }
    next();
  };
}
