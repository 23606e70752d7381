import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** An unkeyed hash, so only for random values that are too long to guess. */
export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** `purpose` separates the uses of one `secret`, so that a result from one use is worthless in another. */
export function computeHmac({ secret, purpose, value }) {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}

/** Compares in constant time. Hashing gives the equal lengths that `timingSafeEqual` requires. */
export function isSameSecret(actual, expected) {
  return timingSafeEqual(Buffer.from(hashToken(actual)), Buffer.from(hashToken(expected)));
}
