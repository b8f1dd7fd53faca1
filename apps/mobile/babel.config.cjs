module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the Paper components that the app does not import out of a release.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
