function mapsOf(executionEnvironment, extra) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: 'ios', select: ({ ios }) => ios } }));
  jest.doMock('expo-constants', () => ({
    __esModule: true,
    default: { executionEnvironment, expoConfig: { extra } },
    ExecutionEnvironment: { StoreClient: 'storeClient' },
  }));
  const { hasGoogleMap, hasBuiltInMap } = jest.requireActual('./build');
  return { hasGoogleMap, hasBuiltInMap };
}

const GOOGLE_ONLY = { googleMaps: { ios: true }, globe: false };

test("a build with a key and GLOBE=off has only Google's map", () => {
  expect(mapsOf('bare', GOOGLE_ONLY)).toEqual({ hasGoogleMap: true, hasBuiltInMap: false });
});

test('Expo Go has the built-in map, whatever the settings', () => {
  expect(mapsOf('storeClient', GOOGLE_ONLY)).toEqual({ hasGoogleMap: false, hasBuiltInMap: true });
});
