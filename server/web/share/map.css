.map {
  position: relative;
  overflow: hidden;
  background: radial-gradient(var(--map-grid) 1.1px, transparent 1.4px) 0 0 / 24px 24px
    var(--map-land);
}

.base-map,
.base-map > div,
.route-layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.base-map canvas {
  outline-offset: -4px;
  transition: opacity 0.3s;
}

.map:not([data-tiles='loaded']) canvas {
  opacity: 0;
}

.route-layer {
  pointer-events: none;
}

.route-layer path {
  fill: none;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.map-buttons {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  gap: 8px;
}

.map-buttons button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--control);
  box-shadow: 0 2px 8px var(--shadow);
  color: var(--text-primary);
  font-size: 16px;
  cursor: pointer;
}

.map-buttons button:active {
  opacity: 0.7;
}

.attribution {
  position: absolute;
  right: 12px;
  bottom: calc(var(--overlap) + 6px);
  padding: 0 4px;
  border-radius: 4px;
  background: var(--map-land);
  color: var(--text-tertiary);
  font-size: 0.6875rem;
}
