import { extendVisitor, insertVisitor } from './visitorRepository.js';
import { addDuration, DAY_MS } from '../durations.js';
import { hashToken } from '../secrets.js';

const VISITOR_RETENTION_MS = 365 * DAY_MS;

export function createVisitorService({ pool, clock, rateLimiter, accessTokens }) {
  async function issueToken({ installationId, ipAddress }) {
    const installationHash = hashToken(installationId.toLowerCase());
    const visitor = { installationHash, expiresAt: addDuration(clock.getNow(), VISITOR_RETENTION_MS) };
    const isKnown = await extendVisitor(pool, visitor);
    if (!isKnown) {
      await rateLimiter.countRequest(['VISITORS_PER_IP'], { ipAddress });
      await insertVisitor(pool, visitor);
    }
    return accessTokens.signToken({ installationHash });
  }

  return { issueToken };
}
