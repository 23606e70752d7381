import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './account/routes.js';
import {
  createAccessTokenGuard,
  createSessionLoader,
  requireAccount,
  requirePro,
} from './auth/middleware.js';
import { createAuthRouter } from './auth/routes.js';
import { createCoachRouter } from './coach/routes.js';
import { createBillingKeyGuard } from './entitlements/middleware.js';
import { createEntitlementRouter } from './entitlements/routes.js';
import { createHealthRouter } from './health/routes.js';
import { createFallbackRouter } from './http/fallbackRouter.js';
import { handleError } from './http/handleError.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createServices } from './services.js';
import { createWorkoutRouter } from './workouts/routes.js';

const SIGN_IN_PAGE_DIRECTORY = fileURLToPath(new URL('../public/sign-in', import.meta.url));

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** `languageModel` is null when none is configured. */
export function createApp({ config, pool, mailer, languageModel, clock, logger }) {
  const services = createServices({ config, pool, mailer, languageModel, clock, logger });
  const requireAccessToken = createAccessTokenGuard(services);
  const loadSession = createSessionLoader({ pool, clock });

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  // The upgrade would stop the sign-in page's script from loading when PUBLIC_URL is an HTTP address.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(cors({ origin: config.corsOrigins }));
  app.use('/sign-in', express.static(SIGN_IN_PAGE_DIRECTORY));
  app.use(disableCaching);

  app.use('/health', createHealthRouter({ pool }));
  app.use('/auth', createAuthRouter(services));
  // The coach reads the session in the statement that counts the message, which saves a round trip.
  app.use('/coach', requireAccessToken, createCoachRouter(services));
  app.use('/account', requireAccessToken, loadSession, requireAccount, createAccountRouter(services));
  app.use('/workouts', requireAccessToken, loadSession, requirePro, createWorkoutRouter(services));
  app.use('/entitlements', createBillingKeyGuard(config), createEntitlementRouter(services));
  app.use(createFallbackRouter());
  app.use(handleError);
  return app;
}
