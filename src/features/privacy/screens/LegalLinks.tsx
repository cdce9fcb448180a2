import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../ui/Button';
import {Row} from '../../../ui/Stack';
import {useOpenPage} from './useOpenUrl';

export function LegalLinks({
  justify = 'center',
}: {
  justify?: 'center' | 'flex-start';
}): ReactElement {
  const {t} = useTranslation();
  const openPage = useOpenPage();
  return (
    <Row isWrapping justify={justify}>
      {(['policy', 'terms'] as const).map(page => (
        <Button
          key={page}
          variant="text"
          size="small"
          label={t(`privacy.pages.${page}`)}
          onPress={() => openPage(page)}
        />
      ))}
    </Row>
  );
}
