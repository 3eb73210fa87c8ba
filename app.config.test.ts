import type { ExpoConfig } from 'expo/config';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production' as const,
  API_URL: 'https://api.example.com',
  GOOGLE_SERVICES_JSON: 'google-services.json',
  GOOGLE_SERVICE_INFO_PLIST: 'GoogleService-Info.plist',
};

// The plugins' effect is checked on real prebuild output by `npm run check:release`.
jest.mock('expo/config-plugins', () => ({
  withEntitlementsPlist: (config: unknown) => config,
  withGradleProperties: (config: unknown) => config,
}));

function loadReleaseConfig(overrides: Record<string, string | undefined>): ExpoConfig {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...process.env, ...RELEASE_ENVIRONMENT, ...overrides });
  return require('./app.config').default;
}

afterEach(() => jest.restoreAllMocks());

it.each(['API_URL', 'GOOGLE_SERVICES_JSON', 'GOOGLE_SERVICE_INFO_PLIST'])(
  'refuses a release build without %s',
  (name) => {
    expect(() => loadReleaseConfig({ [name]: undefined })).toThrow(name);
  },
);

it('refuses a release build with an unencrypted API address', () => {
  expect(() => loadReleaseConfig({ API_URL: 'http://api.example.com' })).toThrow('https://');
});

it('removes a trailing slash from the API address', () => {
  expect(loadReleaseConfig({ API_URL: 'https://api.example.com/' }).extra?.apiUrl).toBe(
    'https://api.example.com',
  );
});
