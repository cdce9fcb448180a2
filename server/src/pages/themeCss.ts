import {COLORS, type ColorScheme, MAP_COLORS, SPEED_RAMP} from '@dashcam/core/design/colors';

function formatProperties(colorScheme: ColorScheme): string {
  const {land, grid} = MAP_COLORS[colorScheme];
  const values = {...COLORS[colorScheme], mapLand: land, mapGrid: grid, speedRamp: SPEED_RAMP};
  return Object.entries(values)
    .map(([name, value]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${value}`)
    .join(';');
}

/** The app's colours as custom properties: `textPrimary` is `--text-primary`. */
export function createThemeCss(): string {
  return (
    `:root{${formatProperties('light')}}` +
    `@media (prefers-color-scheme:dark){:root{${formatProperties('dark')}}}`
  );
}
