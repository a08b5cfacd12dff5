import {screen} from '@testing-library/react-native';
import {LANDSCAPE, PORTRAIT} from '../fakes/phone';
import {restartApp} from '../helpers/app';
import {pressButton} from '../helpers/controls';
import {typeText} from '../helpers/keyboard';
import {tapRow} from '../helpers/manager';
import {listMenuItems, openMenu, tapLine} from '../helpers/note';
import {
  SEED_FRAME,
  SEED_TIMESTAMP,
  floatNotes,
  launchWithNotes,
} from '../helpers/seed';
import {listStoredNotes} from '../helpers/stored_data';
import {changeDeviceState} from '../helpers/system';
import {
  dragResizeHandle,
  dragWindow,
  getDescriptor,
  getFrame,
  getWindow,
  touchWindow,
} from '../helpers/windows';

const BOUNDS = PORTRAIT.bounds;
const BOUNDS_BOTTOM = BOUNDS.y + BOUNDS.height;

describe('moving and resizing', () => {
  test('a moved and resized note has the same frame after a restart', async () => {
    const phone = await floatNotes(['milk']);

    await dragWindow(phone, 'milk', {dx: 20, dy: 200});
    await dragResizeHandle(phone, 'milk', {dx: 30, dy: -50});
    await restartApp(phone);

    expect(getFrame(phone, 'milk')).toEqual({
      x: 60,
      y: 300,
      width: 270,
      height: 170,
    });
  });

  test.each([
    ['left', {dx: -1000}, {x: 48 - SEED_FRAME.width}],
    ['right', {dx: 1000}, {x: BOUNDS.width - 48}],
    ['top', {dy: -1000}, {y: BOUNDS.y}],
    ['bottom', {dy: 1000}, {y: BOUNDS_BOTTOM - 48}],
  ])('48 dp of a note stay inside the %s edge', async (_, drag, position) => {
    const phone = await floatNotes(['milk']);

    await dragWindow(phone, 'milk', drag);

    expect(getFrame(phone, 'milk')).toEqual({...SEED_FRAME, ...position});
  });

  test.each([
    ['120 × 100 dp', -1000, {width: 120, height: 100}],
    ['the size of the screen', 1000, {width: 360, height: 704}],
  ])('resizing stops at %s', async (_, distance, size) => {
    const phone = await floatNotes(['milk']);

    await dragResizeHandle(phone, 'milk', {dx: distance, dy: distance});

    expect(getFrame(phone, 'milk')).toMatchObject(size);
  });

  test('a stored frame outside the screen is clamped', async () => {
    const phone = await floatNotes([{lines: 'milk', x: 5000, y: -5000}]);

    expect(getFrame(phone, 'milk')).toMatchObject({x: 312, y: BOUNDS.y});
  });

  test('the whole title bar drags, and the lower right corner resizes', async () => {
    const phone = await floatNotes(['milk']);

    const {frame, dragRegion, resizeRegion} = getDescriptor(phone, 'milk');

    expect(dragRegion).toEqual({x: 0, y: 0, width: frame.width, height: 48});
    expect(resizeRegion.x + resizeRegion.width).toBe(frame.width);
    expect(resizeRegion.y + resizeRegion.height).toBe(frame.height);
  });

  test('under 200 dp of width, Minimize and Close move into the menu', async () => {
    const phone = await floatNotes(['milk']);

    await dragResizeHandle(phone, 'milk', {dx: -41});
    await openMenu();

    expect(screen.queryByRole('button', {name: /Minimize|Close/})).toBeNull();
    expect(listMenuItems().slice(0, 2)).toEqual(['Minimize', 'Close']);
  });

  test('moving, resizing, raising and minimizing are not edits', async () => {
    const phone = await floatNotes(['milk', 'tea']);

    await touchWindow(phone, 'milk');
    await dragWindow(phone, 'milk', {dx: 10});
    await dragResizeHandle(phone, 'milk', {dx: 10});
    await pressButton('Minimize', getWindow('milk'));

    expect(listStoredNotes(phone)[0].updatedAt).toBe(SEED_TIMESTAMP);
  });
});

