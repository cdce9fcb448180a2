import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';

import {ListRow} from '../ListRow';
import {createStyles} from '../theme/theme';
import {MIN_TOUCH_TARGET, RADII, SPACING} from '../theme/tokens';
import {Touchable} from '../Touchable';
import {useIsTouchLocked} from '../touchLock';
import type {Notice, NoticeQueue} from './NoticeQueue';

const TONE_APPEARANCES = {
  info: {icon: Info, iconTone: 'accent'},
  success: {icon: CircleCheck, iconTone: 'success'},
  warning: {icon: TriangleAlert, iconTone: 'warning'},
  error: {icon: CircleAlert, iconTone: 'danger'},
} as const;

const TOAST_CONFIG: ToastConfig = {
  // The type before the first notice. The library's default is an empty, unlabelled button.
  none: () => null,
  notice: ({props, isVisible, hide}: ToastConfigParams<Notice>) => (
    <NoticeCard notice={props} isVisible={isVisible} onDismiss={hide} />
  ),
};

export const NoticeHost = observer(function NoticeHost({
  notices,
}: {
  notices: NoticeQueue;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const notice = notices.currentNotice;

  useEffect(() => {
    if (notice) {
      Toast.show({
        type: 'notice',
        props: notice,
        visibilityTime: notice.message === undefined ? 3500 : 6000,
        onHide: () => notices.dismissCurrentNotice(),
      });
      AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.message ?? ''}`);
    }
  }, [notice, notices]);

  // Below the header, so that a notice never covers the back button or the recording indicator.
  return (
    <Toast
      type="none"
      config={TOAST_CONFIG}
      topOffset={insets.top + MIN_TOUCH_TARGET + SPACING.lg}
    />
  );
});

interface NoticeCardProps {
  notice: Notice;
  /** A hidden card stays mounted above the screen's edge. */
  isVisible: boolean;
  onDismiss: () => void;
}

function NoticeCard({notice, isVisible, onDismiss}: NoticeCardProps): ReactElement {
  const {tone, title, message} = notice;
  const styles = useStyles();
  const isTouchLocked = useIsTouchLocked();
  const row = <ListRow {...TONE_APPEARANCES[tone]} title={title} subtitle={message} />;
  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.card}>
      {isTouchLocked ? (
        row
      ) : (
        <Touchable role="none" onPress={() => onDismiss()}>
          {row}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    width: '92%',
    maxWidth: 480,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.control,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  },
}));
