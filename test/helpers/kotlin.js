import fs from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(
  __dirname,
  '../../android/app/src/main/java/app/perch/notes',
);

// Captures the name, the parameters, and what follows them up to `{` or `=`.
const REACT_METHOD =
  /@ReactMethod(?:\([^)]*\))?\s+(?:\w+\s+)*?fun (\w+)\(([^)]*)\)([^{=]*[{=])/g;

/** Returns a source file of the app's package, without comments. */
export function readKotlinSource(relativePath) {
  return fs
    .readFileSync(path.join(SOURCE_DIRECTORY, relativePath), 'utf8')
    .replace(/^\s*(\/\/.*|\/\*[^]*?\*\/)/gm, '');
}

/** Returns the first group of each match of the global `pattern`. */
export function listCaptures(source, pattern) {
  return Array.from(source.matchAll(pattern), match => match[1]);
}

function parseMethod([, name, parameters, suffix]) {
  const parameterTypes = listCaptures(parameters, /:\s*(\w+)/g);
  return {
    name,
    parameterTypes,
    argumentCount: parameterTypes.filter(type => type !== 'Promise').length,
    returnsUnit: /^\s*(:\s*Unit\s*)?\{$/.test(suffix),
  };
}

export function parseModule(source) {
  const methods = Array.from(source.matchAll(REACT_METHOD), parseMethod);
  const annotationCount = source.split('@ReactMethod').length - 1;
  if (methods.length !== annotationCount) {
    throw new Error(
      `parsed ${methods.length} of ${annotationCount} @ReactMethod declarations`,
    );
  }
  return {name: source.match(/const val NAME = "(\w+)"/)?.[1], methods};
}

/** Parses every react/*Module.kt. */
export function listModules() {
  return fs
    .readdirSync(path.join(SOURCE_DIRECTORY, 'react'))
    .filter(fileName => fileName.endsWith('Module.kt'))
    .map(fileName => parseModule(readKotlinSource(`react/${fileName}`)));
}

/** Each of these makes React Native reject the whole module at run time. */
export function listRuleViolations({methods}) {
  return methods.flatMap(({name, parameterTypes, returnsUnit}, index) => {
    const isOverload = methods.findIndex(other => other.name === name) < index;
    return [
      !returnsUnit && `${name} does not return Unit from a block body`,
      isOverload && `${name} is overloaded`,
      parameterTypes.includes('Long') && `${name} has a Long parameter`,
      parameterTypes.slice(0, -1).includes('Promise') &&
        `${name} does not take its Promise last`,
    ].filter(Boolean);
  });
}
