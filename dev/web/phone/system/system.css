#system {
  --accent: light-dark(#0a66d8, #4da2ff);
  --separator: light-dark(#0002, #fff2);
  position: relative;
  z-index: 100000;
  color: CanvasText;
  font: 15px/1.35 Inter-Regular;

  button,
  a {
    padding: 0;
    border: 0;
    background: none;
    color: var(--accent);
    font: 16px Inter-Medium;
    text-decoration: none;
    cursor: pointer;
  }
  strong {
    display: block;
    font-family: Inter-SemiBold;
  }

  .status-bar {
    position: fixed;
    inset: 0 0 auto;
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: var(--inset-top);
    padding: 0 calc(var(--inset-top) - 14px);
    overflow: hidden;
    font: clamp(12px, var(--inset-top) / 3, 16px) Inter-SemiBold;
    pointer-events: none;
    span {
      display: flex;
      align-items: center;
      gap: 6px;
    }
  }
  .status-time::before {
    content: attr(data-time);
  }
  .home-indicator {
    position: fixed;
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: min(5px, var(--inset-bottom));
    border-radius: 3px;
    background: currentColor;
    pointer-events: none;
  }

  .system-screen {
    position: fixed;
    inset: 0;
    padding: calc(var(--inset-top) + 16px) calc(var(--inset-side) + 20px);
    overflow: auto;
  }
  .launcher {
    background: #1b2450 linear-gradient(160deg, #24467f, #4b3b78 55%, #c9705f);
    color: #fff;
  }
  .notification {
    margin-bottom: 24px;
    padding: 12px 16px;
    border-radius: 20px;
    background: #0006;
  }
  .app-shortcut {
    display: grid;
    justify-items: center;
    gap: 6px;
    color: #fff;
    font-size: 12px;
    span {
      display: grid;
      place-items: center;
      width: 62px;
      height: 62px;
      border-radius: 15px;
      background: #0a0d12;
    }
  }
  .system-settings {
    background: light-dark(#f2f2f7, #000);
    h1 {
      font: 28px Inter-Bold;
    }
    label {
      display: flex;
      justify-content: space-between;
      padding: 14px 0;
      border-top: 1px solid var(--separator);
    }
    input {
      width: 20px;
      height: 20px;
      margin: 0;
    }
  }

  .system-scrim {
    position: fixed;
    inset: 0;
    display: grid;
    place-items: center;
    background: #0007;
  }
  .system-dialog {
    width: 272px;
    border-radius: 16px;
    background: light-dark(#f4f4f6, #2a2a2e);
    text-align: center;
    strong {
      padding: 20px 16px 0;
      font-size: 16px;
    }
    p {
      margin: 6px 16px 18px;
      font-size: 13px;
      overflow-wrap: anywhere;
      user-select: text;
    }
    footer {
      display: flex;
      border-top: 1px solid var(--separator);
    }
    footer > * {
      flex: 1;
      line-height: 46px;
    }
    footer > * + * {
      border-left: 1px solid var(--separator);
    }
  }
}
