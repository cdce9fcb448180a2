import type {LucideIcon} from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Thermometer from 'lucide-react-native/icons/thermometer';
import VideoOff from 'lucide-react-native/icons/video-off';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {EventNotice} from '../../events/screens/EventNotice';
import {FaultWarningBanner} from '../../obd/screens/FaultWarningBanner';
import type {ActiveTrip, TripWarning} from '../ActiveTrip';

const WARNING_ICONS: Record<TripWarning, LucideIcon> = {
  camera_paused: VideoOff,
  camera_denied: VideoOff,
  camera_failed: VideoOff,
  cabin_failed: VideoOff,
  device_full: HardDrive,
  all_protected: HardDrive,
  route_unsaved: HardDrive,
  battery_low: BatteryLow,
  overheated: Thermometer,
  heat_reduced: Thermometer,
  audio_interrupted: MicOff,
  location_off: MapPinOff,
};

interface DashboardBannersProps {
  activeTrip: ActiveTrip;
  maxBannerCount: number;
}

/**
 * Everything that the driver must see without a touch. Banners that disappear by themselves come
 * first, so that a lasting warning cannot hide them. The parent spaces the banners.
 */
export const DashboardBanners = observer(function DashboardBanners({
  activeTrip,
  maxBannerCount,
}: DashboardBannersProps): ReactElement {
  const {t} = useTranslation();
  const {eventRecorder, obd, permissions} = useServices();
  const allowCamera = {
    label: t('permissions.allow'),
    onPress: () => void permissions.resolvePermission('camera'),
  };
  const banners = [
    eventRecorder.notice && <EventNotice key="event" />,
    obd.faultWarning.code !== null && <FaultWarningBanner key="fault" />,
    ...activeTrip.warnings.map(warning => (
      <Banner
        key={warning}
        tone="alert"
        icon={WARNING_ICONS[warning]}
        title={t(`recording.warnings.${warning}`)}
        action={warning === 'camera_denied' ? allowCamera : undefined}
      />
    )),
  ];
  return <>{banners.filter(Boolean).slice(0, maxBannerCount)}</>;
});
