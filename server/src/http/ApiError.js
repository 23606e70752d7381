/** An error whose `status`, `code`, `message` and optional `resetsAt` date are sent to the client. */
export class ApiError extends Error {
  constructor({ status, code, message, resetsAt, cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.resetsAt = resetsAt;
  }
}
