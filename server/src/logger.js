import { pino } from 'pino';

/** Omits the message: JSON parse errors and PostgreSQL errors quote the request's data in it. */
function serializeError(error) {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code: error.code, stack: frames?.join('\n') };
}

export function createLogger({ level, destination }) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
