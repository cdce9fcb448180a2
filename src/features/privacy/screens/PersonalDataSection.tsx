import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import IdCard from 'lucide-react-native/icons/id-card';
import Mail from 'lucide-react-native/icons/mail';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {formatEmail} from '../../account/formatEmail';
import {DeleteAccountRow} from '../../account/screens/DeleteAccountRow';
import {DeleteAccountSheet} from '../../account/screens/DeleteAccountSheet';
import {RenameSheet} from '../../family/screens/RenameSheet';
import type {PrivacyStore} from '../PrivacyStore';
import {ExportSheet} from './ExportSheet';

export const PersonalDataSection = observer(function PersonalDataSection({
  store,
}: {
  store: PrivacyStore;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, accountManager, dataExporter} = useServices();
  const {canLeaveAccount} = accountManager;
  const [openSheet, setOpenSheet] = useState<'name' | 'export' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Section
      title={t('privacy.personalData')}
      footnote={canLeaveAccount ? undefined : t('account.failures.trip_active')}
    >
      <ListCard>
        <ListRow
          icon={IdCard}
          title={t('privacy.name.title')}
          subtitle={account.profile?.displayName ?? t('privacy.name.none')}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon={Mail}
          title={t('account.emailStep.label')}
          subtitle={formatEmail(account.email ?? '')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon={Download}
          title={t('privacy.export.title')}
          subtitle={t(`privacy.export.statuses.${dataExporter.state.status}`)}
          onPress={() => setOpenSheet('export')}
        />
        <DeleteAccountRow onPress={() => setOpenSheet('deletion')} />
      </ListCard>
      {openSheet === 'name' && <RenameSheet onClose={closeSheet} />}
      <ExportSheet store={store} isVisible={openSheet === 'export'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={openSheet === 'deletion'} onClose={closeSheet} />
    </Section>
  );
});
