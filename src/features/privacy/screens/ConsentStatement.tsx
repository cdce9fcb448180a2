import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../../ui/Card';
import {Text} from '../../../ui/Text';
import {LegalLinks} from './LegalLinks';

/** What signing in agrees to. `CONSENT_VERSION` identifies this text. */
export function ConsentStatement(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card style={styles.card}>
      <Text variant="caption">{t('privacy.consent.signInStatement')}</Text>
      <LegalLinks justify="flex-start" />
    </Card>
  );
}

// The links' touch targets provide the space around them.
const styles = StyleSheet.create({card: {gap: 0, paddingBottom: 0}});
