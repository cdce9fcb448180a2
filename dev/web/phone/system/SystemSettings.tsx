import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import {PERMISSION_LABELS, PERMISSION_NAMES} from '../../permissionLabels';
import type {ConditionsStore} from '../../phoneConditions';

interface SystemSettingsProps {
  conditions: ConditionsStore;
  onClose: () => void;
}

export const SystemSettings = observer(function SystemSettings({
  conditions,
  onClose,
}: SystemSettingsProps): ReactElement {
  const {permissions, isLocationEnabled} = conditions.values;
  return (
    <div className="system-screen system-settings">
      <button onClick={onClose}>‹ Back to Dashcam GPS</button>
      <h1>System settings</h1>
      <label>
        Location services
        <input
          type="checkbox"
          checked={isLocationEnabled}
          onChange={({target}) => conditions.updateConditions({isLocationEnabled: target.checked})}
        />
      </label>
      {PERMISSION_NAMES.map(name => (
        <label key={name}>
          {PERMISSION_LABELS[name]}
          <input
            type="checkbox"
            checked={permissions[name] === 'granted'}
            onChange={({target}) =>
              conditions.updateConditions({
                permissions: {...permissions, [name]: target.checked ? 'granted' : 'blocked'},
              })
            }
          />
        </label>
      ))}
    </div>
  );
});
