module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no `import()` of its own, which the parts that load on demand need.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
