/** An error whose `status`, `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor({ status, code, message, cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}
