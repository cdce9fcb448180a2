import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Row} from './Stack';
import {Text} from './Text';

interface UpgradePromptProps {
  title: string;
  message: string;
  onPress: () => void;
}

/** Stands in for a feature that the user's plan does not include. */
export function UpgradePrompt({title, message, onPress}: UpgradePromptProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Sparkles} tone="accent" />
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{message}</Text>
      <Button label={t('common.seePlans')} onPress={onPress} />
    </Card>
  );
}
