import { createAccountService } from './account/accountService.js';
import { createAccessTokens } from './auth/accessTokens.js';
import { createEmailLinkService } from './auth/emailLinkService.js';
import { createPasswordHasher } from './auth/passwordHasher.js';
import { createPasswordService } from './auth/passwordService.js';
import { createSessionService } from './auth/sessionService.js';
import { createVisitorService } from './auth/visitorService.js';
import { createEntitlementService } from './entitlements/entitlementService.js';
import { createRateLimiter } from './rateLimits/rateLimiter.js';

export function createServices({ config, pool, mailer, clock }) {
  const accessTokens = createAccessTokens({ config, clock });
  const rateLimiter = createRateLimiter({ config, pool, clock });
  const passwordHasher = createPasswordHasher();
  const sessionService = createSessionService({ config, pool, clock, accessTokens });
  return {
    accessTokens,
    sessionService,
    visitorService: createVisitorService({ pool, clock, rateLimiter, accessTokens }),
    passwordService: createPasswordService({ pool, clock, rateLimiter, passwordHasher, sessionService }),
    emailLinkService: createEmailLinkService({ config, pool, mailer, clock, rateLimiter, sessionService }),
    accountService: createAccountService({ pool, rateLimiter }),
    entitlementService: createEntitlementService({ pool }),
  };
}
