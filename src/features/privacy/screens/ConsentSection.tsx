import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Banner} from '../../../ui/Banner';
import {ListCard} from '../../../ui/Card';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {SwitchRow} from '../../../ui/ListRow';
import {FailureBanner} from '../../account/screens/FailureBanner';
import {useAccountAction} from '../../account/screens/useAccountAction';
import type {PrivacyStore} from '../PrivacyStore';
import {LegalLinks} from './LegalLinks';

export const ConsentSection = observer(function ConsentSection({
  store,
}: {
  store: PrivacyStore;
}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {hasBackupConsent} = useServices().account;
  // The sheet keeps its text while it closes, when the consent has already changed.
  const [change, setChange] = useState<'grant' | 'withdraw'>('withdraw');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const action = useAccountAction(
    () => store.setBackupConsent(change === 'grant'),
    () => setIsSheetVisible(false),
  );
  const state = hasBackupConsent ? 'on' : 'off';
  const changedAt = store.summary?.consentChangedAt ?? null;

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={hasBackupConsent ? CloudUpload : CloudOff}
          iconTone={hasBackupConsent ? 'accent' : 'warning'}
          title={t('account.backup.title')}
          subtitle={
            changedAt === null
              ? t(`privacy.consent.${state}`)
              : t(`privacy.consent.${state}Since`, {
                  date: formatters.formatTimestamp(changedAt, 'date'),
                })
          }
          isOn={hasBackupConsent}
          onChange={isOn => {
            setChange(isOn ? 'grant' : 'withdraw');
            setIsSheetVisible(true);
          }}
        />
      </ListCard>
      <ConfirmationSheet
        isVisible={isSheetVisible}
        title={t(`privacy.consent.${change}.question`)}
        message={t(`privacy.consent.${change}.message`)}
        confirmLabel={t(`privacy.consent.${change}.confirm`)}
        cancelLabel={t(`privacy.consent.${change}.decline`)}
        isDestructive={change === 'withdraw'}
        isLoading={action.isRunning}
        onConfirm={action.runAction}
        onClose={action.closeSheet}
      >
        {change === 'withdraw' ? (
          <Banner
            icon={TriangleAlert}
            title={t('privacy.consent.withdraw.warning')}
            message={t('privacy.consent.withdraw.warningMessage')}
          />
        ) : (
          <LegalLinks />
        )}
        <FailureBanner title={t(`privacy.consent.${change}.failure`)} failure={action.failure} />
      </ConfirmationSheet>
    </>
  );
});
