import {Cpu} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {DEFAULT_CONDITIONS} from '../../phoneConditions';
import {usePolledValue} from '../../usePolledValue';
import {
  ActionButton,
  ActionRow,
  bindCondition,
  ChoiceRow,
  PanelSection,
  SelectRow,
  SliderRow,
  SwitchRow,
} from '../controls';
import type {SectionProps} from '../PhoneHandle';

const FREE_SPACE_PRESETS = {
  'Free the disk': DEFAULT_CONDITIONS.capacityBytes,
  'Leave 1.2 GB': 1.2e9,
  'Fill the disk': 0,
};

export const HardwareSection = observer(function HardwareSection({
  phone,
}: SectionProps): ReactElement {
  const status = usePolledValue(async () => {
    const freeBytes = await phone.instance?.platform.fileSystem.getFreeBytes();
    return freeBytes === undefined ? null : `${(freeBytes / 1e9).toFixed(2)} GB free`;
  }, 500);
  const setFreeBytes = (freeBytes: number): void => {
    const usedBytes = phone.instance?.platform.fileSystem.getUsedBytes() ?? 0;
    phone.conditions.updateConditions({capacityBytes: usedBytes + freeBytes});
  };
  return (
    <PanelSection icon={Cpu} title="Hardware" status={status}>
      <ChoiceRow
        label="Behaves like"
        options={[
          ['ios', 'iPhone'],
          ['android', 'Android'],
        ]}
        {...bindCondition(phone, 'system')}
      />
      <SelectRow
        label="Camera"
        options={[
          [null, 'Working'],
          ['failed', 'Fails'],
          ['stalled', 'Stalls silently'],
          ['audio_in_use', 'Phone call'],
          ['overheated', 'Overheated'],
          ['unavailable', 'Used by another app'],
        ]}
        {...bindCondition(phone, 'cameraFault')}
      />
      <SwitchRow label="Two cameras at once" {...bindCondition(phone, 'isDualCameraSupported')} />
      <SliderRow
        label="Battery"
        min={1}
        max={100}
        unit="%"
        {...bindCondition(phone, 'batteryPercent')}
      />
      <SwitchRow label="Plugged in" {...bindCondition(phone, 'isPluggedIn')} />
      <ActionRow>
        {Object.entries(FREE_SPACE_PRESETS).map(([label, freeBytes]) => (
          <ActionButton key={label} label={label} onClick={() => setFreeBytes(freeBytes)} />
        ))}
      </ActionRow>
    </PanelSection>
  );
});
