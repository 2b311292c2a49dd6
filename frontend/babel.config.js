module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: ['./testing/import-as-require'] } },
};
