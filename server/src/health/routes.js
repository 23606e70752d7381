import { Router } from 'express';

export function createHealthRouter({ pool }) {
  return Router().get('/', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
