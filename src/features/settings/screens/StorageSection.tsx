import {useNavigation} from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {StorageCapRow} from '../../storage/screens/StorageCapRow';
import {WifiOnlyRow} from '../../sync/screens/WifiOnlyRow';

export function StorageSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.storage.title')}>
      <ListCard>
        <StorageCapRow />
        <ListRow
          icon={ChartPie}
          title={t('storage.open')}
          onPress={() => navigation.navigate('Storage')}
        />
        <WifiOnlyRow />
      </ListCard>
    </Section>
  );
}
