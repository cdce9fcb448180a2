import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../../../../app/servicesContext';
import {useFormatters} from '../../../../i18n/useFormatters';
import {EmptyState} from '../../../../ui/EmptyState';
import {ErrorState} from '../../../../ui/Explainer';
import {Screen} from '../../../../ui/Screen';
import {Skeleton} from '../../../../ui/Skeleton';
import {Stack} from '../../../../ui/Stack';
import {createStyles} from '../../../../ui/theme/theme';
import {RADII, SPACING} from '../../../../ui/theme/tokens';
import {WidthFractionContext} from '../../../../ui/useWindowConstraints';
import {DayCursor} from '../../day/DayCursor';
import type {DayTrip} from '../../day/dayQueries';
import {formatDate} from '../../formatDate';
import {useHistoryQuery} from '../useHistoryQuery';
import {DayMap} from './DayMap';
import {DayOverview} from './DayOverview';
import {TripOptionsSheet} from './TripOptionsSheet';
import {TripSection} from './TripSection';

const LANDSCAPE_PANEL_FRACTION = 0.52;

export function DayDetailScreen({route}: StaticScreenProps<{date: string}>): ReactElement {
  const {date} = route.params;
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const {history} = useServices();
  const query = useHistoryQuery(useCallback(() => history.loadDay(date), [history, date]));
  const [cursor] = useState(() => new DayCursor(history));
  const [optionsTrip, setOptionsTrip] = useState<DayTrip | null>(null);
  const day = query.value;

  if (query.hasFailed || day?.trips.length === 0) {
    return (
      <Screen title={formatDate(formatters, date, 'weekdayDayMonth')}>
        {query.hasFailed ? (
          <ErrorState onRetry={query.retry} />
        ) : (
          <EmptyState
            title={t('history.day.emptyTitle')}
            message={t('history.day.emptyMessage')}
            action={{label: t('history.calendar.title'), onPress: () => navigation.goBack()}}
          />
        )}
      </Screen>
    );
  }

  const isLandscape = width > height;
  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <DayMap
        day={day}
        cursor={cursor}
        coveredHeight={isLandscape ? insets.bottom : RADII.sheet}
        style={isLandscape ? styles.landscapeMap : styles.portraitMap}
      />
      <View
        style={[
          styles.panel,
          isLandscape ? {paddingTop: insets.top, paddingRight: insets.right} : styles.portraitPanel,
        ]}
      >
        {day === null ? (
          <DaySkeleton />
        ) : (
          <WidthFractionContext value={isLandscape ? LANDSCAPE_PANEL_FRACTION : 1}>
            <FlatList
              data={day.trips}
              keyExtractor={trip => trip.tripId}
              initialNumToRender={2}
              windowSize={5}
              ListHeaderComponent={<DayOverview day={day} cursor={cursor} />}
              renderItem={({item: trip}) => (
                <TripSection
                  trip={trip}
                  cursor={cursor}
                  onOpenOptions={() => setOptionsTrip(trip)}
                />
              )}
              contentContainerStyle={{paddingBottom: insets.bottom + SPACING.xl}}
            />
          </WidthFractionContext>
        )}
      </View>
      {optionsTrip && <TripOptionsSheet trip={optionsTrip} onClose={() => setOptionsTrip(null)} />}
    </View>
  );
}

function DaySkeleton(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible aria-busy aria-label={t('common.loading')} gap="lg" style={styles.skeleton}>
      <Skeleton width="55%" height={40} />
      <Skeleton height={50} />
      <Skeleton height={180} borderRadius={RADII.card} />
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  landscapeScreen: {flexDirection: 'row'},
  portraitMap: {height: '42%'},
  landscapeMap: {width: `${(1 - LANDSCAPE_PANEL_FRACTION) * 100}%`},
  panel: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
  portraitPanel: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  skeleton: {padding: SPACING.lg},
}));
