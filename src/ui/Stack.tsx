import type {ReactElement} from 'react';
import {type FlexStyle, View, type ViewProps} from 'react-native';

import {SPACING, type SpacingName} from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

/** Lays its children out vertically. */
export function Stack({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout = {gap: gap && SPACING[gap], alignItems: align, justifyContent: justify};
  return <View style={[layout, isFlexible && {flex: 1}, style]} {...viewProps} />;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & {isWrapping?: boolean}): ReactElement {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap'}, style]}
      {...stackProps}
    />
  );
}
