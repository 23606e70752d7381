import { ApiError } from './ApiError.js';

const CODE_BY_STATUS = { 413: 'payload_too_large', 415: 'unsupported_media_type' };

function convertToApiError(error) {
  if (error instanceof ApiError) return error;

  // The router and the body parser set `status` on the errors that a client causes.
  if (error.status >= 400 && error.status < 500) {
    const code = CODE_BY_STATUS[error.status] ?? 'invalid_request';
    return new ApiError({ status: error.status, code, message: error.message });
  }
  return new ApiError({ status: 500, code: 'internal_error', message: 'Internal error', cause: error });
}

export function handleError(error, _request, response, _next) {
  const { status, code, message, resetsAt, cause } = convertToApiError(error);
  // The request logger adds `locals.error` to the request's log line.
  if (status >= 500) response.locals.error = cause ?? error;
  response.status(status).json({ error: { code, message, resetsAt } });
}
