import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Screen} from '../../../ui/Screen';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {createStyles} from '../../../ui/theme/theme';
import {RADII, SPACING} from '../../../ui/theme/tokens';

const STEP_NUMBERS = [1, 2, 3];

interface OnboardingStepProps extends PropsWithChildren {
  step: number;
  title?: string;
  message?: string;
  /** Left out by a step whose text must be read: its buttons follow that text instead. */
  footer?: ReactNode;
}

export function OnboardingStep({
  step,
  title,
  message,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const progress = (
    <Row
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', {step, stepCount: STEP_NUMBERS.length})}
      style={styles.progress}
    >
      {STEP_NUMBERS.map(stepNumber => (
        <View key={stepNumber} style={[styles.bar, stepNumber <= step && styles.reachedBar]} />
      ))}
    </Row>
  );
  return (
    <Screen header={progress} footer={footer}>
      {title !== undefined && (
        <Stack gap="sm">
          <Text variant="title">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </Stack>
      )}
      {children}
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  progress: {paddingVertical: SPACING.sm},
  bar: {flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.surfaceRaised},
  reachedBar: {backgroundColor: colors.accentText},
}));
