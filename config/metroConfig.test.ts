jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({ resolver: {} }) }));

const { resolveRequest } = jest.requireActual('@/metro.config').resolver;

const IOS_WITHOUT_GLOBE = { GLOBE: 'OFF', GOOGLE_MAPS_IOS_KEY: 'key', GOOGLE_MAPS_ANDROID_KEY: '' };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['leaves it out of a release with a key', IOS_WITHOUT_GLOBE, 'ios', false, 'empty'],
  ['keeps it on a platform without a key', IOS_WITHOUT_GLOBE, 'android', false, 'sourceFile'],
  ['keeps it in development', IOS_WITHOUT_GLOBE, 'ios', true, 'sourceFile'],
  ['keeps it unless GLOBE is off', { GOOGLE_MAPS_IOS_KEY: 'key' }, 'ios', false, 'sourceFile'],
])("the built-in map's page: the bundler %s", (_, settings, platform, dev, type) => {
  jest.replaceProperty(process, 'env', settings);
  const context = { dev, resolveRequest: () => ({ type: 'sourceFile' }) };
  expect(resolveRequest(context, './map.generated.json', platform)).toEqual({ type });
});
