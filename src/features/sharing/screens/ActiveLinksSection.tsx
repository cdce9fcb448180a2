import type {ShareLink} from '@dashcam/core/api/linkEndpoints';
import {getTimeLeft} from '@dashcam/core/links/linkTimes';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Card, ListCard} from '../../../ui/Card';
import {IconButton} from '../../../ui/IconButton';
import {Section} from '../../../ui/Section';
import {SkeletonList} from '../../../ui/Skeleton';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {SPACING} from '../../../ui/theme/tokens';
import type {ShareLinksStore} from '../ShareLinksStore';
import {usePeriodLabels} from './usePeriodLabels';

interface StoreProps {
  store: ShareLinksStore;
}

export const ActiveLinksSection = observer(function ActiveLinksSection({
  store,
}: StoreProps): ReactElement {
  const {t} = useTranslation();
  const {isOnline} = useServices().network;
  const {activeLinks: links, hasLoadFailed} = store;
  const isEmpty = links?.length === 0;
  return (
    <Section title={t('sharing.links.title')}>
      {isOnline && hasLoadFailed && (
        <Banner
          icon={TriangleAlert}
          title={t('sharing.links.loadFailed')}
          action={{label: t('common.retry'), onPress: () => void store.loadLinks()}}
        />
      )}
      {links === null && isOnline && !hasLoadFailed && <SkeletonList rowCount={1} />}
      {(isEmpty || (links === null && !isOnline)) && (
        <Card>
          <Text color="textSecondary">
            {t(isEmpty ? 'sharing.links.empty' : 'sharing.links.offline')}
          </Text>
        </Card>
      )}
      {links !== null && !isEmpty && (
        <ListCard>
          {links.map(link => (
            <LinkRow key={link.id} link={link} store={store} />
          ))}
        </ListCard>
      )}
    </Section>
  );
});

const LinkRow = observer(function LinkRow({
  link,
  store,
}: StoreProps & {link: ShareLink}): ReactElement {
  const {t} = useTranslation();
  const {account, network, notices} = useServices();
  const [isCancelling, setIsCancelling] = useState(false);
  const period = usePeriodLabels().formatPeriod(link);
  const {count, unit} = getTimeLeft(link.expiresAt - account.serverTimestamp);

  async function cancelLink(): Promise<void> {
    setIsCancelling(true);
    try {
      await store.cancelLink(link);
      notices.showNotice({tone: 'success', title: t('sharing.links.cancelled')});
    } catch {
      setIsCancelling(false);
      notices.showNotice({
        tone: 'error',
        title: t('sharing.links.cancelFailed'),
        message: t('sharing.failures.request_failed'),
      });
    }
  }

  return (
    <Row isWrapping justify="flex-end" gap="xs" style={styles.row}>
      <Stack style={styles.text}>
        <Text variant="bodyMedium">{period}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`sharing.links.expiresIn.${unit}`, {count})}
        </Text>
      </Stack>
      <Row gap="xs">
        <IconButton
          icon={Share}
          variant="plain"
          color="accentText"
          accessibilityLabel={t('sharing.links.shareLabel', {period})}
          onPress={() => void store.shareLink(link)}
        />
        <Button
          size="small"
          variant="textDanger"
          label={t('common.cancel')}
          accessibilityLabel={t('sharing.links.cancelLabel', {period})}
          isLoading={isCancelling}
          isDisabled={!network.isOnline}
          onPress={() => void cancelLink()}
        />
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  // The buttons wrap below the text when it would be narrower than its basis.
  text: {flexGrow: 1, flexBasis: 150},
});
