const ENTRY_POINT_MODULES = [
    '**/dev/**',
    '**/services/native/**',
    '../native/*',
]
const INTERFACE_MODULES = [
    '**/screens/**',
    '**/navigation/**',
    '**/components/**',
    '**/hooks/**',
]
const STORE_MODULES = ['**/store/**', '@reduxjs/*', 'react-redux']

/** Imports point one way: screens, components and hooks, store, services, models. */
const restrictImports = (files, group) => ({
    files,
    rules: {
        'no-restricted-imports': [
            'error',
            { patterns: [...ENTRY_POINT_MODULES, ...group] },
        ],
    },
})

module.exports = {
    root: true,
    extends: '@react-native',
    ignorePatterns: ['/android', '/build', '/ios', '/server', 'apiTypes.ts'],
    overrides: [
        {
            files: ['*.ts', '*.tsx', '*.mts'],
            parser: '@typescript-eslint/parser',
            plugins: ['@typescript-eslint'],
            rules: {
                '@typescript-eslint/no-explicit-any': 'error',
                '@typescript-eslint/explicit-module-boundary-types': 'error',
            },
        },
        {
            files: ['App.tsx', 'src/**'],
            rules: {
                // Hermes lacks the first three; Jest and Chromium would hide that.
                'no-restricted-globals': [
                    'error',
                    'Buffer',
                    'TextDecoder',
                    'structuredClone',
                    '__DEV__',
                ],
            },
        },
        restrictImports(['App.tsx', 'src/**'], []),
        restrictImports(
            ['src/components/**', 'src/hooks/**'],
            ['**/screens/**'],
        ),
        restrictImports(['src/store/**'], INTERFACE_MODULES),
        restrictImports(
            ['src/services/**'],
            [...INTERFACE_MODULES, ...STORE_MODULES],
        ),
        restrictImports(
            ['src/models/**'],
            [
                ...INTERFACE_MODULES,
                ...STORE_MODULES,
                '**/services/**',
                'react',
                'react-*',
            ],
        ),
        {
            files: [
                '__tests__/**',
                'contract-tests/**',
                'phone-checks/**',
                'jest.setup.js',
            ],
            extends: [
                'plugin:jest/recommended',
                'plugin:testing-library/react',
            ],
            settings: {
                'testing-library/custom-renders': 'off',
                'testing-library/custom-queries': 'off',
            },
        },
        {
            files: [
                '__tests__/**',
                'contract-tests/**',
                'e2e/**',
                'phone-checks/**',
            ],
            rules: {
                '@typescript-eslint/explicit-module-boundary-types': 'off',
            },
        },
    ],
}
