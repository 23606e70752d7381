import { createAccountService } from './account/accountService.js';
import { createAccessTokens } from './auth/accessTokens.js';
import { createEmailLinkService } from './auth/emailLinkService.js';
import { createPasswordHasher } from './auth/passwordHasher.js';
import { createPasswordService } from './auth/passwordService.js';
import { createSessionService } from './auth/sessionService.js';
import { createVisitorService } from './auth/visitorService.js';
import { createCoachService } from './coach/coachService.js';
import { createQuotaService } from './coach/quota/quotaService.js';
import { createEntitlementService } from './entitlements/entitlementService.js';
import { createRateLimiter } from './rateLimits/rateLimiter.js';
import { createWorkoutService } from './workouts/workoutService.js';

export function createServices({ config, pool, mailer, languageModel, clock, logger }) {
  const accessTokens = createAccessTokens({ config, clock });
  const rateLimiter = createRateLimiter({ config, pool, clock });
  const passwordHasher = createPasswordHasher();
  const sessionService = createSessionService({ config, pool, clock, accessTokens });
  const quotaService = createQuotaService({ pool, clock, rateLimiter });
  return {
    accessTokens,
    sessionService,
    visitorService: createVisitorService({ pool, clock, rateLimiter, accessTokens }),
    passwordService: createPasswordService({ pool, clock, rateLimiter, passwordHasher, sessionService }),
    emailLinkService: createEmailLinkService({ config, pool, mailer, clock, rateLimiter, sessionService }),
    accountService: createAccountService({ pool, rateLimiter }),
    entitlementService: createEntitlementService({ pool }),
    coachService: createCoachService({ quotaService, languageModel, logger }),
    workoutService: createWorkoutService({ rateLimiter, languageModel }),
  };
}
