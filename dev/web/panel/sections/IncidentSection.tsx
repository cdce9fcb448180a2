import {Zap} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';

import {
  createFall,
  createPhoneDrop,
  createPothole,
  createShock,
  createSuddenStop,
} from '../../../simulator/incidents';
import {ActionButton, ActionRow, PanelSection, SliderRow} from '../controls';
import type {SectionProps} from '../PhoneHandle';

export const IncidentSection = observer(function IncidentSection({
  phone,
}: SectionProps): ReactElement {
  const [peakG, setPeakG] = useState(4);
  const incidents = {
    Shock: createShock(peakG),
    Pothole: createPothole(),
    Fall: createFall(),
    'Sudden stop': createSuddenStop(),
    Drop: createPhoneDrop(),
  };
  return (
    <PanelSection icon={Zap} title="Incidents">
      <SliderRow
        label="Shock peak"
        min={1.5}
        max={12}
        step={0.5}
        unit="g"
        value={peakG}
        onChange={setPeakG}
      />
      <ActionRow>
        {Object.entries(incidents).map(([label, incident]) => (
          <ActionButton
            key={label}
            label={label}
            onClick={() => phone.instance?.drive.triggerIncident(incident)}
          />
        ))}
      </ActionRow>
    </PanelSection>
  );
});
