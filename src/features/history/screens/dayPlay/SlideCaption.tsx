import {getVertexAtTimestamp} from '@dashcam/core/tracks/interpolateRoute';
import {type ReactElement, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';

import {useServices} from '../../../../app/servicesContext';
import {useFormatters} from '../../../../i18n/useFormatters';
import {RouteMap} from '../../../../ui/map/RouteMap';
import {Row, Stack} from '../../../../ui/Stack';
import {Text} from '../../../../ui/Text';
import {createStyles} from '../../../../ui/theme/theme';
import {RADII} from '../../../../ui/theme/tokens';
import {describePlace} from '../../../places/describePlace';
import type {Day} from '../../day/dayQueries';
import type {Slide} from '../../dayPlay/slides';
import {joinFacts} from '../../joinFacts';
import {useIsNarrowScreen} from '../useIsNarrowScreen';

interface SlideCaptionProps {
  day: Day;
  slide: Slide;
  positionText: string;
}

/** When and where a photo was taken, beside the day's route. */
export function SlideCaption({day, slide, positionText}: SlideCaptionProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const {geocoder} = useServices();
  const {width, height} = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const routes = useMemo(() => day.trips.map(trip => trip.route), [day]);
  const {trip, timestamp} = slide;
  const vertex = getVertexAtTimestamp(trip.route, timestamp);
  const mapSize = Math.min(width, height) * 0.32;
  return (
    <Row gap="md" align="flex-end">
      <Stack isFlexible>
        <Text
          variant="figureLarge"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isNarrowScreen && styles.narrowTime}
        >
          {formatters.formatTimestamp(timestamp, 'time', trip.timeZone)}
        </Text>
        {vertex && (
          <Text variant="bodyMedium" maxFontSizeMultiplier={1.2}>
            {joinFacts([
              describePlace(geocoder, vertex),
              formatters.formatSpeed(vertex.speedMps, trip.vehicleType).text,
            ])}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {positionText}
        </Text>
      </Stack>
      {routes.some(route => route.length > 0) && (
        <RouteMap
          camera="fit"
          routes={routes}
          vehicleType={day.vehicleType}
          marker={vertex}
          isCompact
          style={[styles.map, {width: mapSize, height: mapSize}]}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  narrowTime: {fontSize: 44},
  map: {borderRadius: RADII.card, borderWidth: 1, borderColor: colors.outline},
}));
