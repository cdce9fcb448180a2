import {useNavigation} from '@react-navigation/native';
import Engine from 'lucide-react-native/icons/engine';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../../ui/IconButton';
import {Row} from '../../../ui/Stack';
import {PlanBadge} from '../../account/screens/PlanBadge';
import {EventsButton} from '../../events/screens/EventsButton';

export function HomeHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <Row isFlexible>
        <PlanBadge />
      </Row>
      <EventsButton />
      <IconButton
        icon={Engine}
        accessibilityLabel={t('obd.title')}
        onPress={() => navigation.navigate('Engine')}
      />
      <IconButton
        icon={SettingsIcon}
        accessibilityLabel={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}
