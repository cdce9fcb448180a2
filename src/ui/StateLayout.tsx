import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Button, type ButtonAction} from './Button';
import {Stack} from './Stack';
import {Text} from './Text';
import {SPACING} from './theme/tokens';
import {useWindowConstraints} from './useWindowConstraints';

export interface StateLayoutProps extends PropsWithChildren {
  /** Left out where it would push the message and the action out of view. */
  illustration: ReactNode;
  title: string;
  titleVariant?: 'heading' | 'title';
  message?: string;
  action?: ButtonAction;
  /** The height of the screen's other content, which should also stay in view. */
  reservedHeight?: number;
}

/** The centred picture, explanation and next step that stand in for a screen's content. */
export function StateLayout({
  illustration,
  title,
  titleVariant = 'heading',
  message,
  action,
  reservedHeight,
  children,
}: StateLayoutProps): ReactElement {
  const {isShort} = useWindowConstraints(reservedHeight);
  return (
    <Stack gap="xl" align="center" justify="center" style={styles.container}>
      {!isShort && illustration}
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
  container: {flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl},
  text: {width: '100%', maxWidth: 340},
  action: {minWidth: 200},
});
