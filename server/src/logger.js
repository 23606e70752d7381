import { pino } from 'pino';
import { pinoHttp } from 'pino-http';

/** Omits the message: JSON parse errors and PostgreSQL errors quote the request's data in it. */
function serializeError(error) {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code: error.code, stack: frames?.join('\n') };
}

export function createLogger({ level, destination }) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Allow-lists the logged fields, because the defaults include the Authorization header. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
      res: (response) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}
