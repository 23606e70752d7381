/** @typedef {import('./schema').components['schemas']['ErrorCode']} ServerErrorCode */

export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {ServerErrorCode | 'no_connection' | 'unexpected_response'} details.code A timeout is `no_connection`.
   * @param {string} details.message For programmers, not for display.
   * @param {number | null} [details.status] Null without an HTTP response.
   * @param {string | null} [details.resetsAt] When the limit behind a 429 resets.
   */
  constructor({ code, message, status = null, resetsAt = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.resetsAt = resetsAt;
  }
}

/** A failed request is routine on a phone. Any other error is a fault, and is logged. */
export function logUnexpectedError(error) {
  if (!(error instanceof ApiError)) console.error(error);
}
