import { ApiError } from '@/api/ApiError';

const STATUS_BY_CODE = {
  invalid_request: 400,
  password_too_common: 400,
  unauthorized: 401,
  invalid_credentials: 403,
  invalid_code: 403,
  invalid_link: 403,
  current_password_required: 403,
  account_required: 403,
  pro_required: 403,
  invalid_billing_key: 403,
  email_taken: 409,
  rate_limited: 429,
  visitor_limit_reached: 429,
  free_limit_reached: 429,
  pro_limit_reached: 429,
  internal_error: 500,
  service_unavailable: 503,
  email_unavailable: 503,
  model_unavailable: 503,
};

export function createRouteError(code, resetsAt) {
  return new ApiError({ code, resetsAt, status: STATUS_BY_CODE[code], message: `Fake server error ${code}` });
}
