import clamp from 'lodash/clamp';

// A stored bubbleX is 0 on the left edge and positive on the right edge, so a
// bubble keeps its side when the screen rotates.

export const BUBBLE_SIZE = 48;
const BUBBLE_SPACING = BUBBLE_SIZE + 8;

export function getBubbleLimits(bounds) {
  return {
    minX: bounds.x,
    maxX: bounds.x + bounds.width - BUBBLE_SIZE,
    minY: bounds.y,
    maxY: bounds.y + bounds.height - BUBBLE_SIZE,
    minWidth: BUBBLE_SIZE,
    maxWidth: BUBBLE_SIZE,
    minHeight: BUBBLE_SIZE,
    maxHeight: BUBBLE_SIZE,
  };
}

export function getBubbleFrame({bubbleX, bubbleY}, bounds) {
  const {minX, maxX} = getBubbleLimits(bounds);
  const x = bubbleX > 0 ? maxX : minX;
  return {x, y: bubbleY, width: BUBBLE_SIZE, height: BUBBLE_SIZE};
}

/** Returns the stored position on the side edge that is nearest to `x`. */
export function snapToEdge({x, y}, bounds) {
  const {minX, maxX} = getBubbleLimits(bounds);
  return {bubbleX: x < (minX + maxX) / 2 ? 0 : maxX, bubbleY: y};
}

function findFreeY(preferredY, occupiedYs, {minY, maxY}) {
  const candidateYs = [
    preferredY,
    ...occupiedYs.flatMap(y => [y + BUBBLE_SPACING, y - BUBBLE_SPACING]),
  ];
  return candidateYs
    .filter(y => y >= minY && y <= maxY)
    .filter(y => occupiedYs.every(other => Math.abs(other - y) >= BUBBLE_SIZE))
    .sort((a, b) => Math.abs(a - preferredY) - Math.abs(b - preferredY))[0];
}

/**
 * Returns a Map from id to {bubbleX, bubbleY}. Earlier bubbles keep their
 * position; a later one takes the nearest free position on its edge, then on
 * the other edge, and overlaps only when both are full.
 */
export function layOutBubbles(bubbles, bounds) {
  const limits = getBubbleLimits(bounds);
  const leftEdge = {bubbleX: 0, occupiedYs: []};
  const rightEdge = {bubbleX: limits.maxX, occupiedYs: []};

  function claimPosition({bubbleX, bubbleY}) {
    const preferredY = clamp(bubbleY, limits.minY, limits.maxY);
    const edges = bubbleX > 0 ? [rightEdge, leftEdge] : [leftEdge, rightEdge];
    for (const edge of edges) {
      const freeY = findFreeY(preferredY, edge.occupiedYs, limits);
      if (freeY !== undefined) {
        edge.occupiedYs.push(freeY);
        return {bubbleX: edge.bubbleX, bubbleY: freeY};
      }
    }
    return {bubbleX: edges[0].bubbleX, bubbleY: preferredY};
  }

  return new Map(bubbles.map(bubble => [bubble.id, claimPosition(bubble)]));
}
