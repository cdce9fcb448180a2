@import '../styles/base.css';
@import '@fontsource/barlow-semi-condensed/latin-600.css';
@import './panel.css';
@import './map.css';

/* Phones: the map above, and the panel as a sheet over its bottom edge. */
.share-page {
  --overlap: 28px;

  display: flex;
  flex-direction: column-reverse;
  min-height: 100dvh;
}

.panel {
  position: relative;
  z-index: 1;
  margin-top: calc(-1 * var(--overlap));
  padding: 18px 20px 20px;
  border-top: 1px solid var(--border);
  border-radius: 28px 28px 0 0;
  background: var(--surface);
  box-shadow: 0 0 28px var(--shadow);
}

/* The padding is the area that the panel and the buttons cover: the route is fitted inside it. */
.map {
  flex: 1 0 44dvh;
  padding: 0 40px var(--overlap) 0;
}

@media (min-width: 720px) {
  .share-page {
    --overlap: 0px;
    --panel-width: min(25rem, 46vw);
  }

  .panel {
    position: absolute;
    top: 20px;
    left: 20px;
    width: var(--panel-width);
    max-height: calc(100dvh - 40px);
    overflow-y: auto;
    padding: 22px 24px;
    border: 1px solid var(--border);
    border-radius: 24px;
    box-shadow: 0 8px 28px var(--shadow);
  }

  .map {
    padding-left: calc(var(--panel-width) + 20px);
  }
}
