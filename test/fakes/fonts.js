import {Buffer} from 'node:buffer';

// Like Android, it rejects a file without the table that maps characters to glyphs.
function isLoadable(bytes) {
  return bytes !== undefined && Buffer.from(bytes).includes('cmap');
}

export function createFakeFonts(phone) {
  return {
    async registerFont(family, fileUri) {
      const isValid =
        fileUri.startsWith('asset://') || isLoadable(phone.files.get(fileUri));
      if (isValid) {
        phone.registeredFamilies.add(family);
      }
      return isValid;
    },
  };
}
