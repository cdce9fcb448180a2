import SettingsIcon from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {Card, ListCard} from '../../../ui/Card';
import {Chip} from '../../../ui/Chip';
import {Screen} from '../../../ui/Screen';
import {Section} from '../../../ui/Section';
import {Row} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {PermissionRow} from '../../permissions/screens/PermissionRow';
import {getPhoneFamily} from '../phoneFamily';

export function BackgroundLoggingScreen(): ReactElement {
  const {t} = useTranslation();
  const {platform, permissions} = useServices();
  const phoneFamily = getPhoneFamily(platform.device.manufacturer);
  const steps = t(`settings.backgroundLogging.steps.${phoneFamily}`, {returnObjects: true});
  return (
    <Screen
      title={t('settings.backgroundLogging.title')}
      footer={
        <Button
          icon={SettingsIcon}
          label={t('common.openSystemSettings')}
          onPress={() => void permissions.openSystemSettings()}
        />
      }
    >
      <Text color="textSecondary">{t('settings.backgroundLogging.message')}</Text>
      <ListCard>
        <PermissionRow permission="backgroundLocation" hasAllowButton />
      </ListCard>
      <Section
        title={t('settings.backgroundLogging.stepsTitle')}
        footnote={t('settings.backgroundLogging.footnote')}
      >
        <Card>
          {steps.map((step, index) => (
            <Row key={step} gap="md" align="flex-start">
              <Row>
                <Chip tone="accent" label={String(index + 1)} />
              </Row>
              <Text>{step}</Text>
            </Row>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
