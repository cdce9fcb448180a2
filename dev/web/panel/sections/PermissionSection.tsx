import {ShieldCheck} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {PERMISSION_LABELS, PERMISSION_NAMES} from '../../permissionLabels';
import type {PhoneConditions} from '../../phoneConditions';
import {ChoiceRow, PanelSection, SwitchRow} from '../controls';
import type {SectionProps} from '../PhoneHandle';

export const PermissionSection = observer(function PermissionSection({
  phone,
}: SectionProps): ReactElement {
  const {conditions} = phone;
  const {permissions, isLocationEnabled, appState} = conditions.values;

  /** On a phone these change in the system settings, so the app learns of them on its return. */
  const changeSystemSettings = (changes: Partial<PhoneConditions>): void => {
    const phoneConditions = phone.instance?.conditions ?? conditions;
    if (appState === 'foreground') {
      phoneConditions.updateConditions({appState: 'background'});
    }
    phoneConditions.updateConditions(changes);
    phoneConditions.updateConditions({appState});
  };

  return (
    <PanelSection icon={ShieldCheck} title="Permissions">
      {PERMISSION_NAMES.map(name => (
        <ChoiceRow
          key={name}
          label={PERMISSION_LABELS[name]}
          options={[
            ['requestable', 'Ask'],
            ['granted', 'Allow'],
            ['blocked', 'Deny'],
          ]}
          value={permissions[name]}
          onChange={status => changeSystemSettings({permissions: {...permissions, [name]: status}})}
        />
      ))}
      <SwitchRow
        label="Location services"
        value={isLocationEnabled}
        onChange={isEnabled => changeSystemSettings({isLocationEnabled: isEnabled})}
      />
    </PanelSection>
  );
});
