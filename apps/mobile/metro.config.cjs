const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// SQLite and the QR decoder are WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

// A module runs when it is first used rather than at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// These settings are compiled into the code, but Metro's cache would not notice that they changed.
config.cacheVersion += [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join("");

module.exports = config;
