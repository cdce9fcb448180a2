import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile} from './IconTile';
import {StateLayout, type StateLayoutProps} from './StateLayout';
import type {Tone} from './theme/tone';

interface ExplainerProps extends Omit<StateLayoutProps, 'illustration'> {
  icon: LucideIcon;
  tone?: Tone;
}

/** Says why a screen cannot show its content and what to do about it. */
export function Explainer({icon, tone = 'warning', ...layoutProps}: ExplainerProps): ReactElement {
  return (
    <StateLayout
      illustration={<IconTile icon={icon} tone={tone} size="large" />}
      {...layoutProps}
    />
  );
}

interface ErrorStateProps extends Pick<StateLayoutProps, 'reservedHeight'> {
  isOffline?: boolean;
  /** Replaces the general message with the cause. */
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  isOffline,
  message,
  onRetry,
  reservedHeight,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const cause = isOffline ? 'offline' : 'error';
  return (
    <Explainer
      icon={isOffline ? CloudOff : CircleAlert}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t(`common.${cause}.title`)}
      message={message ?? t(`common.${cause}.message`)}
      action={{label: t('common.retry'), onPress: onRetry}}
      reservedHeight={reservedHeight}
    />
  );
}
