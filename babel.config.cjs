module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['module-resolver', {alias: {core: './src/core', infra: './src/infra', app: './src/app', dev: './dev'}}],
        ['transform-inline-environment-variables', {include: ['WARHOST_API_URL']}],
    ],
    env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
