module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro bundles all that an index exports, so these import each member from its own module.
    production: {
      plugins: [
        'react-native-paper/babel',
        // For react-native-element-dropdown, which imports `debounce` from lodash's index.
        ['transform-imports', { lodash: { transform: 'lodash/${member}' } }],
      ],
    },
  },
};
