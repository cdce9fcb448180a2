import {hasFeature} from '@dashcam/core/plans/entitlement';
import {EVENT_RETENTION_DAYS, RECORDING_RETENTION_DAYS} from '@dashcam/core/plans/retention';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import Zap from 'lucide-react-native/icons/zap';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';

export const RetentionSection = observer(function RetentionSection(): ReactElement {
  const {t} = useTranslation();
  const isGuest = useServices().account.accountId === null;
  return (
    <>
      <Section
        title={t('privacy.cloud.title')}
        footnote={isGuest ? undefined : t('privacy.cloud.footnote')}
      >
        {isGuest ? (
          <ListCard>
            <ListRow
              icon={CloudOff}
              title={t('privacy.cloud.nothing')}
              subtitle={t('privacy.cloud.nothingSubtitle')}
            />
          </ListCard>
        ) : (
          <CloudRetentionList />
        )}
      </Section>
      <Section title={t('privacy.phone.title')}>
        <ListCard>
          <ListRow
            icon={Video}
            title={t('privacy.phone.loop')}
            subtitle={t('privacy.phone.loopSubtitle')}
          />
          <ListRow
            icon={Route}
            title={t('privacy.phone.kept')}
            subtitle={t('privacy.phone.keptSubtitle')}
          />
        </ListCard>
      </Section>
    </>
  );
});

const CloudRetentionList = observer(function CloudRetentionList(): ReactElement {
  const {t} = useTranslation();
  const {tier} = useServices().account.entitlement;
  const recordingRetention = t('privacy.cloud.days', {count: RECORDING_RETENTION_DAYS[tier]});
  return (
    <ListCard>
      <ListRow
        icon={Zap}
        title={t('privacy.cloud.events')}
        value={t('privacy.cloud.days', {count: EVENT_RETENTION_DAYS})}
      />
      <ListRow icon={Route} title={t('privacy.cloud.routes')} value={recordingRetention} />
      <ListRow
        icon={Images}
        title={t('privacy.cloud.copies')}
        value={
          hasFeature(tier, 'cloudCopies') ? recordingRetention : t('privacy.cloud.notUploaded')
        }
      />
      <ListRow
        icon={UserRound}
        title={t('privacy.cloud.account')}
        subtitle={t('privacy.cloud.accountSubtitle')}
      />
    </ListCard>
  );
});
