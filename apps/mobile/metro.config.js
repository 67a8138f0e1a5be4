const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// SQLite and the QR decoder are WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// A module runs when it is first used rather than at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
