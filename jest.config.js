const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist', '<rootDir>/.data', '<rootDir>/.cache'];

// These ship only as ES modules, which Jest can't require untransformed.
const ES_MODULES = [
  '@mapbox/(vector-tile|point-geometry)',
  '@maplibre',
  'any-ascii',
  'cookie',
  'content-disposition',
  'd3-[a-z]+',
  'flatbush',
  'flatqueue',
  'internmap',
  'kdbush',
  'osm-pbf-parser-node',
  'p-queue',
  'p-timeout',
  'pbf',
  'polylabel',
  'robust-predicates',
  'tinyqueue',
];

const node = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{core,server,pages,scripts,config}/**/*.test.ts'],
  transform: {
    '\\.(ts|m?js)$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
          '@babel/plugin-transform-dynamic-import',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ES_MODULES.join('|')})/)`],
  setupFiles: ['<rootDir>/testing/seed.ts'],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{screens,components,hooks,contexts,services}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/testing/seed.ts'],
  setupFilesAfterEnv: ['<rootDir>/testing/phoneSetup.ts'],
  moduleNameMapper,
  modulePathIgnorePatterns,
});

module.exports = { projects: [node, phone('ios'), phone('android')], testTimeout: 60_000 };
