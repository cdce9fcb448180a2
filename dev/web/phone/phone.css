/* Safe areas follow the window: a phone with a sensor housing, or a small one with a plain bar. */
:root {
  --inset-top: 47px;
  --inset-side: 0px;
  --inset-bottom: 34px;
}
@media (orientation: portrait) and (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}
@media (orientation: landscape) {
  :root {
    --inset-top: 0px;
    --inset-side: 47px;
    --inset-bottom: 21px;
  }
}
@media (orientation: landscape) and (max-width: 700px) {
  :root {
    --inset-side: 0px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context measures the padding of this element, which env() leaves at 0. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}
body {
  background: #000;
  -webkit-font-smoothing: antialiased;
}
#app {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}

/* A phone draws no focus ring, and a drag selects no text. */
:focus-visible {
  outline: none;
}
body {
  user-select: none;
}

.fill.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
}
canvas.fill,
video.fill {
  background: #000;
}

.date-time-picker {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#7878801f, #78788040);
  color: CanvasText;
  font: 17px Inter-Medium;
}
