module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Imports only the parts of Paper that are used.
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
