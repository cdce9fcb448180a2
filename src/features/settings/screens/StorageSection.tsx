import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../ui/Card';
import {Section} from '../../../ui/Section';
import {StorageViewRow} from '../../storage/screens/StorageViewRow';
import {WifiOnlyRow} from '../../sync/screens/WifiOnlyRow';
import {StorageCapRow} from './StorageCapRow';

export function StorageSection(): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('settings.storage.title')}>
      <ListCard>
        <StorageCapRow />
        <StorageViewRow />
        <WifiOnlyRow />
      </ListCard>
    </Section>
  );
}
