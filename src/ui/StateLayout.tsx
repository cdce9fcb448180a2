import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Button, type ButtonAction} from './Button';
import {Stack} from './Stack';
import {Text} from './Text';
import {SPACING} from './theme/tokens';

export interface StateLayoutProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  titleVariant?: 'heading' | 'title';
  message?: string;
  action?: ButtonAction;
}

/** The centred picture, explanation and next step that stand in for a screen's content. */
export function StateLayout({
  illustration,
  title,
  titleVariant = 'heading',
  message,
  action,
  children,
}: StateLayoutProps): ReactElement {
  return (
    <Stack gap="xl" align="center" justify="center" style={styles.container}>
      {illustration}
      <Stack gap="sm" style={styles.text}>
        <Text variant={titleVariant} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl},
  text: {width: '100%', maxWidth: 340},
  action: {minWidth: 200},
});
