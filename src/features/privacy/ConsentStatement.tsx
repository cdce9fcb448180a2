import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {LegalLinks} from './LegalLinks';

/** What signing in agrees to. `CONSENT_VERSION` identifies this text. */
export function ConsentStatement(): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack>
      <Text variant="caption" color="textSecondary" align="center">
        {t('privacy.consent.signInStatement')}
      </Text>
      <LegalLinks />
    </Stack>
  );
}
