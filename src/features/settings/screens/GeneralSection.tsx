import {getDisplayUnits, UNIT_SYSTEMS} from '@dashcam/core/units';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ListCard} from '../../../ui/Card';
import {type PickerOption, PickerRow} from '../../../ui/PickerRow';
import {Section} from '../../../ui/Section';
import type {Settings} from '../settings';
import {useSaveSettings} from './useSaveSettings';

export const GeneralSection = observer(function GeneralSection(): ReactElement {
  const {t} = useTranslation();
  const {unitSystem, language} = useServices().settings.values;
  const saveSettings = useSaveSettings();

  const unitOptions = UNIT_SYSTEMS.map(value => {
    const {speed, distance, altitude} = getDisplayUnits(value);
    const description = [speed, distance, altitude].map(unit => unit.symbol).join(' · ');
    return {value, label: t(`settings.general.${value}`), description};
  });
  // Each language is named in itself, so that its speakers find it whatever is selected.
  const languageOptions: PickerOption<Settings['language']>[] = [
    {
      value: 'system',
      label: t('settings.general.systemLanguage'),
      description: t('settings.general.systemLanguageDescription'),
    },
    {value: 'en', label: 'English'},
    {value: 'pt-BR', label: 'Português'},
  ];

  return (
    <Section title={t('settings.general.title')}>
      <ListCard>
        <PickerRow
          icon={Ruler}
          title={t('settings.general.units')}
          message={t('settings.general.unitsMessage')}
          options={unitOptions}
          value={unitSystem}
          onChange={value => saveSettings({unitSystem: value})}
        />
        <PickerRow
          icon={Languages}
          title={t('settings.general.language')}
          options={languageOptions}
          value={language}
          onChange={value => saveSettings({language: value})}
        />
      </ListCard>
    </Section>
  );
});
