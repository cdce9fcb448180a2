import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../ui/IconButton';
import {Screen} from '../../../ui/Screen';

/** Keeps the saved history reachable while there is no vehicle to read. */
export function DisconnectedLayout({
  footer,
  children,
}: PropsWithChildren<{footer?: ReactNode}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('obd.title')}
      actions={
        <IconButton
          icon={History}
          accessibilityLabel={t('obd.history.title')}
          onPress={() => navigation.navigate('FaultHistory')}
        />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
