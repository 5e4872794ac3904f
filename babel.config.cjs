module.exports = (api) => ({
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['module-resolver', {alias: {core: './src/core', infra: './src/infra', app: './src/app', dev: './dev'}}],
        // Jest caches transformed files, so a test must read environment variables when it runs.
        api.env('test')
            ? '@babel/plugin-transform-dynamic-import'
            : ['transform-inline-environment-variables', {include: ['WARHOST_API_URL']}],
    ],
});
