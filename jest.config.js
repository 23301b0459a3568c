// West of UTC and with daylight saving time, so that date bugs show.
process.env.TZ = 'America/Chicago';

const UNTRANSPILED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'react-redux',
    '@reduxjs',
    'immer',
    'color',
];

function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/{screens,adapters}/**/*.test.js'],
        resolver: 'react-native-worklets/jest/resolver.js',
        // Metro resolves this import to the source. Jest would take a prebuilt copy whose callbacks are not worklets.
        moduleNameMapper: { '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2' },
        transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    };
}

module.exports = {
    // The first screen test of a run compiles the whole app.
    testTimeout: 180_000,
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/{domain,db,state,project}/**/*.test.js'],
            restoreMocks: true,
        },
        createPlatformProject('ios'),
        createPlatformProject('android'),
    ],
};
