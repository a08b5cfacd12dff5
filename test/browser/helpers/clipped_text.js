/**
 * Runs in the phone. Returns each text in Perch's surfaces that is ellipsized,
 * clipped by a container or broken within a word.
 */
function findClippedTexts(body) {
  const TOLERANCE = 1;

  function createRange(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function hasBrokenWord(node) {
    // The letter after a soft hyphen is skipped: its range includes the drawn hyphen.
    return [...node.data.matchAll(/(?<!\u00AD)\p{L}+/gu)].some(
      ({0: word, index}) => {
        const range = createRange(node, index, index + word.length);
        return range.getClientRects().length > 1;
      },
    );
  }

  /** Whether `element` or an ancestor hides part of `rect` that scrolling cannot reveal. */
  function isClipped(rect, element, {axis, start, end}) {
    if (element === body) {
      return false;
    }
    const overflow = getComputedStyle(element)[`overflow${axis}`];
    if (overflow === 'auto' || overflow === 'scroll') {
      return false;
    }
    const box = element.getBoundingClientRect();
    const isOutside =
      rect[start] < box[start] - TOLERANCE || rect[end] > box[end] + TOLERANCE;
    return (
      (overflow !== 'visible' && isOutside) ||
      isClipped(rect, element.parentElement, {axis, start, end})
    );
  }

  function isCutOff(node) {
    const rect = createRange(node).getBoundingClientRect();
    return (
      hasBrokenWord(node) ||
      isClipped(rect, node.parentElement, {
        axis: 'X',
        start: 'left',
        end: 'right',
      }) ||
      isClipped(rect, node.parentElement, {
        axis: 'Y',
        start: 'top',
        end: 'bottom',
      })
    );
  }

  return [...body.querySelectorAll('[data-surface-id] *')]
    .filter(element => element.checkVisibility({visibilityProperty: true}))
    .flatMap(element => [...element.childNodes])
    .filter(node => node instanceof Text && /\p{L}/u.test(node.data))
    .filter(isCutOff)
    .map(node => node.data);
}

function listClippedTexts(app) {
  return app.phone.locator('body').evaluate(findClippedTexts);
}

module.exports = {listClippedTexts};
