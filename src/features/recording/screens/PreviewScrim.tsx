import type {ReactElement} from 'react';

import {Scrim, type ScrimStop} from '../../../ui/Scrim';
import {useColors} from '../../../ui/theme/theme';
import type {DashboardLayout} from './dashboardLayout';

/** The background colour lies behind the status bar and the main figure. */
const PORTRAIT_STOPS: readonly ScrimStop[] = [
  [0, 0.45],
  [0.25, 0],
  [0.62, 0],
  [0.88, 0.85],
  [1, 1],
];

/** The landscape scrim fades out over this width beyond the instruments. */
const LANDSCAPE_FADE_WIDTH = 180;

/** Darkens the footage behind the figures, so that they stay readable against a bright sky. */
export function PreviewScrim({layout}: {layout: DashboardLayout}): ReactElement {
  const {background} = useColors();
  const {isLandscape, previewSize} = layout;
  const stops = isLandscape ? getLandscapeStops(layout) : PORTRAIT_STOPS;
  return <Scrim size={previewSize} color={background} stops={stops} isHorizontal={isLandscape} />;
}

function getLandscapeStops({instrumentsWidth, padding, previewSize}: DashboardLayout): ScrimStop[] {
  const instrumentsEnd = padding.left + instrumentsWidth;
  return [
    [0, 0.9],
    [(instrumentsEnd * 0.8) / previewSize.width, 0.76],
    [instrumentsEnd / previewSize.width, 0.62],
    [(instrumentsEnd + LANDSCAPE_FADE_WIDTH * 0.6) / previewSize.width, 0.15],
    [(instrumentsEnd + LANDSCAPE_FADE_WIDTH) / previewSize.width, 0],
  ];
}
