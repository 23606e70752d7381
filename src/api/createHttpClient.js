import axios, { isAxiosError } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** @typedef {{ method: string, url: string, data?: object, bearerToken?: string }} Request */

/** The axios error is not kept as `cause`, because it holds the request's password or token. */
function convertToApiError({ response, message }) {
  if (!response) return new ApiError({ code: 'no_connection', message });
  // A proxy's error page has no `error` object.
  return new ApiError({
    code: 'unexpected_response',
    message,
    ...response.data?.error,
    status: response.status,
  });
}

/** `adapter` replaces axios's transport. No instance is created, so axios loads at the first request. */
export function createHttpClient({ baseUrl, adapter }) {
  /**
   * Resolves to the response body, or rejects with an ApiError.
   *
   * @param {Request} request
   */
  async function sendRequest({ bearerToken, ...request }) {
    // On iOS, axios's own `timeout` is an idle timer, which a slow response keeps restarting.
    const abortController = new AbortController();
    const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    const headers = bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {};
    try {
      const response = await axios.request({
        ...request,
        baseURL: baseUrl,
        adapter,
        headers,
        signal: abortController.signal,
      });
      return response.data;
    } catch (error) {
      throw isAxiosError(error) ? convertToApiError(error) : error;
    } finally {
      clearTimeout(timeout);
    }
  }

  return { sendRequest };
}
