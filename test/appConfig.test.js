import appConfig from '../app.config';
import withAsyncStorageSize from '../plugins/withAsyncStorageSize';
import withoutPushEntitlement from '../plugins/withoutPushEntitlement';

// Each mod runs at once, on the `modResults` that the test passes.
jest.mock('expo/config-plugins', () => ({
  withEntitlementsPlist: (config, applyMod) => applyMod(config),
  withGradleProperties: (config, applyMod) => applyMod(config),
}));

const withApiUrlCheck = appConfig.plugins.find((plugin) => plugin.name === 'withApiUrlCheck');
const originalEnvironment = { ...process.env };

function checkEnvironment(environment) {
  Object.assign(process.env, environment);
  return withApiUrlCheck({ name: 'Evenpace' });
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Object.assign(process.env, originalEnvironment);
});

it.each([undefined, '', 'http://api.evenpace.test', 'https://', 'api.evenpace.test'])(
  'refuses a release build whose API URL is %j',
  (apiUrl) => {
    expect(() => checkEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      "EXPO_PUBLIC_API_URL must be the server's https:// URL",
    );
  },
);

it('accepts a release build with an HTTPS API URL', () => {
  const config = checkEnvironment({
    NODE_ENV: 'production',
    EXPO_PUBLIC_API_URL: 'https://api.evenpace.test',
  });

  expect(config).toEqual({ name: 'Evenpace' });
});

it('needs no API URL in development', () => {
  expect(checkEnvironment({ NODE_ENV: 'development' })).toEqual({ name: 'Evenpace' });
});

it('replaces Android’s AsyncStorage size with 256 MB', () => {
  const sizeProperty = { type: 'property', key: 'AsyncStorage_db_size_in_MB' };

  const { modResults } = withAsyncStorageSize({ modResults: [{ ...sizeProperty, value: '6' }] });

  expect(modResults).toEqual([{ ...sizeProperty, value: '256' }]);
});

it('removes only the push entitlement on iOS', () => {
  const { modResults } = withoutPushEntitlement({
    modResults: { 'aps-environment': 'development', 'keychain-access-groups': [] },
  });

  expect(modResults).toEqual({ 'keychain-access-groups': [] });
});
