import {type ReactElement, type Ref, useRef, useState} from 'react';
import {ScrollView, type ScrollViewProps, View} from 'react-native';

import {createStyles} from './theme/theme';

/** Content that hides no more than its own padding needs no divider. */
const MIN_HIDDEN_HEIGHT = 8;

interface ScrollAreaProps extends Omit<
  ScrollViewProps,
  'onScroll' | 'onLayout' | 'onContentSizeChange'
> {
  /** Whether something is pinned below it. */
  hasFooter: boolean;
  ref?: Ref<ScrollView>;
}

/** A scroll view that draws a divider at an edge while content continues beyond that edge. */
export function ScrollArea({hasFooter, style, ...scrollViewProps}: ScrollAreaProps): ReactElement {
  const styles = useStyles();
  const metricsRef = useRef({offset: 0, viewHeight: Infinity, contentHeight: 0});
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>): void {
    const {offset, viewHeight, contentHeight} = Object.assign(metricsRef.current, changes);
    setHasContentAbove(offset > MIN_HIDDEN_HEIGHT);
    setHasContentBelow(contentHeight - viewHeight - offset > MIN_HIDDEN_HEIGHT);
  }

  return (
    <View
      style={[
        styles.area,
        hasContentAbove && styles.topDivider,
        hasContentBelow && hasFooter && styles.bottomDivider,
        style,
      ]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => updateMetrics({offset: nativeEvent.contentOffset.y})}
        onLayout={({nativeEvent}) => updateMetrics({viewHeight: nativeEvent.layout.height})}
        onContentSizeChange={(_width, contentHeight) => updateMetrics({contentHeight})}
        {...scrollViewProps}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  area: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderTopColor: 'transparent',
    borderBottomColor: 'transparent',
  },
  topDivider: {borderTopColor: colors.border},
  bottomDivider: {borderBottomColor: colors.border},
}));
