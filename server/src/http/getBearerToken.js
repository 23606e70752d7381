/** Returns the empty string when the request has no bearer token. */
export function getBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}
