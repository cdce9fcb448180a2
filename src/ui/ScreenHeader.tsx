import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Chip} from './Chip';
import {IconButton} from './IconButton';
import {Row} from './Stack';
import {Text} from './Text';
import {MIN_TOUCH_TARGET} from './theme/tokens';
import {useIsTouchLocked} from './touchLock';

export interface ScreenHeaderProps {
  title?: ReactNode;
  /** A tab's root screen: a large title and no back button. */
  isTab?: boolean;
  /** Icon buttons or a chip at the trailing edge. */
  actions?: ReactNode;
}

export function ScreenHeader({title, isTab, actions}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const isTouchLocked = useIsTouchLocked();
  return (
    <Row gap="md" style={styles.header}>
      {!isTab && <BackButton />}
      <Text variant={isTab ? 'title' : 'heading'} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Row>
        {isTouchLocked ? <Chip icon={Lock} label={t('common.touchLocked')} isIconOnly /> : actions}
      </Row>
    </Row>
  );
}

export function BackButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      accessibilityLabel={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({header: {minHeight: MIN_TOUCH_TARGET}, title: {flex: 1}});
