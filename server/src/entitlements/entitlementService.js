import { upsertEntitlement } from './entitlementRepository.js';
import { ApiError } from '../http/ApiError.js';

export function createEntitlementService({ pool }) {
  async function setEntitlement({ userId, source, expiresAt }) {
    const isStored = await upsertEntitlement(pool, { userId, source, expiresAt });
    if (!isStored) {
      throw new ApiError({ status: 404, code: 'not_found', message: `Unknown userId ${userId}` });
    }
  }

  return { setEntitlement };
}
