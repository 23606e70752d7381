import { createPasswordHasher } from '../src/auth/passwordHasher.js';
import {
  insertOrLockUser,
  updatePasswordHash,
  verifyEmailAndClearPassword,
} from '../src/auth/userRepository.js';
import { createPool } from '../src/database/pool.js';
import { addDuration, DAY_MS } from '../src/durations.js';
import { upsertEntitlement } from '../src/entitlements/entitlementRepository.js';

export const TEST_LOGINS = {
  free: { email: 'free@evenpace.test', password: 'steady-pace-free' },
  pro: { email: 'pro@evenpace.test', password: 'steady-pace-pro' },
};

const PRO_DURATION_MS = 365 * DAY_MS;

async function seedUser(transaction, { email, password }) {
  const { id: userId } = await insertOrLockUser(transaction, email);
  const passwordHash = await createPasswordHasher().hashPassword(password);
  await verifyEmailAndClearPassword(transaction, userId);
  await updatePasswordHash(transaction, { userId, passwordHash });
  return userId;
}

/** Creates both logins, or restores their passwords and tiers. */
export async function seedTestLogins({ databaseUrl, logger }) {
  const pool = createPool({ databaseUrl, logger });
  await pool.runTransaction(async (transaction) => {
    const freeUserId = await seedUser(transaction, TEST_LOGINS.free);
    await transaction.query('DELETE FROM entitlements WHERE user_id = $1', [freeUserId]);

    const proUserId = await seedUser(transaction, TEST_LOGINS.pro);
    const expiresAt = addDuration(new Date(), PRO_DURATION_MS);
    await upsertEntitlement(transaction, { userId: proUserId, source: 'development', expiresAt });
  });
  await pool.end();
}
