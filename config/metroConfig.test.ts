jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({ resolver: {} }) }));

const { resolveRequest } = jest.requireActual('@/metro.config').resolver;

const IOS_WITHOUT_GLOBE = { GLOBE: 'OFF', GOOGLE_MAPS_IOS_KEY: 'key', GOOGLE_MAPS_ANDROID_KEY: '' };
const BACKEND_URL = 'https://maps.example.org';

function resolveMapPage(settings, platform, dev, command = 'export:embed') {
  jest.replaceProperty(process, 'env', settings);
  jest.replaceProperty(process, 'argv', ['node', 'expo', command]);
  const context = { dev, resolveRequest: () => ({ type: 'sourceFile' }) };
  return resolveRequest(context, './map.generated.json', platform);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['leaves it out of a release with a key', IOS_WITHOUT_GLOBE, 'ios', false, 'empty'],
  ['keeps it on a platform without a key', IOS_WITHOUT_GLOBE, 'android', false, 'sourceFile'],
  ['keeps it in development', IOS_WITHOUT_GLOBE, 'ios', true, 'sourceFile'],
  ['keeps it unless GLOBE is off', { GOOGLE_MAPS_IOS_KEY: 'key' }, 'ios', false, 'sourceFile'],
])("the built-in map's page: the bundler %s", (_, settings, platform, dev, type) => {
  expect(resolveMapPage({ ...settings, BACKEND_URL }, platform, dev)).toEqual({ type });
});

describe('without BACKEND_URL', () => {
  test.each(['android', 'ios'])('a release build for %s stops, and names it', (platform) => {
    expect(() => resolveMapPage({ BACKEND_URL: ' ' }, platform, false)).toThrow('BACKEND_URL');
  });

  test.each([
    ['development', 'ios', true, 'start'],
    ['the web app', 'web', false, 'start'],
    ['an export', 'android', false, 'export'],
  ])('%s is bundled', (_, platform, dev, command) => {
    expect(resolveMapPage({}, platform, dev, command)).toEqual({ type: 'sourceFile' });
  });
});
