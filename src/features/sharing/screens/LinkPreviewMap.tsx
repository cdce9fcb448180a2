import {type ReactElement, useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {useQuery} from '../../../app/useQuery';
import {useFormatters} from '../../../i18n/useFormatters';
import {Chip} from '../../../ui/Chip';
import {RouteMap} from '../../../ui/map/RouteMap';
import {Skeleton} from '../../../ui/Skeleton';
import {Row} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {SPACING} from '../../../ui/theme/tokens';
import type {LinkDraft} from '../LinkDraft';
import {loadLinkPreview} from '../previewQueries';
import {GuestTripsBanner} from './GuestTripsBanner';

const MAP_HEIGHT = 216;

/** The route and totals that the link will show. */
export function LinkPreviewMap({draft}: {draft: LinkDraft}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {database, account} = useServices();
  const runningLoad = useRef<AbortController | null>(null);
  const query = useQuery(
    useCallback(() => {
      runningLoad.current?.abort();
      runningLoad.current = new AbortController();
      return loadLinkPreview(database, {
        accountId: account.accountId,
        scope: draft.scope,
        signal: runningLoad.current.signal,
      });
    }, [database, account, draft]),
  );
  useEffect(() => () => runningLoad.current?.abort(), []);

  if (query.status === 'loading') {
    return <Skeleton height={MAP_HEIGHT} borderRadius={0} />;
  }
  const preview = query.status === 'loaded' ? query.value : null;
  return (
    <View>
      <RouteMap
        camera="fit"
        routes={preview?.routes}
        vehicleType={preview?.vehicleType}
        padding={{top: SPACING.xl}}
        style={styles.map}
      >
        {preview?.routes.length ? (
          <Row style={styles.totals}>
            <Chip
              tone="overlay"
              label={[
                formatters.formatDistance(preview.distanceM, preview.vehicleType).text,
                formatters.formatDuration(preview.movingTimeS).text,
              ].join(' · ')}
            />
          </Row>
        ) : (
          <Text variant="subhead" color="textSecondary" align="center" style={styles.message}>
            {t(preview ? 'sharing.preview.empty' : 'sharing.preview.failed')}
          </Text>
        )}
      </RouteMap>
      {preview !== null && preview.guestTripCount > 0 && (
        <View style={styles.note}>
          <GuestTripsBanner tripCount={preview.guestTripCount} onAnswer={query.retry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {height: MAP_HEIGHT, justifyContent: 'center'},
  totals: {position: 'absolute', top: SPACING.sm, left: SPACING.sm},
  message: {paddingHorizontal: SPACING.xl},
  note: {padding: SPACING.md},
});
