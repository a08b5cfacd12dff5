@import '@fontsource-variable/roboto/wght.css';

body {
  margin: 0;
  background: #e8e6e1;
  color: #1f2937;
  font:
    13px/20px 'Roboto Variable',
    sans-serif;
}

main {
  display: flex;
  align-items: start;
  justify-content: safe center;
  gap: 32px;
  padding: 20px;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
  padding: 6px;
  border-radius: 32px;
  background: #16181d;
  box-shadow: 0 12px 32px #0003;
  overflow: clip;

  /* The bezel lies over the iframe and rounds its corners. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
    border: 6px solid #16181d;
    border-radius: inherit;
    pointer-events: none;
  }
}

iframe {
  display: block;
  border: 0;
  transform-origin: 0 0;
}

aside {
  flex: none;
  width: 376px;
  padding: 16px 20px;
  border-radius: 20px;
  background: #f6f6f4;
}

header,
.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

h1 {
  margin: 0;
  font-size: 20px;
  line-height: 28px;
}

h2,
output {
  margin: 0;
  color: #5b6472;
  font: inherit;
  font-weight: 500;
}

hr {
  margin: 16px 0;
  border: 0;
  border-top: 1px solid #dcdcd6;
}

button,
textarea {
  padding: 5px 10px;
  border: 1px solid #d5d5cf;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;

  &:active {
    background: #fff1de;
  }
}

textarea {
  width: 100%;
  resize: vertical;
}

.actions {
  margin-top: 12px;

  div {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 4px;
  }
}

.setting {
  gap: 12px;
  margin-top: 8px;

  div {
    padding: 2px;
    border-radius: 10px;
    background: #e6e6e1;
  }

  button {
    padding: 4px 8px;
    border: 0;

    &[aria-pressed='false'] {
      background: none;
      color: #4b5563;
    }
  }
}
