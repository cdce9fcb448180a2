:root {
  --background: #0a0d12;
  --surface: #151a22;
  --raised: #212936;
  --border: #252d3a;
  --text: #f4f7fa;
  --muted: #9aa7b8;
  --accent: #1f6feb;
  --accent-text: #5b9dff;
  color-scheme: dark;
  accent-color: var(--accent-text);
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 13px/1.4 Inter-Regular;
  font-variant-numeric: tabular-nums;
}
#root {
  display: grid;
  grid-template-columns: minmax(0, 1fr) clamp(380px, 52vw, 760px);
  height: 100vh;
}
#root:has(.phone-frame + .phone-frame) {
  grid-template-columns: minmax(0, 1fr) clamp(380px, 100vw - 920px, 760px);
}

.stage {
  position: relative;
  padding: 16px;
  overflow: hidden;
  background: radial-gradient(circle at 50% 40%, #2b3545, #141922 75%);
}
.phones {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  align-items: center;
}
.phone-frame {
  --radius: 56px;
  flex: none;
  border-radius: var(--radius);
  background: #030406;
  box-shadow:
    0 0 0 1.5px #4b5566,
    0 24px 60px #0009;
  &[data-size='small'] {
    --radius: 18px;
  }
  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: calc(var(--radius) - 11px);
  }
}

.panel {
  padding: 18px 20px 8px;
  overflow-y: auto;
  border-left: 1px solid var(--border);
  scrollbar-color: var(--raised) transparent;
  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 10px;
    margin-bottom: 14px;
  }
  > header > :first-child {
    flex: 1 1 440px;
  }
  > header .action {
    flex: none;
  }
  .action:disabled {
    opacity: 0.5;
    pointer-events: none;
  }
  h1 {
    margin: 0;
    font: 20px Inter-Bold;
  }
  p {
    margin: 2px 0 0;
    color: var(--muted);
  }
}
.sections {
  columns: 330px;
  column-gap: 12px;
  section {
    display: grid;
    gap: 6px;
    margin-bottom: 12px;
    padding: 12px 14px;
    border-radius: 16px;
    background: var(--surface);
    break-inside: avoid;
  }
  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    margin: 0 0 2px;
    font: 14px/20px Inter-SemiBold;
    svg {
      color: var(--accent-text);
    }
    output {
      margin-left: auto;
      color: var(--muted);
      font: 12px Inter-Regular;
    }
  }
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 28px;
  > span {
    flex: none;
    min-width: 62px;
    margin-right: auto;
    color: var(--muted);
  }
  > output {
    width: 62px;
    text-align: right;
    white-space: nowrap;
  }
  > input[type='range'] {
    flex: 1;
    min-width: 0;
  }
}
button,
select {
  border: 0;
  background: var(--raised);
  color: inherit;
  font: 12px Inter-Medium;
  white-space: nowrap;
  cursor: pointer;
}
select {
  height: 28px;
  padding: 0 8px;
  border-radius: 8px;
}
.segments {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: var(--raised);
  button {
    flex: auto;
    height: 24px;
    padding: 0 9px;
    border-radius: 7px;
    color: var(--muted);
  }
  button:hover {
    color: var(--text);
  }
  button[aria-checked='true'] {
    background: var(--accent);
    color: #fff;
  }
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 2px;
}
.action {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 30px;
  padding: 0 10px;
  border-radius: 9px;
  &:hover {
    background: #2d3849;
  }
  &:active {
    background: var(--accent);
  }
}
input[role='switch'] {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  cursor: pointer;
  background: radial-gradient(circle, #fff 7.5px, #fff0 8.2px) 0 / 20px 20px no-repeat #3a4556;
  transition: background 0.15s;
  &:checked {
    background-color: var(--accent);
    background-position: 16px;
  }
}
.mail {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--raised);
  overflow-wrap: anywhere;
  code {
    flex: none;
    font: 24px BarlowSemiCondensed-SemiBold;
    letter-spacing: 0.06em;
    user-select: all;
  }
}

@media (max-width: 760px) {
  #root#root {
    grid-template: 92vh auto / minmax(0, 1fr);
    height: auto;
  }
}
