const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'tinybase',
  'd3-',
  'internmap',
  '@shopify/flash-list',
  'lucide-react-native',
  'uuid',
  'qr/',
  '@scure',
];

function project(platform) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  // Not an option of a single project.
  delete preset.watchPlugins;
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^expo-sqlite$': '<rootDir>/test/support/expo-sqlite.ts',
    },
    setupFilesAfterEnv: ['<rootDir>/test/native/phone.ts', '<rootDir>/test/native/keyboard-setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
