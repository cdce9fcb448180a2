import type {LucideIcon} from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Zap from 'lucide-react-native/icons/zap';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {useQuery} from '../../../app/useQuery';
import {useFormatters} from '../../../i18n/useFormatters';
import {Button} from '../../../ui/Button';
import {Card, ListCard} from '../../../ui/Card';
import {ErrorState} from '../../../ui/Explainer';
import {IconTile} from '../../../ui/IconTile';
import {ProgressBar} from '../../../ui/ProgressBar';
import {Screen} from '../../../ui/Screen';
import {Section} from '../../../ui/Section';
import {SkeletonList} from '../../../ui/Skeleton';
import {Row, Stack} from '../../../ui/Stack';
import {Stat} from '../../../ui/Stat';
import {Text} from '../../../ui/Text';
import type {ColorName} from '../../../ui/theme/theme';
import type {Tone} from '../../../ui/theme/tone';
import {getCategoryBytes, STORAGE_CATEGORIES, type StorageCategory} from '../storageCategories';
import type {CategorySummary} from '../StorageCleaner';
import {FreeCategorySheet} from './FreeCategorySheet';
import {StorageCapRow} from './StorageCapRow';

/** Of the two cards that stay above the error state. */
const USAGE_CARDS_HEIGHT = 280;

/** An icon tile's tone is the legend of the bar's colour. */
const APPEARANCES: Record<StorageCategory, {icon: LucideIcon; tone: Tone; color: ColorName}> = {
  loopVideo: {icon: RefreshCw, tone: 'accent', color: 'accentText'},
  protectedVideo: {icon: Lock, tone: 'success', color: 'successText'},
  eventClip: {icon: Zap, tone: 'warning', color: 'warningText'},
  photo: {icon: Images, tone: 'neutral', color: 'textSecondary'},
};

export function StorageScreen(): ReactElement {
  const {t} = useTranslation();
  const {storageCleaner} = useServices();
  const query = useQuery(useCallback(() => storageCleaner.summarizeCategories(), [storageCleaner]));
  const [selectedSummary, setSelectedSummary] = useState<CategorySummary | null>(null);
  return (
    <Screen title={t('storage.title')}>
      <UsageCard />
      <ListCard>
        <StorageCapRow />
      </ListCard>
      {query.status === 'loading' && <SkeletonList rowCount={4} />}
      {query.status === 'failed' && (
        <ErrorState reservedHeight={USAGE_CARDS_HEIGHT} onRetry={query.retry} />
      )}
      {query.status === 'loaded' && (
        <Section footnote={t('storage.footnote')}>
          {query.value.map(summary => (
            <CategoryCard
              key={summary.category}
              summary={summary}
              onFree={() => setSelectedSummary(summary)}
            />
          ))}
        </Section>
      )}
      {selectedSummary && (
        <FreeCategorySheet summary={selectedSummary} onClose={() => setSelectedSummary(null)} />
      )}
    </Screen>
  );
}

const UsageCard = observer(function UsageCard(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {storage} = useServices();
  const {usage, usedBytes, capBytes, remainingBytes, remainingRecordingS, status} = storage;
  const fullBytes = Math.max(capBytes, usedBytes);
  const label = t('storage.used');
  return (
    <Card>
      <Stat size="large" label={label} {...formatters.formatBytes(usedBytes)} />
      <ProgressBar
        accessibilityLabel={label}
        height={12}
        parts={STORAGE_CATEGORIES.map(category => ({
          fraction: getCategoryBytes(usage, category) / fullBytes,
          color: APPEARANCES[category].color,
        }))}
      />
      {status === 'ok' ? (
        <Text variant="caption" color="textSecondary">
          {remainingBytes > 0
            ? t('storage.remaining', {
                duration: formatters.formatDuration(remainingRecordingS).text,
              })
            : t('storage.full')}
        </Text>
      ) : (
        <Text variant="caption" color="warningText">
          {t(`storage.${status}`)}
        </Text>
      )}
    </Card>
  );
});

const CategoryCard = observer(function CategoryCard({
  summary: {category, fileCount},
  onFree,
}: {
  summary: CategorySummary;
  onFree: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {usage} = useServices().storage;
  const {icon, tone} = APPEARANCES[category];
  const title = t(`storage.categories.${category}.title`);
  return (
    <Card>
      <Row gap="md" isWrapping>
        <IconTile icon={icon} tone={tone} />
        <Stack style={styles.categoryText}>
          <Text variant="bodyMedium">{title}</Text>
          <Text variant="figureSmall">
            {formatters.formatBytes(getCategoryBytes(usage, category)).text}
          </Text>
        </Stack>
        <Button
          label={t('storage.free')}
          accessibilityLabel={t('storage.freeLabel', {category: title})}
          variant="secondary"
          size="small"
          isDisabled={fileCount === 0}
          onPress={onFree}
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t(`storage.categories.${category}.description`)}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  // The button wraps below the text when less than this width is left beside it.
  categoryText: {flexGrow: 1, flexBasis: 130},
});
