import {Engine} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {
  ActionButton,
  ActionRow,
  bindCondition,
  ChoiceRow,
  PanelSection,
  SelectRow,
  SwitchRow,
} from '../controls';
import type {SectionProps} from '../PhoneHandle';

/** Longer than the app's command timeout. */
const LATE_REPLY_DELAY_MS = 4000;

export const EngineSection = observer(function EngineSection({phone}: SectionProps): ReactElement {
  const delayNextReply = (): void => {
    if (phone.instance) {
      phone.instance.platform.bluetooth.nextReplyDelayMs = LATE_REPLY_DELAY_MS;
    }
  };
  return (
    <PanelSection icon={Engine} title="OBD-II">
      <ChoiceRow
        label="Bluetooth"
        options={[
          ['on', 'On'],
          ['off', 'Off'],
        ]}
        {...bindCondition(phone, 'bluetoothState')}
      />
      <SwitchRow label="Adapter plugged in" {...bindCondition(phone, 'isAdapterInRange')} />
      <SwitchRow label="Ignition" {...bindCondition(phone, 'isIgnitionOn')} />
      <SwitchRow label="Cheap clone" {...bindCondition(phone, 'isCloneAdapter')} />
      <ChoiceRow
        label="Faults"
        options={[
          ['none', 'None'],
          ['misfire', 'P0301'],
          ['several', 'Several'],
        ]}
        {...bindCondition(phone, 'faultSet')}
      />
      <SelectRow
        label="Protocol"
        options={[
          ['can11', 'CAN, 11 bit'],
          ['can29', 'CAN, 29 bit'],
          ['iso9141', 'ISO 9141-2'],
          ['kwp', 'KWP2000'],
        ]}
        {...bindCondition(phone, 'obdProtocol')}
      />
      <SelectRow
        label="Clearing"
        options={[
          ['accept', 'Accepted'],
          ['pending', 'Response pending'],
          ['refuse', 'Refused'],
          ['write_failure', 'Write fails'],
        ]}
        {...bindCondition(phone, 'clearBehavior')}
      />
      <ActionRow>
        <ActionButton label="Delay the next reply" onClick={delayNextReply} />
      </ActionRow>
    </PanelSection>
  );
});
