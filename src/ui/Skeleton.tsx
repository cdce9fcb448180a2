import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, type DimensionValue, View} from 'react-native';

import {Card} from './Card';
import {Row, Stack} from './Stack';
import {useColors} from './theme/theme';
import {RADII} from './theme/tokens';
import {usePulse} from './usePulse';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

/** A block in the shape of content that is loading. */
export function Skeleton({
  height,
  width = '100%',
  borderRadius = RADII.tile,
}: SkeletonProps): ReactElement {
  const backgroundColor = useColors().surfaceRaised;
  const opacity = usePulse();
  return <Animated.View style={{height, width, borderRadius, backgroundColor, opacity}} />;
}

export function SkeletonList({rowCount = 3}: {rowCount?: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('common.loading')}>
      <Card>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} gap="md">
            <Skeleton width={48} height={48} />
            <Stack isFlexible gap="sm">
              <Skeleton width="45%" height={14} />
              <Skeleton width="75%" height={12} />
            </Stack>
          </Row>
        ))}
      </Card>
    </View>
  );
}
