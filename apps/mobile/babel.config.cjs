module.exports = {
  presets: ["babel-preset-expo"],
  // Imports only the Paper components in use.
  env: {
    production: { plugins: ["react-native-paper/babel"] },
    // Jest has no bundler to answer `import()`.
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
