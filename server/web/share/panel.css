.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  font-size: 0.9375rem;
}

.panel .brand img {
  margin-left: -0.3em;
}

.panel h1 {
  margin: 6px 0 2px;
  font-size: 1.5rem;
}

.panel h1::first-letter {
  text-transform: uppercase;
}

.panel h2 {
  font-size: inherit;
  font-weight: 600;
  letter-spacing: 0;
}

.live-badge {
  margin-left: auto;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--success-tint);
  color: var(--success-text);
  font-size: 0.8125rem;
}

.totals {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 500;
}

@media (max-width: 374px) {
  .totals > div {
    flex: 1 0 40%;
  }
}

.figure {
  color: var(--text-primary);
  font:
    600 1.75rem/1.1 'Barlow Semi Condensed',
    sans-serif;
  font-variant-numeric: tabular-nums;
}

.profile-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
  margin-bottom: 6px;
}

/* Always two lines where the readout might wrap, so the chart never moves under a finger. */
@media (max-width: 374px) {
  .profile-heading {
    flex-direction: column;
  }
}

.profile-heading span {
  font-size: 0.8125rem;
}

.readout {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.chart {
  border-radius: 8px;
  cursor: crosshair;
  touch-action: pan-y;
  user-select: none;
}

.chart svg {
  display: block;
  overflow: visible;
  pointer-events: none;
}

.chart text {
  fill: var(--text-tertiary);
  font-size: 11px;
  font-weight: 500;
}

.chart stop {
  stop-color: var(--marker);
}

.chart-grid {
  stroke: var(--border);
}

.chart-line {
  fill: none;
  stroke: var(--marker);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.chart-cursor line {
  stroke: var(--text-tertiary);
}

.chart-cursor circle {
  fill: var(--marker);
  stroke: var(--on-fill);
  stroke-width: 2.5;
}

.legend,
.notes p {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.legend-ramp {
  flex: 1;
  height: 5px;
  border-radius: 3px;
  background: linear-gradient(to right, var(--speed-ramp));
}

.notes {
  display: grid;
  gap: 6px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.placeholder {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 28px 16px;
  border-radius: 16px;
  background: var(--background);
  text-align: center;
}

.placeholder .button {
  margin-top: 10px;
}

.warning {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--warning-tint);
  font-size: 0.8125rem;
}

.skeleton {
  height: 17rem;
  border-radius: 16px;
  background: var(--surface-raised);
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.9s infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
