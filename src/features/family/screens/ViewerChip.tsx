import Eye from 'lucide-react-native/icons/eye';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Chip} from '../../../ui/Chip';

/** Tells the driver who can see this trip. */
export const ViewerChip = observer(function ViewerChip(): ReactElement | null {
  const {t} = useTranslation();
  const {activeViewers} = useServices().family.viewers;
  if (activeViewers.length === 0) {
    return null;
  }
  const names = activeViewers.map(viewer => viewer.displayName).join(', ');
  return <Chip tone="control" icon={Eye} label={t('family.visibleTo', {names})} />;
});
