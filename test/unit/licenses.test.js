import {dependencies} from '../../package.json';
import licenses from '../../src/screens/licenses.json';
import {BUILT_IN_FONTS} from '../../src/utils/fonts';

test('About lists the license of every bundled font and direct dependency', () => {
  const fontNames = BUILT_IN_FONTS.filter(font => font.fileUri).map(
    font => font.displayName,
  );
  expect(licenses.map(({name}) => name).sort()).toEqual(
    [...fontNames, ...Object.keys(dependencies)].sort(),
  );
});
