import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  copyFile,
  readFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';

export const fileSystem = {
  cacheDirectory: CachesDirectoryPath,
  documentDirectory: DocumentDirectoryPath,
  // The library's 'utf8' mode garbles invalid input, which callers must detect.
  readBytes: async path => fromBase64(await readFile(path, 'base64')),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  copyFile: (sourcePath, targetPath) => copyFile(sourcePath, targetPath),
  deleteFile: path => unlink(path),
  listFileNames: directory => readdir(directory),
};
