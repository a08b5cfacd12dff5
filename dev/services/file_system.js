import {fileTable} from '../device/database';

export const CACHE_DIRECTORY = '/cache';
const DOCUMENT_DIRECTORY = '/files';

export async function readBytes(path) {
  const [bytes] = await fileTable.getValues([path]);
  if (!bytes) {
    throw Object.assign(new Error(`No file at ${path}`), {code: 'ENOENT'});
  }
  return bytes;
}

export async function writeBytes(path, bytes) {
  await fileTable.setEntries([[path, bytes]]);
}

export function createFileSystem() {
  return {
    cacheDirectory: CACHE_DIRECTORY,
    documentDirectory: DOCUMENT_DIRECTORY,
    readBytes,
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    async copyFile(sourcePath, targetPath) {
      await writeBytes(targetPath, await readBytes(sourcePath));
    },
    async deleteFile(path) {
      // Rejects for a missing file, as react-native-fs does.
      await readBytes(path);
      await fileTable.deleteKeys([path]);
    },
    async listFileNames(directory) {
      const prefix = `${directory}/`;
      return (await fileTable.getKeys())
        .filter(path => path.startsWith(prefix))
        .map(path => path.slice(prefix.length));
    },
  };
}
