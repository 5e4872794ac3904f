export default {
    arrowParens: 'always',
    bracketSameLine: true,
    bracketSpacing: false,
    printWidth: 120,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
    overrides: [{files: '*.md', options: {tabWidth: 2}}],
};
