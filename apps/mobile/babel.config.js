module.exports = {
  presets: ["babel-preset-expo"],
  // Imports only the Paper components in use.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
