import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import helmet from 'helmet';

import { createAccountRouter } from './account/routes.js';
import { createAuthenticator, requireAccount, requirePro } from './auth/middleware.js';
import { createAuthRouter } from './auth/routes.js';
import { createCoachRouter } from './coach/routes.js';
import { createBillingKeyGuard } from './entitlements/middleware.js';
import { createEntitlementRouter } from './entitlements/routes.js';
import { createHealthRouter } from './health/routes.js';
import { handleError } from './http/handleError.js';
import { createRequestLogger } from './logger.js';
import { createServices } from './services.js';
import { createWorkoutRouter } from './workouts/routes.js';

const OPENAPI_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
const SIGN_IN_PAGE_DIRECTORY = fileURLToPath(new URL('../public/sign-in', import.meta.url));

// Fits the longest valid coach request: 41,000 characters of four bytes each.
const MAX_BODY_SIZE = '200kb';

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * `languageModel` is null when none is configured.
 * Tests set `config.shouldValidateResponses` to check every response against openapi.yaml.
 */
export function createApp({ config, pool, mailer, languageModel, clock, logger }) {
  const services = createServices({ config, pool, mailer, languageModel, clock, logger });
  const authenticateRequest = createAuthenticator({ pool, clock, accessTokens: services.accessTokens });

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  // The upgrade would stop the sign-in page's script from loading when PUBLIC_URL is an HTTP address.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(cors({ origin: config.corsOrigins }));
  app.use('/sign-in', express.static(SIGN_IN_PAGE_DIRECTORY));
  app.use(disableCaching);

  app.use('/account', authenticateRequest, requireAccount);
  app.use('/coach', authenticateRequest);
  app.use('/workouts', authenticateRequest, requirePro);
  app.use('/entitlements', createBillingKeyGuard(config));

  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(
    createOpenApiValidator({
      apiSpec: OPENAPI_PATH,
      validateResponses: config.shouldValidateResponses,
      validateSecurity: false,
      fileUploader: false,
    }),
  );

  app.use('/health', createHealthRouter({ pool }));
  app.use('/auth', createAuthRouter(services));
  app.use('/account', createAccountRouter(services));
  app.use('/entitlements', createEntitlementRouter(services));
  app.use('/coach', createCoachRouter(services));
  app.use('/workouts', createWorkoutRouter(services));
  app.use(handleError);
  return app;
}
