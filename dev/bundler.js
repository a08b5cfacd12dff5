const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const ASSET_DIRECTORY = path.join(__dirname, '../android/app/src/main/assets');
// Only a prefix for output paths: nothing is written to disk.
const OUTPUT_DIRECTORY = path.join(__dirname, 'build');

const BUILD_OPTIONS = {
  absWorkingDir: __dirname,
  entryPoints: [
    'page/page.html',
    'page/page.js',
    'phone/phone.html',
    'phone/phone.js',
  ],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  write: false,
  bundle: true,
  sourcemap: true,
  alias: {'react-native': 'react-native-web'},
  resolveExtensions: ['.web.js', '.js', '.jsx', '.json'],
  jsx: 'automatic',
  loader: {
    '.html': 'copy',
    '.js': 'jsx',
    '.png': 'dataurl',
    '.svg': 'file',
    '.woff2': 'file',
  },
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
  },
};

function toUrlPath(directory, filePath) {
  return `/${path.relative(directory, filePath).replaceAll(path.sep, '/')}`;
}

function readAssets() {
  return fs
    .readdirSync(ASSET_DIRECTORY, {recursive: true})
    .map(relativePath => path.join(ASSET_DIRECTORY, relativePath))
    .filter(filePath => fs.statSync(filePath).isFile())
    .map(filePath => [
      `/assets${toUrlPath(ASSET_DIRECTORY, filePath)}`,
      fs.readFileSync(filePath),
    ]);
}

async function createBundler() {
  const context = await esbuild.context(BUILD_OPTIONS);

  /** Resolves a Map from URL path to content: the bundles and Android's assets. */
  async function buildFiles() {
    const {outputFiles} = await context.rebuild();
    return new Map([
      ...outputFiles.map(file => [
        toUrlPath(OUTPUT_DIRECTORY, file.path),
        file.contents,
      ]),
      ...readAssets(),
    ]);
  }

  return {buildFiles, dispose: () => context.dispose()};
}

module.exports = {createBundler};
