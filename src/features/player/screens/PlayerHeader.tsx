import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {BackButton} from '../../../ui/ScreenHeader';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {SPACING} from '../../../ui/theme/tokens';
import {joinFacts} from '../../history/joinFacts';
import {describePlace} from '../../places/describePlace';
import type {PlayerItem} from '../playerItem';

export function PlayerHeader({item, title}: {item: PlayerItem; title: string}): ReactElement {
  const formatters = useFormatters();
  const {geocoder} = useServices();
  const position = item.kind === 'event' ? item.event : item.points[0];
  const timestamp = item.kind === 'event' ? item.event.timestamp : item.segments[0]?.startedAt;
  return (
    <Row gap="md" style={styles.header}>
      <BackButton />
      <Stack isFlexible>
        <Text variant="heading" maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {joinFacts([
            timestamp !== undefined &&
              formatters.formatTimestamp(timestamp, 'dateTime', item.timeZone),
            position && describePlace(geocoder, position),
          ])}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
