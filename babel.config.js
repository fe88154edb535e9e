module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest cannot evaluate import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
