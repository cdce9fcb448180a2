import {useNavigation} from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../ui/IconButton';

export function EventsButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Zap}
      accessibilityLabel={t('events.title')}
      onPress={() => navigation.navigate('Events')}
    />
  );
}
