import { Router } from 'express';

import { ApiError } from '../http/ApiError.js';

export function createHealthRouter({ pool }) {
  return Router().get('/health', async (_request, response) => {
    try {
      await pool.query('SELECT 1');
    } catch (cause) {
      throw new ApiError({
        status: 503,
        code: 'service_unavailable',
        message: 'Database unavailable',
        cause,
      });
    }
    response.json({ status: 'ok' });
  });
}
