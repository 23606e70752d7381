import { createId } from '@/shared/utils/ids';

const INSTALLATION_ID_KEY = 'evenpace.installationId';

/** Sends requests with a token for this installation, which the server counts a visitor's messages by. */
export function createVisitorSession({ httpClient, secureStorage }) {
  let accessToken = null;

  async function getInstallationId() {
    const storedId = await secureStorage.getItem(INSTALLATION_ID_KEY);
    if (storedId) return storedId;

    const installationId = createId();
    await secureStorage.setItem(INSTALLATION_ID_KEY, installationId);
    return installationId;
  }

  async function renewAccessToken() {
    const data = { installationId: await getInstallationId() };
    ({ accessToken } = await httpClient.sendRequest({ method: 'POST', url: '/auth/visitor', data }));
    return accessToken;
  }

  /** Repeats `request` once after a 401. */
  async function sendRequest(request) {
    const bearerToken = accessToken ?? (await renewAccessToken());
    try {
      return await httpClient.sendRequest({ ...request, bearerToken });
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      return httpClient.sendRequest({ ...request, bearerToken: await renewAccessToken() });
    }
  }

  return { sendRequest };
}
