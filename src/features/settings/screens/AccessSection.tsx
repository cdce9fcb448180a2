import {useNavigation} from '@react-navigation/native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';

export function AccessSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.access')}>
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          title={t('permissions.title')}
          onPress={() => navigation.navigate('Permissions')}
        />
        <ListRow
          icon={BatteryCharging}
          title={t('settings.backgroundLogging.title')}
          onPress={() => navigation.navigate('BackgroundLogging')}
        />
        <ListRow
          icon={Lock}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </Section>
  );
}
