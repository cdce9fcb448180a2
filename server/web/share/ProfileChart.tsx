import type {LinkStatus} from '@dashcam/core/api/linkEndpoints';
import {isSingleDay} from '@dashcam/core/links/linkTimes';
import type {SharedTotals} from '@dashcam/core/links/sharedTrip';
import {
  ProfileChartLayout,
  type ProfileCursor,
  type ProfileMetric,
} from '@dashcam/core/tracks/ProfileChartLayout';
import type {VNode} from 'preact';
import {useMemo, useRef} from 'preact/hooks';

import {usePage} from './pageContext';
import {useElementBox} from './useElementBox';

const HEIGHT = 140;
const PLOT = {left: 38, top: 8, bottom: HEIGHT - 22};
const RIGHT_MARGIN = 8;
/** A label nearer than this to the right edge ends at its tick instead of being centred on it. */
const HALF_LABEL_WIDTH = 24;

/** The share of the chart's width by which each key moves the cursor. */
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowRight: 0.02,
  ArrowUp: 0.02,
  ArrowLeft: -0.02,
  ArrowDown: -0.02,
  PageUp: 0.1,
  PageDown: -0.1,
  End: 1,
  Home: -1,
};

interface ProfileChartProps {
  totals: SharedTotals;
  metric: ProfileMetric;
  status: LinkStatus;
  cursor: ProfileCursor | null;
  onMoveCursor: (timestamp: number) => void;
}

/** Altitude or speed over distance. A pointer or the keyboard moves the cursor. */
export function ProfileChart({
  totals,
  metric,
  status,
  cursor,
  onMoveCursor,
}: ProfileChartProps): VNode {
  const {messages, formatters} = usePage();
  const {routes, vehicleType} = totals;
  const chartRef = useRef<HTMLDivElement>(null);
  const width = useElementBox(chartRef)?.width ?? 0;
  const plotWidth = Math.max(1, width - RIGHT_MARGIN - PLOT.left);
  const layout = useMemo(() => {
    const plot = {...PLOT, right: PLOT.left + plotWidth};
    return new ProfileChartLayout({routes, metric, units: formatters.getUnits(vehicleType), plot});
  }, [routes, metric, formatters, vehicleType, plotWidth]);

  // The cursor snaps to the edges of a signal gap. Keys step from here, so they can cross one.
  const requestedFraction = useRef(0);
  const moveCursor = (fraction: number): void => {
    requestedFraction.current = Math.max(0, Math.min(1, fraction));
    const found = layout.findCursor(PLOT.left + requestedFraction.current * plotWidth);
    if (found) {
      onMoveCursor(found.vertex.timestamp);
    }
  };
  const handlePointer = ({offsetX}: PointerEvent): void =>
    moveCursor((offsetX - PLOT.left) / plotWidth);
  const handleKey = (event: KeyboardEvent): void => {
    const step = KEY_STEPS[event.key];
    if (step !== undefined) {
      event.preventDefault();
      moveCursor(requestedFraction.current + step);
    }
  };

  const position = cursor && layout.getPosition(cursor);
  const readout =
    cursor &&
    [
      metric === 'altitudeM' && formatters.formatAltitude(cursor.vertex.altitudeM).text,
      formatters.formatSpeed(cursor.vertex.speedMps, vehicleType).text,
      formatters.formatTimestamp(
        cursor.vertex.timestamp,
        isSingleDay(status) ? 'time' : 'dateTime',
      ),
    ]
      .filter(Boolean)
      .join(' · ');
  const distanceSymbol = formatters.getUnits(vehicleType).distance.symbol;

  return (
    <section class="profile">
      <div class="profile-heading">
        <h2>{messages[metric]}</h2>
        <span class={readout ? 'readout' : 'secondary'}>{readout ?? messages.profileHint}</span>
      </div>
      <div
        ref={chartRef}
        class="chart"
        role="slider"
        tabIndex={0}
        aria-label={messages[metric]}
        aria-valuenow={Math.round(requestedFraction.current * 100)}
        aria-valuetext={readout ?? undefined}
        onPointerDown={handlePointer}
        onPointerMove={handlePointer}
        onFocus={() => moveCursor(requestedFraction.current)}
        onKeyDown={handleKey}
      >
        <svg width="100%" height={HEIGHT} aria-hidden="true">
          <linearGradient id="profile-fill" x2={0} y2={1}>
            <stop offset={0} stop-opacity={0.38} />
            <stop offset={1} stop-opacity={0.02} />
          </linearGradient>
          {layout.valueTicks.map(({value, position: y}) => (
            <g key={value}>
              <line class="chart-grid" x1={PLOT.left} x2={width} y1={y} y2={y} />
              <text x={PLOT.left - 6} y={y + 4} text-anchor="end">
                {value.toLocaleString(formatters.locale)}
              </text>
            </g>
          ))}
          {layout.distanceTicks.map(({value, position: x}) => (
            <text
              key={value}
              x={x}
              y={HEIGHT - 3}
              text-anchor={x > width - HALF_LABEL_WIDTH ? 'end' : 'middle'}
            >
              {value.toLocaleString(formatters.locale)} {distanceSymbol}
            </text>
          ))}
          <path d={layout.areaPath} fill="url(#profile-fill)" />
          <path class="chart-line" d={layout.linePath} />
          {position && (
            <g class="chart-cursor" transform={`translate(${position.x})`}>
              <line y1={PLOT.top} y2={PLOT.bottom} />
              {position.y !== null && <circle cy={position.y} r={6} />}
            </g>
          )}
        </svg>
      </div>
    </section>
  );
}
