import {Wifi} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {bindCondition, PanelSection, SegmentedChoice, SwitchRow} from '../controls';
import type {SectionProps} from '../PhoneHandle';

export const NetworkSection = observer(function NetworkSection({
  phone,
}: SectionProps): ReactElement {
  return (
    <PanelSection icon={Wifi} title="Network">
      <SegmentedChoice
        label="Connection"
        options={[
          ['wifi', 'Wi-Fi'],
          ['cellular', 'Cellular'],
          ['flaky', 'Flaky'],
          ['offline', 'Offline'],
        ]}
        {...bindCondition(phone, 'network')}
      />
      <SwitchRow label="Map fails to load" {...bindCondition(phone, 'isMapFailing')} />
    </PanelSection>
  );
});
