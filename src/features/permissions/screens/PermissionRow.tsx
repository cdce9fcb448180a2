import type {LucideIcon} from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import RouteIcon from 'lucide-react-native/icons/route';
import Video from 'lucide-react-native/icons/video';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import type {PermissionName} from '../../../platform/permissions';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/Icon';
import {ListRow} from '../../../ui/ListRow';

const PERMISSION_ICONS: Record<PermissionName, LucideIcon> = {
  location: MapPin,
  backgroundLocation: RouteIcon,
  camera: Video,
  microphone: Mic,
  notifications: Bell,
  bluetooth: Bluetooth,
};

interface PermissionRowProps {
  permission: PermissionName;
  hasAllowButton?: boolean;
}

/** A permission with the reason for it, and whether it is granted. */
export const PermissionRow = observer(function PermissionRow({
  permission,
  hasAllowButton,
}: PermissionRowProps): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const name = t(`permissions.${permission}.name`);
  const isGranted = permissions.isGranted(permission);
  const grantedMark = (
    <View accessible role="img" aria-label={t('permissions.allowed')}>
      <Icon icon={CircleCheck} color="successText" />
    </View>
  );
  const allowButton = hasAllowButton && (
    <Button
      size="small"
      variant="text"
      label={t('permissions.allow')}
      accessibilityLabel={t('permissions.allowNamed', {name})}
      onPress={() => void permissions.resolvePermission(permission)}
    />
  );
  return (
    <ListRow
      icon={PERMISSION_ICONS[permission]}
      iconTone="accent"
      title={name}
      subtitle={t(`permissions.${permission}.reason`)}
      trailing={isGranted ? grantedMark : allowButton}
    />
  );
});
