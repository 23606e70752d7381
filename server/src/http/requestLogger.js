/** Logs one line for each request. The fields are an allow-list, because headers and bodies contain secrets. */
export function createRequestLogger(logger) {
  return function logRequest({ method, path }, response, next) {
    const startTime = performance.now();
    response.on('close', () => {
      const req = { method, path };
      const res = { statusCode: response.statusCode };
      const responseTime = Math.round(performance.now() - startTime);
      const { error } = response.locals;
      if (error) logger.error({ req, res, err: error, responseTime }, 'request errored');
      else if (response.writableEnded) logger.info({ req, res, responseTime }, 'request completed');
      else logger.info({ req, responseTime }, 'request aborted');
    });
    next();
  };
}
