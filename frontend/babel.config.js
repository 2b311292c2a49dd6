module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  // A browser runs worklets as plain functions, and has no use for a second copy of each as text.
  const webWorklets = [
    'react-native-worklets/plugin',
    { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
  ];

  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    plugins: isWeb ? [webWorklets] : [],
    env: { test: { plugins: ['./testing/import-as-require'] } },
  };
};