describe('rotation', () => {
  const tallNote = {lines: 'milk', y: 600, height: 500};

  test('clamps a note to the new bounds', async () => {
    const phone = await floatNotes([tallNote]);

    await changeDeviceState(phone, LANDSCAPE);

    expect(getFrame(phone, 'milk')).toMatchObject({y: 288, height: 304});
  });

  test('back to portrait restores the frame, also after a touch', async () => {
    const phone = await floatNotes([tallNote]);

    await changeDeviceState(phone, LANDSCAPE);
    await touchWindow(phone, 'milk');
    await changeDeviceState(phone, PORTRAIT);

    expect(getFrame(phone, 'milk')).toMatchObject({y: 600, height: 500});
  });

  test('keeps a bubble on its edge and inside the bounds', async () => {
    const phone = await floatNotes([
      {lines: 'milk', state: 'minimized', bubbleY: 600},
    ]);

    await changeDeviceState(phone, LANDSCAPE);

    expect(getFrame(phone, 'milk')).toMatchObject({x: 760 - 48, y: 288});
  });
});

describe('an edited note', () => {
  const lowNote = {lines: 'milk', y: 500};

  function getBottom(phone) {
    const {y, height} = getFrame(phone, 'milk');
    return y + height;
  }

  test('moves above an assumed keyboard of half the screen', async () => {
    const phone = await floatNotes([lowNote]);

    await tapLine('milk');

    expect(getBottom(phone)).toBe(760 / 2);
  });

  test('moves above the reported keyboard', async () => {
    const phone = await floatNotes([lowNote]);

    await tapLine('milk');
    await changeDeviceState(phone, {keyboardHeight: 300});

    expect(getBottom(phone)).toBe(760 - 300);
  });

  test('shrinks if it is taller than the space above the keyboard', async () => {
    const phone = await floatNotes([{lines: 'milk', height: 600}]);

    await tapLine('milk');

    expect(getFrame(phone, 'milk').y).toBe(BOUNDS.y);
    expect(getBottom(phone)).toBe(760 / 2);
  });

  test('returns to its position afterwards, also after a touch', async () => {
    const phone = await floatNotes([lowNote]);

    await tapLine('milk');
    await touchWindow(phone, 'milk');
    await pressButton('Done');

    expect(getFrame(phone, 'milk').y).toBe(500);
  });
});

describe('opening position', () => {
  function doesFrameContain(outer, inner) {
    return (
      outer.x <= inner.x &&
      outer.y <= inner.y &&
      outer.x + outer.width >= inner.x + inner.width &&
      outer.y + outer.height >= inner.y + inner.height
    );
  }

  test('new notes cascade, so that each title bar stays visible', async () => {
    const phone = await launchWithNotes();
    const labels = ['one', 'two', 'three'];

    for (const label of labels) {
      await pressButton('New Note');
      await typeText(label);
      await pressButton('Done');
    }

    const [first, second, third] = labels.map(label => getFrame(phone, label));
    expect(first).toMatchObject({width: 240, height: 220});
    expect(second.y - first.y).toBeGreaterThanOrEqual(40);
    expect(third.y - second.y).toBeGreaterThanOrEqual(40);
  });

  test('a new note does not hide a smaller note that was moved a little', async () => {
    const phone = await launchWithNotes();
    await pressButton('New Note');
    await typeText('small');
    await pressButton('Done');
    await dragResizeHandle(phone, 'small', {dx: -80, dy: -80});
    await dragWindow(phone, 'small', {dx: 20, dy: 20});

    await pressButton('New Note');
    await pressButton('Done');

    const smallFrame = getFrame(phone, 'small');
    const newFrame = getFrame(phone, 'Note, Jan 10');
    expect(doesFrameContain(newFrame, smallFrame)).toBe(false);
  });

  test('a closed note reopens where it was', async () => {
    const phone = await launchWithNotes(['milk']);

    await pressButton('Close');
    await tapRow('milk');

    expect(getFrame(phone, 'milk')).toEqual(SEED_FRAME);
  });

  test('a closed note does not reopen exactly over another note', async () => {
    const phone = await launchWithNotes([
      {lines: 'milk', state: 'closed'},
      'tea',
    ]);

    await tapRow('milk');

    expect(getFrame(phone, 'milk')).not.toEqual(getFrame(phone, 'tea'));
  });
});
