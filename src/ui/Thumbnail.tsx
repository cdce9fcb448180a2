import type {LucideIcon} from 'lucide-react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import {type PropsWithChildren, type ReactElement, useState} from 'react';
import {type DimensionValue, Image, StyleSheet, View} from 'react-native';

import {Icon} from './Icon';
import {createStyles} from './theme/theme';
import {RADII, SPACING} from './theme/tokens';

interface ThumbnailProps extends PropsWithChildren {
  uri: string | null;
  width: DimensionValue;
  aspectRatio?: number;
  /** Shown when `uri` is `null` or cannot be loaded. */
  fallbackIcon?: LucideIcon;
}

/** A camera frame. Its children, such as a chip, lie in the top leading corner. */
export function Thumbnail({
  uri,
  width,
  aspectRatio = 3 / 2,
  fallbackIcon = ImageOff,
  children,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.frame, {width, aspectRatio}]}>
      {uri === null || uri === failedUri ? (
        <Icon icon={fallbackIcon} color="textTertiary" />
      ) : (
        <Image
          source={{uri}}
          resizeMode="cover"
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.badges}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  badges: {position: 'absolute', top: 6, left: 6, flexDirection: 'row', gap: SPACING.xs},
}));
