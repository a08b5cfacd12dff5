import {InputError} from './errors';
import {MAX_FONT_FILE_BYTES} from './limits';
import {splitFileName} from './text';

export const INITIAL_FONT_ID = 'patrick-hand';

// A font without a displayName is named by the translation fonts.generic.<family>.
export const BUILT_IN_FONTS = [
  {id: null, family: 'sans-serif'},
  {
    id: INITIAL_FONT_ID,
    displayName: 'Patrick Hand',
    family: 'PatrickHand',
    fileUri: 'asset://fonts/PatrickHand-Regular.ttf',
  },
  {
    id: 'caveat',
    displayName: 'Caveat',
    family: 'Caveat',
    fileUri: 'asset://fonts/Caveat-Regular.ttf',
  },
  {
    id: 'atkinson-hyperlegible',
    displayName: 'Atkinson Hyperlegible',
    family: 'AtkinsonHyperlegible',
    fileUri: 'asset://fonts/AtkinsonHyperlegible-Regular.ttf',
  },
  {id: 'serif', family: 'serif'},
  {id: 'monospace', family: 'monospace'},
];

const FONT_EXTENSIONS = ['ttf', 'otf'];
const SFNT_SIGNATURES = ['\x00\x01\x00\x00', 'OTTO', 'true'];

export function assertFontNameAndSize({name, size}) {
  if (!FONT_EXTENSIONS.includes(splitFileName(name).extension)) {
    throw new InputError('wrongExtension', `name ${name} is not .ttf or .otf`);
  }
  if (size === 0) {
    throw new InputError('empty', 'size is 0');
  }
  if (size > MAX_FONT_FILE_BYTES) {
    throw new InputError('tooLarge', `size exceeds ${MAX_FONT_FILE_BYTES}`);
  }
}

export function assertFontSignature(bytes) {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (!SFNT_SIGNATURES.includes(signature)) {
    throw new InputError('invalid', 'bytes have no sfnt signature');
  }
}
