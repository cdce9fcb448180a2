import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from './Icon';
import {Row, Stack} from './Stack';
import {Text} from './Text';
import {SPACING} from './theme/tokens';

interface SectionProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
  footnoteIcon?: LucideIcon;
}

export function Section({title, footnote, footnoteIcon, children}: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      {title !== undefined && (
        <Text variant="subhead" color="textSecondary" role="heading" style={styles.inset}>
          {title}
        </Text>
      )}
      {children}
      {footnote !== undefined && (
        <Row style={styles.inset}>
          {footnoteIcon && <Icon icon={footnoteIcon} color="textSecondary" size={16} />}
          <Text variant="caption" color="textSecondary">
            {footnote}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({inset: {paddingHorizontal: SPACING.xs}});
