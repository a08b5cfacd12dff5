import {Buffer} from 'node:buffer';
import fc from 'fast-check';
import {formatSharedText} from '../../src/utils/crossout_markers';
import {createLine} from '../../src/utils/lines';
import {parseTextFile} from '../../src/utils/text_import';
import {formatNotation, parseNotation} from '../helpers/notation';

const encodeText = (text, encoding) =>
  new Uint8Array(Buffer.from(text, encoding));
const importText = text => formatNotation(parseTextFile(encodeText(text)));

describe('a text file gives the same lines', () => {
  const texts = ['Käse', '', 'молоко 牛乳 חלב', '👍🏽'];

  test.each([
    ['with LF', texts.join('\n')],
    ['with CRLF', texts.join('\r\n')],
    ['with CR', texts.join('\r')],
    ['with a final newline', `${texts.join('\n')}\n`],
    ['with a byte-order mark and CRLF', `\uFEFF${texts.join('\r\n')}\r\n`],
  ])('%s', (_, text) => {
    expect(importText(text)).toBe(texts.join(' / '));
  });
});

test('only one final newline is dropped', () => {
  expect(importText('a\n\n')).toBe('a / ');
});

test.each(['✓ eggs', '~~eggs~~'])('%j becomes a crossed-out line', text => {
  expect(importText(text)).toBe('[x]eggs');
});

test.each([
  '- [ 1 ] Äpfel',
  '[{"a":1}]',
  '004219',
  '~~a~~ and ~~b~~',
  '~~~~~~',
  '✓eggs',
  ' ✓ eggs',
  '\t=1+1 ',
])('%j stays literal', text => {
  expect(parseTextFile(encodeText(text))).toMatchObject([
    {text, crossedOut: false},
  ]);
});

test('the length limit applies after markers and line endings are dropped', () => {
  const text = `\uFEFF✓ ${'a'.repeat(9999)}\r\n~~${'b'.repeat(10000)}~~\r\n`;
  expect(parseTextFile(encodeText(text))).toHaveLength(2);
});

describe('a file is refused', () => {
  const pngHeader = encodeText('89504e470d0a1a0a0000000d', 'hex');

  test.each([
    ['in Windows-1252', Uint8Array.of(0x4b, 0xe4, 0x73, 0x65), 'notUtf8'],
    ['in UTF-16', encodeText('\uFEFFmilk', 'utf16le'), 'notUtf8'],
    ['if it is an image', pngHeader, 'notUtf8'],
    [
      'if it is a large image',
      Uint8Array.from({length: 131073}, (_, index) => pngHeader[index]),
      'notUtf8',
    ],
    ['with 0 bytes', new Uint8Array(), 'empty'],
    [
      'with only a byte-order mark and whitespace',
      encodeText('\uFEFF \r\n'),
      'empty',
    ],
    ['with 20,001 characters', encodeText('a'.repeat(20001)), 'tooLong'],
    [
      'if reading stopped inside a character',
      encodeText('ä'.repeat(70000)).subarray(0, 131073),
      'tooLong',
    ],
  ])('%s', (_, bytes, code) => {
    expect(() => parseTextFile(bytes)).toThrow(expect.objectContaining({code}));
  });
});

describe('formatSharedText', () => {
  const lines = parseNotation('tea / [x]eggs');

  test('starts with the title', () => {
    expect(formatSharedText({title: 'Shop', lines}, 'check')).toBe(
      'Shop\ntea\n✓ eggs',
    );
  });

  test('has no title line for a note without a title', () => {
    expect(formatSharedText({title: '', lines}, 'strike')).toBe(
      'tea\n~~eggs~~',
    );
  });

  const anyCrossedOutLines = fc.array(
    fc
      .string({unit: fc.constantFrom('a', '~', '✓', ' '), maxLength: 6})
      .map(text => createLine(text, true)),
    {minLength: 1},
  );

  test.each(['check', 'strike'])(
    'any crossed-out line survives sharing in the %s style',
    crossoutStyle => {
      fc.assert(
        fc.property(anyCrossedOutLines, crossedOutLines => {
          const note = {
            title: '',
            lines: [createLine('tea'), ...crossedOutLines],
          };
          expect(importText(formatSharedText(note, crossoutStyle))).toBe(
            formatNotation(note.lines),
          );
        }),
        {seed: 20270110, numRuns: 500},
      );
    },
  );
});
