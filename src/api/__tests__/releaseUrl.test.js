import appConfig from '../../../app.config';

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
