.app {
  padding: calc(var(--status-bar-height) + 8px) max(16px, 50% - 300px)
    var(--gesture-bar-height);
  overflow-y: auto;
  background: var(--background);
}

.home-screen {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  background:
    radial-gradient(circle at 90% 78%, #e0a45866, transparent 45%),
    linear-gradient(165deg, #16262e, #2c5552 60%, #182a30);
  color: #fff;

  time {
    margin-top: 8vh;
    font-size: 72px;
    font-weight: 300;
  }

  nav {
    display: flex;
    gap: 32px;
    margin-bottom: 32px;
    font-size: 13px;
  }

  .launcher-icon {
    display: grid;
    place-items: center;
    width: 56px;
    height: 56px;
    margin-bottom: 6px;
    border-radius: 50%;
    background: #6b9c8e;
    box-shadow: 0 2px 8px #0005;
  }
}

.recipe-app {
  .video {
    display: grid;
    place-items: center;
    height: 190px;
    border-radius: 14px;
    background:
      radial-gradient(circle, #0004 27px, transparent 28px),
      linear-gradient(135deg, #80aa9a, #416d63);
    color: #fff;
  }

  h1 {
    margin: 12px 0 8px;
    font: 600 22px/1.3 var(--serif-font);
  }

  p {
    margin: 0 0 12px;
    color: var(--text-muted);
    line-height: 25px;
  }

  aside {
    display: flex;
    justify-content: space-between;
    margin-bottom: 12px;
    padding: 12px 6px 12px 16px;
    border-radius: 14px;
    background: var(--surface);
    color: var(--text-muted);
    font-size: 13px;
  }

  code {
    display: block;
    color: var(--text);
    font: 600 17px/1.4 var(--monospace-font);
  }
}

.settings-app {
  h1 {
    margin: 48px 0 24px;
    font-size: 28px;
    font-weight: 400;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: 8px;
    padding: 18px;
    border-radius: 18px;
    background: var(--surface);
  }

  input {
    width: 20px;
    height: 20px;
    accent-color: var(--accent);
  }
}
