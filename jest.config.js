process.env.TZ = 'Europe/Berlin';

// Name prefixes of the packages that publish ES modules, JSX or Flow for React Native.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify',
  'gifted-charts-core',
  '@reduxjs',
  'react-redux',
  'immer',
];

function createBabelTransform(platform, { supportsReactCompiler }) {
  return [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      // The preset leaves import() to Metro, and Jest's CommonJS runtime cannot execute it.
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler },
    },
  ];
}

function createProject(platform) {
  const plainTransform = createBabelTransform(platform, { supportsReactCompiler: false });
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    transform: {
      // The React Compiler doubles the transform time, so it runs only on the directories with native-only
      // components. The browser tests cover its output for the rest.
      '/src/(design-system|components/fields)/.+\\.tsx?$': createBabelTransform(platform, {
        supportsReactCompiler: true,
      }),
      // This pattern must equal the preset's key to replace its entry.
      '\\.[jt]sx?$': plainTransform,
      '\\.mjs$': plainTransform,
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // With a cold cache, the first test that renders a screen also transpiles most of the app.
  testTimeout: 180_000,
};
