const { transformIgnorePatterns } = require('jest-expo/jest-preset')

const ES_MODULE_PACKAGES = [
    '@shopify/flash-list',
    '@sentry',
    'suncalc',
    'fast-check',
    'pure-rand',
]

function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/src', '<rootDir>/test'],
        testPathIgnorePatterns: ['<rootDir>/test/integration/'],
        resolver: 'react-native-reanimated/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
        ),
    }
}

// Screen tests show local times, so workers inherit one phone time zone.
process.env.TZ = 'America/New_York'

module.exports = {
    projects: [createProject('ios'), createProject('android')],
    // The first test of a file also transforms and loads the whole app.
    testTimeout: 120_000,
}
