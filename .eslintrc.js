const OUTSIDE_SOURCE = ['dev', 'test', 'benchmark', 'scripts'];

// From the top layer to the bottom one. A layer imports only the layers below it.
const LAYERS = [
  ['screens', 'windows'],
  ['components'],
  ['stores'],
  ['storage'],
  ['utils', 'theme', 'i18n'],
];

function forbidImports(files, directories) {
  const patterns = directories.map(directory => `**/${directory}/*`);
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', {patterns}],
      'no-restricted-globals': ['error', 'require'],
    },
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: ['build/', 'coverage/'],
  overrides: [
    forbidImports(['./index.js'], OUTSIDE_SOURCE),
    forbidImports(['src/index.js'], [...OUTSIDE_SOURCE, 'native']),
    forbidImports(['src/native/**'], [...OUTSIDE_SOURCE, ...LAYERS.flat()]),
    ...LAYERS.map((layer, index) =>
      forbidImports(
        layer.map(directory => `src/${directory}/**`),
        [...OUTSIDE_SOURCE, 'native', ...LAYERS.slice(0, index).flat()],
      ),
    ),
    {files: ['dev/**', 'test/browser/**'], env: {browser: true, node: true}},
    {files: ['test/**'], env: {jest: true, node: true}},
    {files: ['*.config.js', 'benchmark/**', 'scripts/**'], env: {node: true}},
  ],
};
