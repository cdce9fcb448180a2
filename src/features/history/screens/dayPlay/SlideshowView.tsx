import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../../../../app/servicesContext';
import {useFormatters} from '../../../../i18n/useFormatters';
import {IconButton} from '../../../../ui/IconButton';
import {Scrim, type ScrimStop} from '../../../../ui/Scrim';
import {Row, Stack} from '../../../../ui/Stack';
import {Text} from '../../../../ui/Text';
import {createStyles, useColors} from '../../../../ui/theme/theme';
import {SPACING} from '../../../../ui/theme/tokens';
import {useReduceMotion} from '../../../../ui/useReduceMotion';
import type {Day} from '../../day/dayQueries';
import type {Slide} from '../../dayPlay/slides';
import {Slideshow} from '../../dayPlay/Slideshow';
import {formatDate} from '../../formatDate';
import {SlideCaption} from './SlideCaption';
import {SlidePhoto} from './SlidePhoto';
import {SlideshowControls} from './SlideshowControls';

/** Darkens the photo's top and bottom, which keeps the text on them readable in any light. */
function getScrimStops(isLandscape: boolean): ScrimStop[] {
  return [
    [0, 0.75],
    [0.22, 0],
    [isLandscape ? 0.28 : 0.46, 0],
    [isLandscape ? 0.6 : 0.72, 0.75],
    [1, 0.95],
  ];
}

export const SlideshowView = observer(function SlideshowView({
  day,
  slides,
}: {
  day: Day;
  slides: Slide[];
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const {background} = useColors();
  const isMotionReduced = useReduceMotion();
  const {clock} = useServices().platform;
  const slideshow = useMemo(() => new Slideshow(clock, slides.length), [clock, slides.length]);

  useEffect(() => {
    if (!isMotionReduced) {
      slideshow.play();
    }
    return () => slideshow.pause();
  }, [slideshow, isMotionReduced]);

  const {index} = slideshow;
  const slide = slides[index];
  const positionText = t('history.dayPlay.position', {position: index + 1, total: slides.length});
  const margins = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };
  return (
    <View style={styles.screen}>
      {slides.slice(Math.max(0, index - 1), index + 2).map(photo => (
        <SlidePhoto key={photo.id} photo={photo} isVisible={photo.id === slide?.id} />
      ))}
      <Scrim size={frame} color={background} stops={getScrimStops(frame.width > frame.height)} />
      <Stack isFlexible justify="space-between" style={margins}>
        <Row justify="space-between">
          <Text variant="bodyStrong" role="heading" maxFontSizeMultiplier={1.3}>
            {formatDate(formatters, day.date, 'shortWeekdayDayMonth')}
          </Text>
          <IconButton
            icon={X}
            variant="overlay"
            accessibilityLabel={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </Row>
        <Stack gap="sm">
          {slide && <SlideCaption day={day} slide={slide} positionText={positionText} />}
          <SlideshowControls slideshow={slideshow} positionText={positionText} />
        </Stack>
      </Stack>
    </View>
  );
});

const useStyles = createStyles(colors => ({screen: {flex: 1, backgroundColor: colors.background}}));
