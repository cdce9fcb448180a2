import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../../ui/Button';
import {Row} from '../../../ui/Stack';
import {SPACING} from '../../../ui/theme/tokens';
import {useOpenPage} from './useOpenUrl';

export function LegalLinks({
  justify = 'center',
}: {
  justify?: 'center' | 'flex-start';
}): ReactElement {
  const {t} = useTranslation();
  const openPage = useOpenPage();
  return (
    <Row isWrapping justify={justify} style={styles.links}>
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

// The margin cancels the buttons' padding, which aligns their labels with the text above.
const styles = StyleSheet.create({links: {rowGap: 0, marginHorizontal: -SPACING.xs}});
