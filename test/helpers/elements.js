import {StyleSheet} from 'react-native';

export function getText(element) {
  return typeof element === 'string'
    ? element
    : element.children.map(getText).join('');
}

export function getLabel({props}) {
  return props.accessibilityLabel ?? props['aria-label'];
}

export function getStyle(element) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

/** Returns `element` or its nearest host ancestor that satisfies `predicate`. */
export function findClosest(element, predicate) {
  let current = element;
  while (current && !(typeof current.type === 'string' && predicate(current))) {
    current = current.parent;
  }
  return current;
}

/** The color that is painted behind `element`. */
export function getBackgroundColor(element) {
  const background = findClosest(
    element,
    host => (getStyle(host).backgroundColor ?? 'transparent') !== 'transparent',
  );
  return getStyle(background).backgroundColor;
}

/** FlashList recycles its cells, so their order in the tree is not the visible one. */
export function sortListItems(elements) {
  const getTop = element =>
    getStyle(findClosest(element, host => 'top' in getStyle(host))).top;
  return [...elements].sort((a, b) => getTop(a) - getTop(b));
}
