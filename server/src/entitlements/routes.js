import { Router } from 'express';

import { ApiError } from '../http/ApiError.js';
import { validateRequest } from '../http/validateRequest.js';

/** The validator's date-time format admits values that `Date` does not, such as a leap second. */
function parseExpiryTime(text) {
  const expiresAt = new Date(text);
  if (Number.isNaN(expiresAt.getTime())) {
    throw new ApiError({ status: 400, code: 'invalid_request', message: `Invalid expiresAt ${text}` });
  }
  return expiresAt;
}

export function createEntitlementRouter({ entitlementService }) {
  return Router().put('/:userId', validateRequest('setEntitlement'), async ({ params, body }, response) => {
    const expiresAt = parseExpiryTime(body.expiresAt);
    await entitlementService.setEntitlement({ userId: params.userId, source: body.source, expiresAt });
    response.status(204).end();
  });
}
