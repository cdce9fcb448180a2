import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useServices} from '../../../../app/servicesContext';
import {useFormatters} from '../../../../i18n/useFormatters';
import {IconButton} from '../../../../ui/IconButton';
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
function getScrimStops(isLandscape: boolean): {offset: number; opacity: number}[] {
  return [
    {offset: 0, opacity: 0.75},
    {offset: 0.22, opacity: 0},
    {offset: isLandscape ? 0.28 : 0.46, opacity: 0},
    {offset: isLandscape ? 0.6 : 0.72, opacity: 0.75},
    {offset: 1, opacity: 0.95},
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
      <Scrim />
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

function Scrim(): ReactElement {
  const {background} = useColors();
  // On Android a shape sized in percent keeps its first size after a rotation.
  const {width, height} = useSafeAreaFrame();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="slideScrim" x1={0} y1={0} x2={0} y2={1}>
          {getScrimStops(width > height).map(({offset, opacity}) => (
            <Stop key={offset} offset={offset} stopColor={background} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#slideScrim)" />
    </Svg>
  );
}

const useStyles = createStyles(colors => ({screen: {flex: 1, backgroundColor: colors.background}}));
