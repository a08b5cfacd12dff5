import {readBytes} from './file_system';

const ASSET_SCHEME = 'asset://';

export function createFonts() {
  return {
    async registerFont(family, fileUri) {
      try {
        const source = fileUri.startsWith(ASSET_SCHEME)
          ? `url("/assets/${fileUri.slice(ASSET_SCHEME.length)}")`
          : await readBytes(fileUri);
        document.fonts.add(await new FontFace(family, source).load());
        return true;
      } catch {
        return false;
      }
    },
  };
}
