const { getHermesCompilerPath } = require('./scripts/bundle/hermesCompiler');

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';
// Without this transform, Hermes shares one `let` binding between the iterations of a loop.
const workletOptions = {
  extraPlugins: ['@babel/plugin-transform-block-scoping'],
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    [WORKLETS_PLUGIN, workletOptions],
  ],
  overrides: [
    {
      // Optimized bytecode runs pixel loops much faster than evaluated source.
      test: filename =>
        Boolean(filename?.endsWith('loadAnalysis.generated.js')),
      plugins: [
        [
          WORKLETS_PLUGIN,
          {
            ...workletOptions,
            hermesBytecode: true,
            getHBCBinary: getHermesCompilerPath,
          },
        ],
      ],
    },
  ],
};
