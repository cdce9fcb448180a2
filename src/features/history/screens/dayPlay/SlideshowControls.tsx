import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {IconButton} from '../../../../ui/IconButton';
import {SliderArea} from '../../../../ui/SliderArea';
import {Row} from '../../../../ui/Stack';
import {createStyles} from '../../../../ui/theme/theme';
import {MIN_TOUCH_TARGET, RADII, SPACING} from '../../../../ui/theme/tokens';
import type {Slideshow} from '../../dayPlay/Slideshow';

const ACTION_ICONS = {pause: Pause, play: Play, replay: RotateCcw};
const ADJUSTMENT_STEP_COUNT = 20;
const THUMB_SIZE = 14;

interface SlideshowControlsProps {
  slideshow: Slideshow;
  positionText: string;
}

export const SlideshowControls = observer(function SlideshowControls({
  slideshow,
  positionText,
}: SlideshowControlsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const screen = useWindowDimensions();
  const isLandscape = screen.width > screen.height;
  const [width, setWidth] = useState(0);
  const {index, isPlaying, isAtEnd, slideCount} = slideshow;
  const lastIndex = slideCount - 1;
  const fraction = lastIndex > 0 ? index / lastIndex : 1;
  const travelWidth = Math.max(1, width - THUMB_SIZE);
  const startAction = isAtEnd ? 'replay' : 'play';
  const action = isPlaying ? 'pause' : startAction;
  return (
    <View style={isLandscape && styles.landscapeRow}>
      <View style={isLandscape && styles.landscapeSlider}>
        <SliderArea
          accessibilityLabel={t('history.dayPlay.slider')}
          valueText={positionText}
          height={MIN_TOUCH_TARGET}
          onWidthChange={setWidth}
          onDrag={x =>
            slideshow.seekTo(Math.round(((x - THUMB_SIZE / 2) / travelWidth) * lastIndex))
          }
          onAdjust={direction =>
            slideshow.seekTo(index + direction * Math.ceil(slideCount / ADJUSTMENT_STEP_COUNT))
          }
        >
          <View style={styles.track}>
            <View style={[styles.playedTrack, {width: fraction * travelWidth + THUMB_SIZE / 2}]} />
          </View>
          <View style={[styles.thumb, {left: fraction * travelWidth}]} />
        </SliderArea>
      </View>
      <Row gap="xl" justify="center">
        <IconButton
          icon={SkipBack}
          variant="plain"
          size={52}
          accessibilityLabel={t('history.dayPlay.previous')}
          isDisabled={index === 0}
          onPress={() => slideshow.seekTo(index - 1)}
        />
        <IconButton
          icon={ACTION_ICONS[action]}
          variant="inverse"
          size={56}
          accessibilityLabel={t(`history.dayPlay.${action}`)}
          isDisabled={slideCount === 1}
          onPress={() => (isPlaying ? slideshow.pause() : slideshow.play())}
        />
        <IconButton
          icon={SkipForward}
          variant="plain"
          size={52}
          accessibilityLabel={t('history.dayPlay.next')}
          isDisabled={isAtEnd}
          onPress={() => slideshow.seekTo(index + 1)}
        />
      </Row>
    </View>
  );
});

const useStyles = createStyles(colors => ({
  landscapeRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  landscapeSlider: {flex: 1},
  track: {height: 4, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.outline},
  playedTrack: {flex: 1, backgroundColor: colors.textPrimary},
  thumb: {
    position: 'absolute',
    top: (MIN_TOUCH_TARGET - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.textPrimary,
  },
}));
