@import '@fontsource-variable/roboto/wght.css';
@import '@fontsource-variable/roboto/wght-italic.css';

:root {
  --sans-serif-font: 'Roboto Variable', sans-serif;
  --serif-font: 'Noto Serif', Georgia, serif;
  --monospace-font: 'Droid Sans Mono', 'Noto Sans Mono', Menlo, monospace;
}

* {
  scrollbar-width: none;
}

html,
body,
#windows {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: clip;
}

#windows {
  z-index: 3;
  pointer-events: none;
}

#activity {
  z-index: 1;
}

[data-surface-id] {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
  overflow: clip;
  pointer-events: auto;
}

[data-surface-id].above-keyboard {
  bottom: var(--keyboard-height);
}

/* A hidden surface keeps its layout. */
[data-surface-id][inert],
#activity:empty {
  visibility: hidden;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: var(--status-bar-height) 0 var(--gesture-bar-height) !important;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
