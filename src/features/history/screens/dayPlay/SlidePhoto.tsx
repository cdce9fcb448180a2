import ImageOff from 'lucide-react-native/icons/image-off';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';

import {Icon} from '../../../../ui/Icon';
import {Text} from '../../../../ui/Text';
import {createStyles} from '../../../../ui/theme/theme';
import {SPACING} from '../../../../ui/theme/tokens';
import {type PhotoFile, usePhotoUri} from '../../../cloudCopies/usePhotoUri';

/** How much more of the screen's bottom than of its top the controls cover. */
const CAPTION_OFFSET = 150;

interface SlidePhotoProps {
  photo: PhotoFile;
  /** A hidden photo is already decoding, so that it appears without a flash. */
  isVisible: boolean;
}

/** Fills the screen with a photo of its orientation, and shows any other whole, over a blur. */
export function SlidePhoto({photo, isVisible}: SlidePhotoProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const screen = useWindowDimensions();
  const {uri, isLoading} = usePhotoUri(photo);
  const [status, setStatus] = useState<'loading' | 'portrait' | 'landscape' | 'failed'>('loading');

  useEffect(() => {
    if (uri === null) {
      return;
    }
    Image.getSize(
      uri,
      (width, height) => setStatus(width > height ? 'landscape' : 'portrait'),
      () => setStatus('failed'),
    );
  }, [uri]);

  const fillsScreen = status === (screen.width > screen.height ? 'landscape' : 'portrait');
  const hasFailed = uri === null ? !isLoading : status === 'failed';
  const imageProps = {source: {uri: uri ?? undefined}, fadeDuration: 0};
  return (
    <View aria-hidden={!isVisible} style={[styles.frame, !isVisible && styles.hidden]}>
      {hasFailed && (
        <>
          <Icon icon={ImageOff} color="textTertiary" size={40} />
          <Text
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.message}
          >
            {t(
              photo.localPath === null
                ? 'history.dayPlay.unreachable'
                : 'history.dayPlay.unavailable',
            )}
          </Text>
        </>
      )}
      {uri !== null && (status === 'portrait' || status === 'landscape') && (
        <>
          {!fillsScreen && (
            <Image {...imageProps} resizeMode="cover" blurRadius={30} style={styles.backdrop} />
          )}
          <Image
            {...imageProps}
            resizeMode={fillsScreen ? 'cover' : 'contain'}
            style={
              status === 'landscape' && !fillsScreen ? styles.aboveCaption : StyleSheet.absoluteFill
            }
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: CAPTION_OFFSET,
    backgroundColor: colors.background,
  },
  message: {maxWidth: 260},
  hidden: {opacity: 0},
  aboveCaption: {position: 'absolute', top: 0, right: 0, bottom: CAPTION_OFFSET, left: 0},
  backdrop: {position: 'absolute', inset: 0, opacity: 0.45},
}));
