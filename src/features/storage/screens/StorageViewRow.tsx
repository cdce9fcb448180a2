import {useNavigation} from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../../ui/ListRow';

export function StorageViewRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ChartPie}
      title={t('storageView.open')}
      onPress={() => navigation.navigate('Storage')}
    />
  );
}
