import {layOutBubbles, snapToEdge} from '../../src/utils/bubble_layout';
import {
  DEFAULT_NOTE_SIZE,
  clampNoteFrame,
  findCascadePosition,
  fitAboveKeyboard,
} from '../../src/utils/geometry';
import {LANDSCAPE, PORTRAIT} from '../fakes/phone';

const {bounds} = PORTRAIT;
const FRAME = {x: 40, y: 100, width: 240, height: 220};

describe('clampNoteFrame', () => {
  test.each([
    ['leaves a frame inside the bounds', {}, {}],
    ['keeps 48 dp visible on the left', {x: -999}, {x: -192}],
    ['keeps 48 dp visible on the right', {x: 999}, {x: 312}],
    ['keeps the title bar below the status bar', {y: -999}, {y: 32}],
    ['keeps 48 dp above the navigation bar', {y: 999}, {y: 688}],
    [
      'enforces the minimum size',
      {width: 1, height: 1},
      {width: 120, height: 100},
    ],
    [
      'limits the size to the bounds',
      {width: 999, height: 999},
      {width: 360, height: 704},
    ],
  ])('%s', (_, changes, expectedChanges) => {
    expect(clampNoteFrame({...FRAME, ...changes}, bounds)).toEqual({
      ...FRAME,
      ...expectedChanges,
    });
  });
});

describe('fitAboveKeyboard', () => {
  const fitFrame = (changes, keyboardHeight) =>
    fitAboveKeyboard({...FRAME, ...changes}, {...PORTRAIT, keyboardHeight});

  test('leaves a note that is already above the keyboard', () => {
    expect(fitFrame({}, 0)).toEqual(FRAME);
  });

  test('assumes half the screen when no height is reported', () => {
    expect(fitFrame({y: 600}, 0).y).toBe(160);
  });

  test('uses a reported height', () => {
    expect(fitFrame({y: 600}, 260).y).toBe(280);
  });

  test('shortens a note that is taller than the free area', () => {
    expect(fitFrame({height: 700}, 0)).toMatchObject({y: 32, height: 348});
  });

  test('brings in a note that is partly off screen', () => {
    expect(fitFrame({x: 312}, 0).x).toBe(120);
  });
});

describe('findCascadePosition', () => {
  test.each([
    ['portrait', PORTRAIT.bounds],
    ['landscape', LANDSCAPE.bounds],
  ])(
    'gives ten notes distinct positions inside the %s bounds',
    (_, screenBounds) => {
      const frames = [];
      while (frames.length < 10) {
        frames.push({
          ...findCascadePosition(frames, screenBounds),
          ...DEFAULT_NOTE_SIZE,
        });
      }
      expect(new Set(frames.map(({x, y}) => `${x},${y}`)).size).toBe(10);
      expect(frames.map(frame => clampNoteFrame(frame, screenBounds))).toEqual(
        frames,
      );
    },
  );
});

describe('bubbles', () => {
  function layOutAtSamePosition(bubbleCount) {
    const bubbles = Array.from({length: bubbleCount}, (_, id) => ({
      id,
      bubbleX: 312,
      bubbleY: 200,
    }));
    return [...layOutBubbles(bubbles, bounds).values()];
  }

  test.each([
    [100, 0],
    [200, 312],
  ])('x %i snaps to the edge at %i', (x, bubbleX) => {
    expect(snapToEdge({x, y: 90}, bounds)).toEqual({bubbleX, bubbleY: 90});
  });

  test('a second bubble moves below the first', () => {
    expect(layOutAtSamePosition(2).map(({bubbleY}) => bubbleY)).toEqual([
      200, 256,
    ]);
  });

  test('24 bubbles fill both edges without overlap', () => {
    const positions = layOutAtSamePosition(24);
    const overlappingPairs = positions.flatMap((a, index) =>
      positions
        .slice(index + 1)
        .filter(
          b => a.bubbleX === b.bubbleX && Math.abs(a.bubbleY - b.bubbleY) < 48,
        ),
    );
    expect(overlappingPairs).toEqual([]);
  });

  test('a bubble keeps its position when both edges are full', () => {
    expect(layOutAtSamePosition(40).at(-1)).toEqual({
      bubbleX: 312,
      bubbleY: 200,
    });
  });

  test('a bubble on the right edge stays there after rotation', () => {
    const positions = layOutBubbles(
      [{id: 'a', bubbleX: 312, bubbleY: 600}],
      LANDSCAPE.bounds,
    );
    expect(positions.get('a')).toEqual({bubbleX: 712, bubbleY: 288});
  });
});
