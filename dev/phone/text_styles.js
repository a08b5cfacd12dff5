const SCALED_PROPERTIES = ['font-size', 'line-height'];
// react-native-web expands the default family to a list that ends in sans-serif.
const ANDROID_FAMILIES = [
  [/sans-serif(-medium)?$/, 'var(--sans-serif-font)'],
  [/^serif$/, 'var(--serif-font)'],
  [/monospace$/, 'var(--monospace-font)'],
];

function adaptStyle(style) {
  for (const property of SCALED_PROPERTIES) {
    const value = style.getPropertyValue(property);
    if (value.endsWith('px')) {
      style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  }
  const match = ANDROID_FAMILIES.find(([name]) => name.test(style.fontFamily));
  if (match) {
    style.fontFamily = match[1];
  }
}

/**
 * Applies the system font scale and Android's font families by rewriting the
 * rules and inline styles that react-native-web creates. `allowFontScaling` and
 * `maxFontSizeMultiplier` do not reach the DOM, so all text scales.
 */
export function installTextStyles() {
  const {sheet} = document.getElementById('react-native-stylesheet');
  let ruleCount = 0;

  function handleMutations(mutations) {
    if (sheet.cssRules.length !== ruleCount) {
      ruleCount = sheet.cssRules.length;
      [...sheet.cssRules]
        .filter(rule => rule instanceof CSSStyleRule)
        .forEach(rule => adaptStyle(rule.style));
    }
    for (const {target, addedNodes} of mutations) {
      const addedElements = [...addedNodes]
        .filter(node => node instanceof HTMLElement)
        .flatMap(node => [node, ...node.querySelectorAll('[style]')]);
      [target, ...addedElements].forEach(({style}) => adaptStyle(style));
    }
  }

  new MutationObserver(handleMutations).observe(document.body, {
    attributeFilter: ['class', 'style'],
    childList: true,
    subtree: true,
  });
}
