// Builds the release bundle with Metro and hermesc, as Gradle does, into build/.
// Fails if the bundle contains development code.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'benchmark'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runProgram(program, programArguments) {
  execFileSync(program, programArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

function assertNoDevelopmentModules(sourceMapPath) {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = sources.filter(source => {
    const [directory] = path.relative(ROOT_DIRECTORY, source).split(path.sep);
    return DEVELOPMENT_DIRECTORIES.includes(directory);
  });
  if (developmentModules.length > 0) {
    throw new Error(
      `The release bundle contains ${developmentModules.join(', ')}`,
    );
  }
}

/** Runs Metro with the options of a release build, then `extraOptions`. */
function runMetro(entryPath, bundlePath, extraOptions) {
  fs.mkdirSync(path.dirname(bundlePath), {recursive: true});
  runProgram(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
    ...extraOptions,
  ]);
}

/** Returns the size of the Hermes bytecode in bytes. */
function buildReleaseBundle() {
  const bundlePath = path.join(OUTPUT_DIRECTORY, 'index.android.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runMetro('index.js', bundlePath, [`--sourcemap-output=${sourceMapPath}`]);
  assertNoDevelopmentModules(sourceMapPath);

  const compilerDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json', {
      paths: [require.resolve('react-native')],
    }),
  );
  runProgram(
    path.join(compilerDirectory, 'hermesc', HERMESC_PATHS[process.platform]),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );
  return fs.statSync(bytecodePath).size;
}

if (require.main === module) {
  console.log(`Release Hermes bytecode: ${buildReleaseBundle()} bytes`);
}

module.exports = {buildReleaseBundle, runMetro};
