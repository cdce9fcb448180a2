import {
  BatteryCharging,
  BatteryFull,
  BatteryLow,
  Plane,
  Signal,
  SignalLow,
  Wifi,
} from 'lucide-react';
import {DateTime} from 'luxon';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import type {Clock} from '../../../../src/platform/clock';
import type {ConditionsStore} from '../../phoneConditions';
import {usePolledValue} from '../../usePolledValue';

const NETWORK_ICONS = {wifi: Wifi, cellular: Signal, flaky: SignalLow, offline: Plane};
const POLL_INTERVAL_MS = 50;

/** The status bar and the home indicator. */
export const SystemBars = observer(function SystemBars({
  conditions,
  clock,
}: {
  conditions: ConditionsStore;
  clock: Clock;
}): ReactElement {
  const {network, batteryPercent, isPluggedIn} = conditions.values;
  const time = usePolledValue(
    () => DateTime.fromMillis(clock.getTimestamp()).toFormat('HH:mm'),
    POLL_INTERVAL_MS,
  );
  const color = usePolledValue(getContrastingColor, POLL_INTERVAL_MS) ?? 'transparent';
  const NetworkIcon = NETWORK_ICONS[network];
  const UnpluggedIcon = batteryPercent > 20 ? BatteryFull : BatteryLow;
  const BatteryIcon = isPluggedIn ? BatteryCharging : UnpluggedIcon;
  return (
    <div aria-hidden style={{color}}>
      <div className="status-bar">
        {/* An attribute, so that tests which look for a time in the app do not match this one. */}
        <span className="status-time" data-time={time} />
        <span>
          <NetworkIcon size="1.1em" strokeWidth={2.5} />
          <BatteryIcon size="1.45em" />
        </span>
      </div>
      <div className="home-indicator" />
    </div>
  );
});

/** react-native-web ignores `StatusBar`, so the colour follows the opaque background below it. */
function getContrastingColor(): string {
  const background = document
    .elementsFromPoint(40, 10)
    .map(element => getComputedStyle(element).backgroundColor)
    .find(color => color.startsWith('rgb('));
  const green = Number(background?.split(',')[1]);
  return green > 128 ? '#000' : '#fff';
}
