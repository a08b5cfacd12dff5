import {Buffer} from 'node:buffer';

/** A file system over `files`, a Map from path to bytes. */
export function createFakeFileSystem(files) {
  function getBytes(path) {
    if (!files.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return files.get(path);
  }

  return {
    cacheDirectory: '/cache',
    documentDirectory: '/documents',
    readBytes: async path => new Uint8Array(getBytes(path)),
    async writeText(path, text) {
      files.set(path, Buffer.from(text));
    },
    async copyFile(sourcePath, targetPath) {
      files.set(targetPath, getBytes(sourcePath));
    },
    async deleteFile(path) {
      getBytes(path);
      files.delete(path);
    },
    listFileNames: async directory =>
      [...files.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
  };
}
