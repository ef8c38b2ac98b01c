const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'sonner-native',
  'immer',
  'kysely',
  'lucide-react-native',
  '@exodus/bytes',
  'fast-check',
  'pure-rand',
];

// A zone with daylight saving, away from UTC, so that a mix-up of local and UTC days shows.
process.env.TZ = 'Europe/Berlin';

const project = (platform, testMatch) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', ['<rootDir>/{src,scripts}/**/*.test.{ts,tsx}']),
    // Rules and queries are the same on both phones; screens and adapters are not.
    project('android', ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts']),
  ],
};
