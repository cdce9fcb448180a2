import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../ui/Button';
import {Explainer} from '../ui/Explainer';
import {Screen} from '../ui/Screen';
import {Text} from '../ui/Text';

interface FailureScreenProps {
  cause: 'launchFailure' | 'renderFailure';
  error: unknown;
  onRetry: () => void;
}

export function FailureScreen({cause, error, onRetry}: FailureScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <Explainer
        icon={CircleAlert}
        tone="danger"
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
      >
        <Text variant="caption" color="textTertiary" align="center" selectable>
          {String(error)}
        </Text>
      </Explainer>
    </Screen>
  );
}
