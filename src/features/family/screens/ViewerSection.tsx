import {useNavigation} from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {SkeletonList} from '../../../ui/Skeleton';
import {UpgradePrompt} from '../../../ui/UpgradePrompt';
import {InviteSheet} from './InviteSheet';
import {OpenInviteRow} from './OpenInviteRow';
import {RenameSheet} from './RenameSheet';
import {ViewerRow} from './ViewerRow';

export const ViewerSection = observer(function ViewerSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, family} = useServices();
  const {viewers, hasOpenInvite, hasPlan, isSharing, hasRefreshFailed} = family.viewers;
  const [openSheet, setOpenSheet] = useState<'invite' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasViewers = viewers !== null && viewers.length > 0;
  const displayName = account.profile?.displayName;
  const backupAction = {
    label: t('sharing.backupOff.action'),
    onPress: () => navigation.navigate('Privacy'),
  };

  return (
    <>
      <Section
        title={t('family.viewers.title')}
        footnote={t('family.viewers.footnote')}
        footnoteIcon={ShieldCheck}
      >
        {viewers === null && !hasRefreshFailed && <SkeletonList rowCount={1} />}
        {hasViewers && !isSharing && (
          <Banner
            icon={CirclePause}
            title={t('family.viewers.paused')}
            message={t(hasPlan ? 'family.viewers.needsBackup' : 'family.viewers.needsPlan')}
            action={hasPlan ? backupAction : undefined}
          />
        )}
        {(hasViewers || hasOpenInvite || hasPlan) && (
          <ListCard>
            {viewers?.map(viewer => (
              <ViewerRow key={viewer.grantId} viewer={viewer} />
            ))}
            {hasOpenInvite && <OpenInviteRow />}
            {hasPlan && (
              <ListRow
                icon={UserPlus}
                iconTone="accent"
                title={t('family.invite.title')}
                titleColor="accentText"
                subtitle={viewers?.length === 0 ? t('family.viewers.empty') : undefined}
                onPress={() => setOpenSheet('invite')}
              />
            )}
          </ListCard>
        )}
        {!hasPlan && (
          <UpgradePrompt
            title={t('family.upgrade.title')}
            message={t('family.upgrade.message')}
            onPress={() => navigation.navigate('Plans')}
          />
        )}
      </Section>
      {displayName ? (
        <ListCard>
          <ListRow
            icon={UserPen}
            title={t('family.name.label')}
            value={displayName}
            onPress={() => setOpenSheet('rename')}
          />
        </ListCard>
      ) : null}
      {openSheet === 'invite' && <InviteSheet onClose={closeSheet} />}
      {openSheet === 'rename' && <RenameSheet onClose={closeSheet} />}
    </>
  );
});
