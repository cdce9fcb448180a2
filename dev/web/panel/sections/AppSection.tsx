import {AppWindow, CalendarPlus, RotateCcw, Trash2} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';

import {DEFAULT_CONDITIONS} from '../../phoneConditions';
import {ActionButton, ActionRow, bindCondition, ChoiceRow, PanelSection} from '../controls';
import type {SectionProps} from '../PhoneHandle';

export const AppSection = observer(function AppSection({phone}: SectionProps): ReactElement {
  const [isLoadingSamples, setIsLoadingSamples] = useState(false);
  const loadSampleData = async (): Promise<void> => {
    if (phone.instance) {
      setIsLoadingSamples(true);
      await phone.instance.loadSampleData().finally(() => setIsLoadingSamples(false));
    }
  };
  const reinstallApp = async (): Promise<void> => {
    if (confirm(`Erase the app’s trips, videos and settings from ${phone.label}?`)) {
      phone.conditions.updateConditions({permissions: DEFAULT_CONDITIONS.permissions});
      await phone.instance?.eraseApp();
    }
  };
  return (
    <PanelSection icon={AppWindow} title="App">
      <ChoiceRow
        label="State"
        options={[
          ['foreground', 'Open'],
          ['background', 'Background'],
          ['killed', 'Killed'],
        ]}
        {...bindCondition(phone, 'appState')}
      />
      <ActionRow>
        <ActionButton
          icon={RotateCcw}
          label="Kill and relaunch"
          onClick={() => phone.instance?.relaunchApp()}
        />
        <ActionButton icon={Trash2} label="Reinstall" onClick={reinstallApp} />
        <ActionButton
          icon={CalendarPlus}
          label={isLoadingSamples ? 'Loading…' : 'Load sample data'}
          isDisabled={isLoadingSamples || phone.conditions.values.appState === 'killed'}
          onClick={loadSampleData}
        />
      </ActionRow>
    </PanelSection>
  );
});
