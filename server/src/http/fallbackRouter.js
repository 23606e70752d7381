import { Router } from 'express';

import { ApiError } from './ApiError.js';
import { OPERATIONS } from './openApi.js';

/** Rejects the requests that no route has handled. */
export function createFallbackRouter() {
  const documentedPaths = OPERATIONS.map(({ path }) => path);
  return Router()
    .all(documentedPaths, ({ method }) => {
      throw new ApiError({
        status: 405,
        code: 'method_not_allowed',
        message: `Unsupported method ${method}`,
      });
    })
    .use(({ path }) => {
      throw new ApiError({ status: 404, code: 'not_found', message: `Unknown path ${path}` });
    });
}
