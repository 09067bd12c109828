module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS modules, which cannot evaluate the import() calls of lazy screens.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
