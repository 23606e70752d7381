import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import helmet from 'helmet';

import { createHealthRouter } from './health/routes.js';
import { handleError } from './http/handleError.js';
import { createRequestLogger } from './logger.js';

const OPENAPI_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
const MAX_BODY_SIZE = '64kb';

/** Tests set `config.shouldValidateResponses` to check every response against openapi.yaml. */
export function createApp({ config, pool, logger }) {
  const app = express();
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins }));
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(
    createOpenApiValidator({ apiSpec: OPENAPI_PATH, validateResponses: config.shouldValidateResponses }),
  );
  app.use(createHealthRouter({ pool }));
  app.use(handleError);
  return app;
}
