import { AxiosError } from 'axios';

import { ApiError } from '@/api/ApiError';

import { createAccountRoutes } from './createAccountRoutes';
import { createCoachRoutes } from './createCoachRoutes';
import { createDatabase } from './createDatabase';
import { createRouteError } from './errors';

const USER_ID_PATTERN = /(?<=^\/entitlements\/).+/;

function parseRequest({ method, url, data, headers }) {
  return {
    route: `${method.toUpperCase()} ${url.replace(USER_ID_PATTERN, '{userId}')}`,
    userId: url.match(USER_ID_PATTERN)?.[0],
    body: data && JSON.parse(data),
    bearerToken: headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

/**
 * The routes of server/openapi.yaml, in memory. `handleRequest` is an axios adapter, so the real API
 * client runs on top of it. A route is named like `POST /coach`.
 */
export function createFakeServer() {
  const database = createDatabase();
  const sentEmails = [];
  const routes = { ...createAccountRoutes({ database, sentEmails }), ...createCoachRoutes({ database }) };
  const requests = [];
  const nextErrorByRoute = new Map();
  let isReachable = true;

  function runRoute(request) {
    requests.push(request);
    const injectedError = nextErrorByRoute.get(request.route);
    nextErrorByRoute.delete(request.route);
    if (injectedError) throw injectedError;
    return routes[request.route](request);
  }

  async function handleRequest(config) {
    if (!isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    try {
      return { status: 200, data: runRoute(parseRequest(config)) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { status, code, message, resetsAt } = error;
      const response = { status, data: { error: { code, message, resetsAt } } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  }

  return {
    handleRequest,
    sentEmails,
    listRequestBodies: (route) =>
      requests.filter((request) => request.route === route).map(({ body }) => body),
    failNextRequest: (route, code, resetsAt) => nextErrorByRoute.set(route, createRouteError(code, resetsAt)),
    expireAccessTokens: database.expireAccessTokens,
    endAllSessions: () => database.endSessions(() => true),
    setIsReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },
  };
}
