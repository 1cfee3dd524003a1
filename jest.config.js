// Date tests depend on the UK's clock changes. Workers inherit this variable.
process.env.TZ = 'Europe/London'

const ESM_PACKAGES = [
    'react-native',
    '@react-navigation',
    'gifted-charts-core',
    '@reduxjs',
    'immer',
    'react-error-boundary',
    'react-redux',
    'uuid',
    'htmlparser2',
    'dom(handler|utils|elementtype|-serializer)',
    'entities',
    '@exodus',
    '@noble',
]

module.exports = {
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // The first screen test of a run transforms React Native's lazy modules.
    testTimeout: 120_000,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./jest.setup.js'],
    transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!.*(${ESM_PACKAGES.join('|')}))`],
}
