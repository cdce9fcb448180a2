import {EVENT_SENSITIVITIES, THRESHOLDS_G} from '@dashcam/core/events/ShockDetector';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Section} from '../../../ui/Section';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {useSaveSettings} from './useSaveSettings';

export const SensitivitySection = observer(function SensitivitySection(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {eventSensitivity} = useServices().settings.values;
  const saveSettings = useSaveSettings();
  const title = t('settings.sensitivity.title');
  const thresholdG = formatters.formatNumber(THRESHOLDS_G[eventSensitivity], 1);
  return (
    <Section title={title} footnote={t('settings.sensitivity.footnote', {thresholdG})}>
      <SegmentedControl
        accessibilityLabel={title}
        options={EVENT_SENSITIVITIES.map(value => ({
          value,
          label: t(`settings.sensitivity.${value}`),
        }))}
        value={eventSensitivity}
        onChange={value => saveSettings({eventSensitivity: value})}
      />
    </Section>
  );
});
