import {Route} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {VEHICLE_PROFILES} from '../../../simulator/vehicleProfiles';
import {usePolledValue} from '../../usePolledValue';
import {bindCondition, ChoiceRow, PanelSection, SelectRow, SliderRow, SwitchRow} from '../controls';
import type {SectionProps} from '../PhoneHandle';

export const DriveSection = observer(function DriveSection({phone}: SectionProps): ReactElement {
  const status = usePolledValue(() => {
    const drive = phone.instance?.drive;
    return (
      drive &&
      `${Math.round(drive.speedMps * 3.6)} km/h · ${(drive.distanceM / 1000).toFixed(1)} km`
    );
  }, 250);
  const vehicleType =
    usePolledValue(() => phone.instance?.getDriveControls().vehicleType, 250) ?? 'car';
  const speed = bindCondition(phone, 'speedKmh');
  return (
    <PanelSection icon={Route} title="Drive" status={status}>
      <SelectRow
        label="Route"
        options={[
          ['auto', 'Match the app’s vehicle'],
          ['car', 'Car: city streets'],
          ['motorcycle', 'Motorcycle: city streets'],
          ['truck', 'Truck: expressway'],
          ['bicycle', 'Bicycle: side streets'],
          ['boat', 'Boat: lake'],
          ['flight', 'Free flight: thermals'],
        ]}
        value={phone.conditions.values.route}
        onChange={route => phone.conditions.updateConditions({route, speedKmh: null})}
      />
      <ChoiceRow
        label="Move"
        options={[
          ['during_trip', 'During a trip'],
          ['always', 'Always'],
          ['parked', 'Park'],
        ]}
        {...bindCondition(phone, 'motion')}
      />
      <SliderRow
        label="Speed"
        min={0}
        max={160}
        unit="km/h"
        value={speed.value ?? VEHICLE_PROFILES[vehicleType].cruiseSpeedKmh}
        onChange={speed.onChange}
      />
      <SwitchRow label="Traffic and corners" {...bindCondition(phone, 'hasTraffic')} />
      <SwitchRow label="GPS signal" {...bindCondition(phone, 'hasGpsSignal')} />
    </PanelSection>
  );
});
