const UNCOMPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@sayem314',
    '@shopify',
    'lucide-react-native',
    'uuid',
];

const sharedOptions = {
    transform: {'\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest'},
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPropertyTests.js'],
};

export default {
    // With an empty cache, the first screen test also transforms React Native.
    testTimeout: 300000,
    projects: [
        {...sharedOptions, displayName: 'core', testMatch: ['<rootDir>/src/core/**/*.test.js']},
        {...sharedOptions, displayName: 'infra', testMatch: ['<rootDir>/{src/infra,dev}/**/*.test.js']},
        {
            ...sharedOptions,
            displayName: 'app',
            preset: '@react-native/jest-preset',
            setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
            setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, '<rootDir>/dev/testing/setUpAppTests.js'],
            testMatch: ['<rootDir>/src/app/**/*.test.{js,jsx}'],
        },
    ],
};
