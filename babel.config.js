module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Jest runs CommonJS, where `import()` needs an experimental Node flag.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
