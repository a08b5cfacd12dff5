// A text change is {start, end, insertedText}: the range [start, end) of the
// previous text was replaced by insertedText.

const LOW_SURROGATE = /[\uDC00-\uDFFF]/;

function findChangeAtCaret(previousText, text, caretIndex) {
  const lengthDelta = text.length - previousText.length;
  const start = caretIndex - Math.max(lengthDelta, 0);
  const end = caretIndex - lengthDelta;
  const explainsChange =
    start >= 0 &&
    end <= previousText.length &&
    previousText.slice(0, start) === text.slice(0, start) &&
    previousText.slice(end) === text.slice(caretIndex);
  return explainsChange
    ? {start, end, insertedText: text.slice(start, caretIndex)}
    : null;
}

function findChangeByCommonAffixes(previousText, text) {
  let start = 0;
  while (start < text.length && previousText[start] === text[start]) {
    start += 1;
  }
  let end = previousText.length;
  let insertedEnd = text.length;
  while (
    Math.min(end, insertedEnd) > start &&
    previousText[end - 1] === text[insertedEnd - 1]
  ) {
    end -= 1;
    insertedEnd -= 1;
  }
  // Two different emoji can share one half of their surrogate pair.
  if (start > 0 && LOW_SURROGATE.test(text.charAt(start))) {
    start -= 1;
  }
  if (LOW_SURROGATE.test(text.charAt(insertedEnd))) {
    end += 1;
    insertedEnd += 1;
  }
  return {start, end, insertedText: text.slice(start, insertedEnd)};
}

/**
 * Prefers a pure insertion or deletion at `caretIndex`, which tells identical
 * lines apart. Keyboards also correct words behind the caret; the common prefix
 * and suffix locate those changes.
 */
export function findTextChange(previousText, text, caretIndex) {
  return (
    findChangeAtCaret(previousText, text, caretIndex) ??
    findChangeByCommonAffixes(previousText, text)
  );
}
