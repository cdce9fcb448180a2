import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {createStyles} from '../../../ui/theme/theme';
import {SPACING} from '../../../ui/theme/tokens';
import {useWindowConstraints} from '../../../ui/useWindowConstraints';
import type {VideoProblem} from '../VideoSource';

const PROBLEM_ICONS: Record<VideoProblem, LucideIcon> = {
  saving: Hourglass,
  not_recorded: VideoOff,
  not_uploaded: CloudAlert,
  overwritten: RefreshCw,
  deleted: Trash2,
  missing: FileX,
  damaged: TriangleAlert,
  offline: CloudOff,
  unreachable: CloudAlert,
};

interface VideoProblemViewProps {
  problem: VideoProblem;
  onRetry: () => void;
}

export function VideoProblemView({problem, onRetry}: VideoProblemViewProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isShort} = useWindowConstraints();
  const color = problem === 'damaged' ? 'warningText' : 'textSecondary';
  return (
    <View style={styles.problem}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {!isShort && <Icon icon={PROBLEM_ICONS[problem]} color={color} size={28} />}
        <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={1.2}>
          {t(`player.problems.${problem}.title`)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
          {t(`player.problems.${problem}.message`)}
        </Text>
        {problem === 'unreachable' && (
          <Button label={t('common.retry')} variant="text" size="small" onPress={onRetry} />
        )}
        {problem === 'not_uploaded' && <CheckCloudButton />}
      </ScrollView>
    </View>
  );
}

const CheckCloudButton = observer(function CheckCloudButton(): ReactElement {
  const {t} = useTranslation();
  const {cloudRestore} = useServices();
  return (
    <Button
      label={t('player.checkCloud')}
      variant="text"
      size="small"
      isLoading={cloudRestore.state === 'restoring'}
      onPress={() => void cloudRestore.restoreAll()}
    />
  );
});

const useStyles = createStyles(colors => ({
  // The padding leaves room for the speed and time.
  problem: {flexGrow: 1, flexShrink: 1, paddingBottom: 56, backgroundColor: colors.surface},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
  },
}));
