import type {ProfileChartLayout} from '@dashcam/core/tracks/ProfileChartLayout';
import {memo, type ReactElement, useId} from 'react';
import Svg, {Defs, G, Line, LinearGradient, Path, Stop, Text as SvgText} from 'react-native-svg';

import {useFormatters} from '../../../../i18n/useFormatters';
import {useColors} from '../../../../ui/theme/theme';
import {TYPOGRAPHY} from '../../../../ui/theme/tokens';

export const CHART_HEIGHT = 132;
export const PLOT_MARGINS = {left: 38, top: 8, right: 6, bottom: 22};
/** A label nearer than this to the right edge ends at its tick instead of being centred on it. */
const HALF_LABEL_WIDTH = 24;

interface ProfilePlotProps {
  layout: ProfileChartLayout;
  width: number;
  distanceSymbol: string;
}

/** The axes and the curve. Memoized, so that a moving cursor does not redraw them. */
export const ProfilePlot = memo(function ProfilePlot({
  layout,
  width,
  distanceSymbol,
}: ProfilePlotProps): ReactElement {
  const colors = useColors();
  const formatters = useFormatters();
  const gradientId = useId();
  const labelStyle = {
    fill: colors.textTertiary,
    fontSize: 11,
    fontFamily: TYPOGRAPHY.label.fontFamily,
  };
  const formatTick = (value: number): string =>
    formatters.formatNumber(value, String(value).split('.')[1]?.length ?? 0);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.marker} stopOpacity={0.38} />
          <Stop offset={1} stopColor={colors.marker} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {layout.valueTicks.map(({value, position: y}) => (
        <G key={value}>
          <Line x1={PLOT_MARGINS.left} x2={width} y1={y} y2={y} stroke={colors.border} />
          <SvgText x={PLOT_MARGINS.left - 6} y={y + 4} textAnchor="end" {...labelStyle}>
            {formatTick(value)}
          </SvgText>
        </G>
      ))}
      {layout.distanceTicks.map(({value, position: x}) => (
        <SvgText
          key={value}
          x={x}
          y={CHART_HEIGHT - 3}
          textAnchor={x > width - HALF_LABEL_WIDTH ? 'end' : 'middle'}
          {...labelStyle}
        >
          {`${formatTick(value)} ${distanceSymbol}`}
        </SvgText>
      ))}
      <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={layout.linePath}
        fill="none"
        stroke={colors.marker}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
});
