import {HOUR_MS} from '@dashcam/core/durations';
import {Clock} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {usePolledValue} from '../../usePolledValue';
import {ActionButton, ActionRow, bindCondition, ChoiceRow, PanelSection} from '../controls';
import type {SectionProps} from '../PhoneHandle';

const JUMPS = {
  '+1 hour': HOUR_MS,
  '+1 day': 24 * HOUR_MS,
  '+6 days': 6 * 24 * HOUR_MS,
  '+31 days': 31 * 24 * HOUR_MS,
};
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {dateStyle: 'medium', timeStyle: 'medium'});

export const TimeSection = observer(function TimeSection({phone}: SectionProps): ReactElement {
  const status = usePolledValue(
    () => DATE_FORMAT.format(phone.instance?.platform.clock.getTimestamp()),
    250,
  );
  return (
    <PanelSection icon={Clock} title="Time" status={status}>
      <ChoiceRow
        label="Rate"
        options={[
          [0, 'Pause'],
          [1, '1×'],
          [5, '5×'],
          [20, '20×'],
          [60, '60×'],
        ]}
        {...bindCondition(phone, 'timeScale')}
      />
      <ActionRow>
        {Object.entries(JUMPS).map(([label, durationMs]) => (
          <ActionButton
            key={label}
            label={label}
            onClick={() => phone.instance?.clockDriver.jumpTime(durationMs)}
          />
        ))}
      </ActionRow>
    </PanelSection>
  );
});
