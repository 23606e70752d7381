import { Algorithm, hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import { ApiError } from '../http/ApiError.js';

const ARGON2_OPTIONS = { algorithm: Algorithm.Argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Each hash occupies a core and one of libuv's four threads, which other requests need too.
const MAX_CONCURRENT_HASH_COUNT = 2;
const MAX_QUEUED_HASH_COUNT = 64;

/** Keyboards encode accented characters differently, and the password must match on all of them. */
function normalizePassword(password) {
  return password.normalize('NFKC');
}

/** Returns a function that runs a hashing task when a slot is free, and rejects when the queue is full. */
export function createHashQueue() {
  const limitConcurrency = pLimit(MAX_CONCURRENT_HASH_COUNT);

  return async function enqueueTask(task) {
    if (limitConcurrency.pendingCount >= MAX_QUEUED_HASH_COUNT) {
      throw new ApiError({
        status: 503,
        code: 'service_unavailable',
        message: 'Password hash queue is full',
      });
    }
    return limitConcurrency(task);
  };
}

export function createPasswordHasher() {
  const enqueueTask = createHashQueue();

  function hashPassword(password) {
    return enqueueTask(() => hash(normalizePassword(password), ARGON2_OPTIONS));
  }

  /** Hashes even without a `passwordHash`, so that timing does not reveal which accounts exist. */
  async function verifyPassword({ password, passwordHash }) {
    if (passwordHash) return enqueueTask(() => verify(passwordHash, normalizePassword(password)));

    await hashPassword(password);
    return false;
  }

  return { hashPassword, verifyPassword };
}
