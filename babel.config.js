module.exports = api => {
  // webpack resolves ES modules itself; Metro and Jest need CommonJS.
  const isWebpack = api.caller(caller => caller?.name === 'babel-loader');

  return {
    sourceType: 'unambiguous',
    presets: [
      [
        'module:@react-native/babel-preset',
        {disableImportExportTransform: isWebpack},
      ],
      'nativewind/babel',
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    overrides: [
      {
        test: ['./index.js', './dev/index.js'],
        plugins: [['module:react-native-dotenv', {allowUndefined: false}]],
      },
    ],
  };
};
