const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The sample cartridge ships as a file.
config.resolver.assetExts.push("gwc");

module.exports = config;
