/* Shared by every page. The colour properties come from src/pages/themeCss.ts. */
@import '@fontsource-variable/inter/wght.css';

*,
::before,
::after {
  box-sizing: border-box;
}

:root {
  color-scheme: light dark;
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text-primary);
  font:
    1rem/1.5 'Inter Variable',
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}

h1,
h2,
h3 {
  line-height: 1.2;
  letter-spacing: -0.015em;
}

a {
  color: var(--accent-text);
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.brand {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

.brand img {
  width: 1.75em;
  height: 1.75em;
}

.secondary {
  color: var(--text-secondary);
}

.button {
  min-height: 48px;
  padding: 12px 24px;
  border: 0;
  border-radius: 16px;
  background: var(--accent-fill);
  color: var(--on-fill);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

/* A short message in the middle of the window. */
.notice {
  display: grid;
  align-content: center;
  justify-items: center;
  gap: 12px;
  max-width: 28rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 32px 24px;
  text-align: center;
  text-wrap: balance;
}

.notice h1 {
  font-size: 1.625rem;
}

.notice > .icon {
  width: 80px;
  height: 80px;
  margin-bottom: 12px;
  padding: 22px;
  border-radius: 24px;
  background: var(--surface-raised);
  color: var(--text-secondary);
}

.notice > :is(.brand, .button) {
  margin-top: 20px;
}
