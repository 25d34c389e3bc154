const REACT_IMPORTS = ['react', 'react-*', '@react-native*/**'];
const DEVICE_IMPORTS = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@sayem314/*',
  'react-native-config',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-modal-datetime-picker',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera*',
];

/** A directory may import from its own layer and from earlier layers only. */
const LAYERS = [
  { directories: ['types'], isPure: true },
  { directories: ['go', 'vision'], isPure: true },
  { directories: ['live'], isPure: true },
  { directories: ['analysis'], isPure: true },
  { directories: ['services', 'storage'], isPure: false },
  { directories: ['store', 'hooks', 'components'], isPure: false },
  { directories: ['screens'], isPure: false },
];

function restrictImports(group) {
  const patterns = [
    {
      group: ['**/dev/**', '**/scripts/**', ...group],
      message: 'Imports point one way; see docs/architecture.md.',
    },
  ];
  const paths = [
    {
      name: 'lucide-react-native',
      message: 'Import lucide-react-native/icons/<name> instead of the barrel.',
      allowTypeImports: true,
    },
  ];
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns, paths }],
  };
}

const layerOverrides = LAYERS.map(({ directories, isPure }, layerIndex) => ({
  files: directories.map(directory => `src/${directory}/**`),
  excludedFiles: ['src/services/native/**'],
  rules: restrictImports([
    ...LAYERS.slice(layerIndex + 1)
      .flatMap(layer => layer.directories)
      .map(directory => `../**/${directory}/**`),
    ...DEVICE_IMPORTS,
    ...(isPure ? REACT_IMPORTS : []),
  ]),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['build/', 'android/', 'ios/', '*.generated.js'],
  rules: { 'no-bitwise': 'off', 'no-void': 'off' },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx,mts}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        ...restrictImports([]),
        // Hermes and phones lack these.
        'no-restricted-globals': [
          'error',
          'WebAssembly',
          'TextDecoder',
          'structuredClone',
          'window',
          'document',
          'Buffer',
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
        ],
      },
    },
    ...layerOverrides,
  ],
};
