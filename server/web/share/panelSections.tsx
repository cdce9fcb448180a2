import type {LinkStatus} from '@dashcam/core/api/linkEndpoints';
import {findZoneLabel, getTimeLeft, isSingleDay} from '@dashcam/core/links/linkTimes';
import type {SharedTotals} from '@dashcam/core/links/sharedTrip';
import type {VNode} from 'preact';

import {Icon, type IconName} from './Icon';
import {usePage} from './pageContext';

interface StatusProps {
  status: LinkStatus;
  /** The period reaches into the future. */
  isLive: boolean;
}

export function PanelHeader({status, isLive}: StatusProps): VNode {
  const {messages, formatters, iconUrl} = usePage();
  const {fromTimestamp, toTimestamp} = status;
  const formatRange = (format: 'time' | 'shortDayMonth' | 'dateTime'): string =>
    [fromTimestamp, toTimestamp].map(end => formatters.formatTimestamp(end, format)).join(' – ');
  const [dates, times] = isSingleDay(status)
    ? [formatters.formatTimestamp(fromTimestamp, 'weekdayDayMonth'), formatRange('time')]
    : [formatRange('shortDayMonth'), formatRange('dateTime')];
  const zoneLabel = findZoneLabel(status, 'local');
  return (
    <header>
      <p class="brand">
        <img src={iconUrl} alt="" />
        {messages.title}
        {isLive && <span class="live-badge">{messages.live}</span>}
      </p>
      <h1>{dates}</h1>
      <p class="secondary">{zoneLabel ? `${times} · ${zoneLabel}` : times}</p>
    </header>
  );
}

export function Totals({totals}: {totals: SharedTotals}): VNode {
  const {messages, formatters} = usePage();
  const {vehicleType} = totals;
  const hasAltitude = totals.routes.some(route => route.some(({altitudeM}) => altitudeM !== null));
  const figures = [
    {label: messages.distance, ...formatters.formatDistance(totals.distanceM, vehicleType)},
    {label: messages.movingTime, ...formatters.formatDuration(totals.movingTimeS)},
    {
      label: messages.climb,
      ...formatters.formatAltitude(hasAltitude ? totals.elevationGainM : null),
    },
    {label: messages.topSpeed, ...formatters.formatSpeed(totals.maxSpeedMps, vehicleType)},
  ];
  return (
    <dl class="totals">
      {figures.map(({label, value, unit}) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>
            <span class="figure">{value}</span> {unit}
          </dd>
        </div>
      ))}
    </dl>
  );
}

export function SpeedLegend(): VNode {
  const {messages} = usePage();
  return (
    <p class="legend">
      {messages.slow}
      <span class="legend-ramp" />
      {messages.fast}
    </p>
  );
}

interface RoutePlaceholderProps {
  isLoaded: boolean;
  isLive: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Takes the place of the totals and the chart while there is no route. */
export function RoutePlaceholder(props: RoutePlaceholderProps): VNode {
  const {messages} = usePage();
  if (props.isLoaded) {
    return (
      <div class="placeholder">
        <h2>{props.isLive ? messages.waitingTitle : messages.emptyTitle}</h2>
        {!props.isLive && <p class="secondary">{messages.emptyMessage}</p>}
      </div>
    );
  }
  if (props.hasFailed) {
    return (
      <div class="placeholder" role="alert">
        <h2>{messages.failureTitle}</h2>
        <p class="secondary">{messages.failureMessage}</p>
        <button class="button" onClick={props.onRetry}>
          {messages.retry}
        </button>
      </div>
    );
  }
  return <div class="skeleton" role="progressbar" aria-label={messages.loading} />;
}

export function LinkNotes({status, isLive}: StatusProps): VNode {
  const {messages, formatters} = usePage();
  const {count, unit} = getTimeLeft(status.expiresAt - status.serverTimestamp);
  const expiryTime = new Intl.RelativeTimeFormat(formatters.locale).format(count, unit);
  const renderNote = (icon: IconName, text: string): VNode => (
    <p>
      <Icon name={icon} />
      {text}
    </p>
  );
  return (
    <footer class="notes">
      {isLive && renderNote('refresh', messages.liveMessage)}
      {status.hidesEnds && renderNote('shield', messages.hiddenEnds)}
      {renderNote('clock', messages.expiry.replace('{time}', expiryTime))}
    </footer>
  );
}
