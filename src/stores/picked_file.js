/** A cache file that cannot be deleted is left for Android to clear. */
export function deleteFileIgnoringErrors(fileSystem, path) {
  return fileSystem.deleteFile(path).catch(() => {});
}

/** Returns the result of `readFile`, and deletes the picker's copy of `file`. */
export async function consumeFile(fileSystem, file, readFile) {
  try {
    return await readFile(file);
  } finally {
    await deleteFileIgnoringErrors(fileSystem, file.path);
  }
}
