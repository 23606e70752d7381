import { createFakeSecureStorage } from '@dev/fakes/createFakeSecureStorage';
import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';
import { createFakeServer } from '@dev/fakes/server/createFakeServer';

import { createApi } from '../createApi';
import { createHttpClient } from '../createHttpClient';

/** `interceptNextRequest(url, adapter)` hands one request to `adapter` instead of the fake server. */
export function createTestApi() {
  const server = createFakeServer();
  const secureStorage = createFakeSecureStorage(createMemoryStorage());
  const adapterByUrl = new Map();
  const httpClient = createHttpClient({
    adapter(config) {
      const adapter = adapterByUrl.get(config.url) ?? server.handleRequest;
      adapterByUrl.delete(config.url);
      return adapter(config);
    },
  });

  return {
    api: createApi({ httpClient, secureStorage }),
    server,
    httpClient,
    secureStorage,
    interceptNextRequest: (url, adapter) => adapterByUrl.set(url, adapter),
  };
}
