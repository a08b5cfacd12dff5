import {screen} from '@testing-library/react-native';
import {restartApp} from '../helpers/app';
import {pressButton} from '../helpers/controls';
import {getBackgroundColor, getText} from '../helpers/elements';
import {SEED_FRAME, createNumberedNotes, floatNotes} from '../helpers/seed';
import {
  dragWindow,
  getFrame,
  listBubbleLabels,
  listNoteLabels,
  tapBubble,
} from '../helpers/windows';

const MINIMIZED_NOTE = {lines: 'milk', state: 'minimized'};

function doFramesOverlap(a, b) {
  return Math.abs(a.x - b.x) < a.width && Math.abs(a.y - b.y) < a.height;
}

function countOverlaps(phone) {
  const frames = listBubbleLabels().map(label => getFrame(phone, label));
  return frames.filter((frame, index) =>
    frames.slice(0, index).some(other => doFramesOverlap(frame, other)),
  ).length;
}

describe('a bubble', () => {
  test.each([
    ['two letters of the title', {title: 'Shop', lines: 'milk'}, 'Sh'],
    ['two letters of the first line', {lines: 'milk'}, 'mi'],
    ['one emoji', {title: '👍🏽 Ideas'}, '👍🏽'],
    ['no text for an empty note', {}, ''],
  ])('shows %s', async (_, note, initials) => {
    await floatNotes([{...note, state: 'minimized'}]);

    expect(getText(screen.getByRole('button'))).toBe(initials);
  });

  test('has the paper color', async () => {
    await floatNotes([{...MINIMIZED_NOTE, paperColor: '#B3E5FC'}]);

    expect(getBackgroundColor(screen.getByText('mi'))).toBe('#B3E5FC');
  });

  test.each([
    ['right', -100, 360 - 48],
    ['left', -200, 0],
  ])('snaps to the %s edge when that is nearest', async (_, dx, x) => {
    const phone = await floatNotes([MINIMIZED_NOTE]);

    await dragWindow(phone, 'milk', {dx, dy: 150});

    expect(getFrame(phone, 'milk')).toMatchObject({x, y: 250});
  });

  test('keeps its position after a restart', async () => {
    const phone = await floatNotes([MINIMIZED_NOTE]);

    await dragWindow(phone, 'milk', {dx: -300, dy: 150});
    await restartApp(phone);

    expect(getFrame(phone, 'milk')).toMatchObject({x: 0, y: 250});
  });

  test("moves without changing its note's frame", async () => {
    const phone = await floatNotes([MINIMIZED_NOTE]);

    await dragWindow(phone, 'milk', {dx: -300, dy: 150});
    await tapBubble('milk');

    expect(getFrame(phone, 'milk')).toEqual(SEED_FRAME);
  });

  test('restores its note on top of the others', async () => {
    await floatNotes([MINIMIZED_NOTE, 'tea']);

    await tapBubble('milk');

    expect(listNoteLabels()).toEqual(['tea', 'milk']);
  });
});

describe('several bubbles', () => {
  test('do not overlap while the edges have free positions', async () => {
    const phone = await floatNotes(
      createNumberedNotes(20, {state: 'minimized'}),
    );

    expect(listBubbleLabels()).toHaveLength(20);
    expect(countOverlaps(phone)).toBe(0);
  });

  test('do not overlap when one is dropped on another', async () => {
    const phone = await floatNotes([
      MINIMIZED_NOTE,
      {lines: 'tea', state: 'minimized', bubbleY: 300},
    ]);

    await dragWindow(phone, 'milk', {dy: 200});

    expect(countOverlaps(phone)).toBe(0);
    expect(getFrame(phone, 'tea').y).toBe(300);
  });

  test('stay in position when a neighbor is restored', async () => {
    const phone = await floatNotes([MINIMIZED_NOTE, 'tea']);
    await pressButton('Minimize');
    const frame = getFrame(phone, 'tea');

    await tapBubble('milk');

    expect(getFrame(phone, 'tea')).toEqual(frame);
  });
});
