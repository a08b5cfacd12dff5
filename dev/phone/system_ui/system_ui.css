.day {
  --background: #f6f6f4;
  --surface: #fff;
  --panel: #dde0e6;
  --text: #1f2937;
  --text-muted: #5b6472;
  --accent: #2f6459;
}

.night {
  --background: #15191f;
  --surface: #333c49;
  --panel: #20262f;
  --text: #e5e7eb;
  --text-muted: #a3acba;
  --accent: #9ad3c3;
}

.system {
  color: var(--text);
  font: 15px/1.4 var(--sans-serif-font);

  * {
    box-sizing: border-box;
  }

  :where(button) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  .text-button {
    padding: 12px 10px;
    color: var(--accent);
    font-size: 14px;
    font-weight: 500;
  }
}

/* Layers, back to front. The Activity is 1 and the overlay windows are 3. */
.app,
.sheet-layer,
.menu-layer,
.shade,
.bar-content {
  position: fixed;
  inset: 0;
}

.sheet-layer {
  z-index: 2;
  display: flex;
  align-items: end;
  justify-content: center;
  background: #0006;
}

.sheet {
  display: grid;
  gap: 12px;
  width: min(100%, 480px);
  padding: 20px 20px var(--gesture-bar-height);
  border-radius: 24px 24px 0 0;
  background: var(--background);

  h2 {
    margin: 0;
    font-size: 20px;
    font-weight: 400;
  }

  pre {
    max-height: 40vh;
    margin: 0;
    padding: 16px;
    overflow: auto;
    border-radius: 16px;
    background: var(--surface);
    font: inherit;
    white-space: pre-wrap;
  }

  button {
    justify-self: end;
  }
}

.keyboard {
  position: fixed;
  z-index: 4;
  inset: auto 0 0;
  display: grid;
  grid-auto-rows: 1fr;
  gap: 8px;
  height: var(--keyboard-height);
  padding: 12px 4px calc(var(--gesture-bar-height) + 4px);
  background: var(--panel);

  div {
    display: flex;
    justify-content: center;
    gap: 4px;
  }

  kbd {
    display: grid;
    place-items: center;
    width: calc(10% - 4px);
    border-radius: 6px;
    background: var(--surface);
    font: 17px var(--sans-serif-font);
    cursor: pointer;

    &::before {
      content: attr(data-label);
    }

    &.wide {
      width: 16%;
    }

    &.space {
      width: 54%;
    }
  }
}

.menu-layer {
  z-index: 5;
}

.menu-area {
  position: absolute;
  inset: var(--status-bar-height) 8px var(--gesture-bar-height);
}

.menu-area [role='menu'] {
  position: fixed;
  width: max-content;
  min-width: 200px;
  max-width: calc(100vw - 16px);
  max-height: calc(
    100vh - var(--status-bar-height) - var(--gesture-bar-height)
  );
  padding: 6px 0;
  overflow-y: auto;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 6px 24px #0005;
  color: var(--text);

  button {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    width: 100%;
    min-height: 40px;
    padding: 0 18px;
    font-size: calc(15px * var(--font-scale));
    text-align: start;

    &:active {
      background: #8883;
    }

    &:disabled {
      opacity: 0.4;
    }
  }
}

.shade {
  z-index: 6;
  display: grid;
  grid-template-columns: min(100%, 440px);
  place-content: start center;
  gap: 16px;
  padding: calc(var(--status-bar-height) + 16px) 12px;
  background: color-mix(in srgb, var(--panel) 88%, transparent);
  backdrop-filter: blur(16px);

  p {
    color: var(--text-muted);
    text-align: center;
  }

  .tile {
    display: flex;
    align-items: center;
    gap: 10px;
    width: 50%;
    padding: 20px;
    border-radius: 24px;
    background: var(--surface);
    font-weight: 500;
  }
}

.notification {
  padding: 16px 12px 4px;
  border-radius: 24px;
  background: var(--surface);

  .summary {
    display: grid;
    grid-template-columns: 36px 1fr;
    column-gap: 12px;
    width: 100%;
    padding: 0 8px 4px;
    font-weight: 500;
    text-align: start;
  }

  img {
    grid-row: span 2;
  }

  small {
    color: var(--text-muted);
    font-weight: 400;
  }
}

.bar-content {
  z-index: 7;
  display: grid;
  grid-template: var(--status-bar-height) / 1fr auto auto;
  align-items: center;
  gap: 4px;
  padding: 0 20px;
  font-size: 13px;
  font-weight: 500;
  pointer-events: none;

  &::after {
    content: '';
    position: absolute;
    bottom: 9px;
    left: calc(50% - 48px);
    width: 96px;
    height: 4px;
    border-radius: 2px;
    background: currentcolor;
  }

  &.inverted {
    /* White would vanish on the mid gray of a scrim. */
    color: #c8c8c8;
    mix-blend-mode: difference;
  }

  &.desaturated {
    color: #888;
    mix-blend-mode: saturation;
  }
}

.status-bar,
.gesture-bar {
  position: fixed;
  z-index: 7;
}

.status-bar {
  top: 0;
  width: 100%;
  height: var(--status-bar-height);
}

.gesture-bar {
  bottom: 0;
  left: calc(50% - 60px);
  width: 120px;
  height: var(--gesture-bar-height);
}
