import reactNativeConfig from '@react-native/eslint-config/flat';
import importPlugin from 'eslint-plugin-import';
import jsdocPlugin from 'eslint-plugin-jsdoc';
import globals from 'globals';
import path from 'node:path';

const TEST_FILES = ['**/__tests__/**'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

const IMPORT_RESTRICTIONS = {
    dev: {regex: '(^|/)dev/', message: 'Stand-ins arrive through services.'},
    app: {regex: '(^|\\./)app/', message: 'The layers are app -> infra -> core.'},
    infra: {regex: '(^|\\./)infra/', message: 'Only app/composition imports infra. Use a port.'},
    react: {regex: '^@?react', message: 'core is plain JavaScript.'},
    coreAlias: {regex: '^core/', message: 'Inside core, use a relative path with its extension.'},
    navigation: {regex: '^@react-navigation/', message: 'Screens take navigation as callback props.'},
    packageRoots: {regex: '^(lucide-react-native|lodash|date-fns)$', message: 'Import the single module.'},
};

function restrictImports(files, restrictionNames) {
    const patterns = ['dev', 'packageRoots', ...restrictionNames].map((name) => IMPORT_RESTRICTIONS[name]);
    return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

export default [
    {ignores: ['android/', 'ios/', 'build/', 'server/target/', '**/*.d.ts']},
    ...reactNativeConfig,
    {
        files: ['**/*.{js,jsx}'],
        languageOptions: {
            globals: {TextEncoder: 'readonly'},
            ecmaVersion: 'latest',
            sourceType: 'module',
            parserOptions: {ecmaFeatures: {jsx: true}},
        },
        plugins: {import: importPlugin, jsdoc: jsdocPlugin},
        settings: {
            'import/extensions': ['.js', '.jsx'],
            'import/ignore': ['node_modules'],
            'import/resolver': {node: {extensions: ['.js', '.jsx'], paths: [path.resolve('src'), path.resolve('.')]}},
        },
        rules: {
            'import/export': 'error',
            'import/named': 'error',
            'import/no-commonjs': 'error',
            'import/no-duplicates': 'error',
            'jsdoc/require-jsdoc': ['error', {publicOnly: true, enableFixer: false, require: {ClassDeclaration: true}}],
            'no-nested-ternary': 'error',
        },
    },
    {
        files: ['src/**', 'index.js'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': [
                'error',
                ...['document', 'window', 'localStorage'].map((name) => ({name, message: 'Phones have no DOM.'})),
                ...['crypto', 'TextDecoder', 'structuredClone', 'Iterator', 'Buffer'].map((name) => ({
                    name,
                    message: HERMES_MESSAGE,
                })),
            ],
            'no-restricted-properties': [
                'error',
                ...[
                    {property: 'toSorted'},
                    {object: 'Object', property: 'groupBy'},
                    {object: 'Map', property: 'groupBy'},
                    {object: 'Array', property: 'fromAsync'},
                    {object: 'RegExp', property: 'escape'},
                    {object: 'Intl', property: 'ListFormat'},
                    {object: 'Intl', property: 'PluralRules'},
                    {object: 'Intl', property: 'RelativeTimeFormat'},
                    {object: 'Intl', property: 'Segmenter'},
                ].map((restriction) => ({...restriction, message: HERMES_MESSAGE})),
            ],
            'no-restricted-syntax': [
                'error',
                {selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE},
                {
                    selector:
                        'JSXElement[openingElement.name.name!=/^(Text|Span)$/] > JSXExpressionContainer > Literal',
                    message: 'React Native rejects a string outside Text, even a single space.',
                },
            ],
        },
    },
    restrictImports(['src/core/**'], ['app', 'infra', 'react', 'coreAlias']),
    restrictImports(['src/infra/**'], ['app', 'navigation']),
    restrictImports(['src/app/**'], ['infra', 'navigation']),
    restrictImports(['src/app/navigation/**'], ['infra']),
    restrictImports(['src/app/composition/**', 'index.js'], ['navigation']),
    {files: [...TEST_FILES, 'dev/testing/**'], languageOptions: {globals: {...globals.jest, ...globals.node}}},
    {
        files: ['benchmarks/**', 'corpus/**', 'dev/**', 'e2e/**', 'scripts/**', 'server/**', '*.config.{js,cjs}'],
        languageOptions: {globals: {...globals.node, ...globals.browser}},
    },
];
