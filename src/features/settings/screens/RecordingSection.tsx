import {HOUR_S} from '@dashcam/core/units';
import {VEHICLE_TYPES} from '@dashcam/core/vehicleType';
import Mic from 'lucide-react-native/icons/mic';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {ListCard} from '../../../ui/Card';
import {SwitchRow} from '../../../ui/ListRow';
import {PickerRow} from '../../../ui/PickerRow';
import {Section} from '../../../ui/Section';
import {VEHICLE_ICONS} from '../../../ui/vehicleIcons';
import {getVideoBytes} from '../../storage/storageBudget';
import {VIDEO_QUALITIES} from '../settings';
import {useSaveSettings} from './useSaveSettings';

export const RecordingSection = observer(function RecordingSection(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {settings, permissions, recorder} = useServices();
  const saveSettings = useSaveSettings();
  const {vehicleType, videoQuality, isMicrophoneEnabled, isDualCameraEnabled} = settings.values;
  const isMicrophoneDenied = isMicrophoneEnabled && !permissions.isGranted('microphone');

  function setMicrophoneEnabled(isEnabled: boolean): void {
    saveSettings({isMicrophoneEnabled: isEnabled});
    if (isEnabled) {
      void permissions.requestPermission('microphone');
    }
  }

  return (
    <Section
      title={t('settings.recording.title')}
      footnote={recorder.isTripActive ? t('settings.recording.appliesToNextTrip') : undefined}
    >
      <ListCard>
        <PickerRow
          icon={VEHICLE_ICONS[vehicleType]}
          title={t('settings.recording.vehicle')}
          options={VEHICLE_TYPES.map(value => ({
            value,
            label: t(`common.vehicles.${value}`),
            icon: VEHICLE_ICONS[value],
          }))}
          value={vehicleType}
          onChange={value => saveSettings({vehicleType: value})}
        />
        <PickerRow
          icon={Video}
          title={t('settings.recording.videoQuality')}
          options={VIDEO_QUALITIES.map(value => ({
            value,
            label: value,
            description: t(`settings.recording.${value}`, {
              size: formatters.formatBytes(getVideoBytes(value, HOUR_S)).text,
            }),
          }))}
          value={videoQuality}
          onChange={value => saveSettings({videoQuality: value})}
        />
        <SwitchRow
          icon={Mic}
          title={t('settings.recording.microphone')}
          subtitle={isMicrophoneDenied ? t('settings.recording.microphoneDenied') : undefined}
          isOn={isMicrophoneEnabled}
          onChange={setMicrophoneEnabled}
        />
        {recorder.isDualCameraOffered && (
          <SwitchRow
            icon={SwitchCamera}
            title={t('settings.recording.dualCamera')}
            isOn={isDualCameraEnabled}
            onChange={isOn => saveSettings({isDualCameraEnabled: isOn})}
          />
        )}
      </ListCard>
    </Section>
  );
});
