const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
    // Babel inlines the address, so a cached transform is valid for one address only.
    cacheVersion: `api:${process.env.WARHOST_API_URL}`,
    resolver: {blockList: [/[/\\]server[/\\]target[/\\]/]},
});
