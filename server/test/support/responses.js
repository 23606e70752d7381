/** Returns, for example, "200" or "429 rate_limited". */
export function getOutcome({ status, body }) {
  return body.error ? `${status} ${body.error.code}` : `${status}`;
}

/** Returns how many of `responses` had each outcome. */
export function countOutcomes(responses) {
  const counts = {};
  for (const outcome of responses.map(getOutcome)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}
