/** Logs one line for each request. The fields are an allow-list: headers and bodies contain secrets. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    const req = { method: request.method, path: request.path };
    response.on('close', () => {
      const { statusCode, locals, writableEnded } = response;
      const responseTime = Math.round(performance.now() - startTime);
      const fields = { req, res: { statusCode }, err: locals.error, responseTime };
      if (!writableEnded) logger.info({ req, responseTime }, 'request aborted');
      else if (locals.error) logger.error(fields, 'request errored');
      else logger.info(fields, 'request completed');
    });
    next();
  };
}
