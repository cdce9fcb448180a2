export type ColorScheme = 'light' | 'dark';

/** Fills that are the same in both schemes, and the content drawn on them. */
const FIXED_COLORS = {
  accentFill: '#1F6FEB',
  recordFill: '#E02D33',
  warningFill: '#FFB020',
  /** On `accentFill`, `recordFill` and `overlay`. */
  onFill: '#FFFFFF',
  onWarningFill: '#0E141B',
  /** The position marker and chart lines. */
  marker: '#3D8BFF',
  /** Behind controls that lie on footage. */
  overlay: '#0A0D12BF',
  /** Behind a sheet. */
  scrim: '#000000A6',
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#0A0D12',
  surface: '#151A22',
  surfaceRaised: '#212936',
  /** Round buttons and chips that lie on the background or on a map. */
  control: '#212936',
  /** The selected segment of a segmented control. */
  controlSelected: '#0A0D12',
  border: '#252D3A',
  /** Outlines of inputs and inactive tracks, at 3:1 against `surface`. */
  outline: '#5E6B7E',
  textPrimary: '#F4F7FA',
  textSecondary: '#9AA7B8',
  textTertiary: '#8793A4',
  accentText: '#5B9DFF',
  dangerText: '#FF6B6B',
  warningText: '#FFB020',
  successText: '#3DDC97',
  accentTint: '#15263F',
  dangerTint: '#351E24',
  warningTint: '#332A18',
  successTint: '#15322B',
  shadow: '#00000066',
};

export type Colors = typeof DARK_COLORS;

const LIGHT_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#F3F5F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E6EAF0',
  control: '#FFFFFF',
  controlSelected: '#FFFFFF',
  border: '#E3E8EE',
  outline: '#8793A4',
  textPrimary: '#0E141B',
  textSecondary: '#526071',
  textTertiary: '#5C6979',
  accentText: '#1763DC',
  dangerText: '#C4262B',
  warningText: '#8A5A00',
  successText: '#07764F',
  accentTint: '#E8F0FE',
  dangerTint: '#FDEBEB',
  warningTint: '#FFF2D6',
  successTint: '#E2F8EE',
  shadow: '#0E141B24',
};

export const COLORS: Record<ColorScheme, Colors> = {dark: DARK_COLORS, light: LIGHT_COLORS};

const DARK_MAP_COLORS = {
  land: '#10151C',
  water: '#0C1D30',
  park: '#111E1D',
  building: '#151C25',
  minorRoad: '#1C242F',
  secondaryRoad: '#273140',
  majorRoad: '#38465A',
  label: '#8793A4',
  /** The dot grid of the blank canvas. */
  grid: '#2B3545',
  routeOutline: '#0A0D12',
  markOutline: '#0A0D12',
};

export const MAP_COLORS: Record<ColorScheme, typeof DARK_MAP_COLORS> = {
  dark: DARK_MAP_COLORS,
  light: {
    land: '#E9EDF2',
    water: '#C6DCF3',
    park: '#D8E9DC',
    building: '#E0E5EC',
    minorRoad: '#FFFFFF',
    secondaryRoad: '#FFFFFF',
    majorRoad: '#FFE9B8',
    label: '#5C6979',
    grid: '#C3CCD8',
    // Dark, because the ramp's yellow would vanish on a white outline and an amber road.
    routeOutline: '#2B3A52',
    markOutline: '#FFFFFF',
  },
};

/** Slow to fast. */
export const SPEED_RAMP = ['#3D8BFF', '#2FC6F6', '#3DDC97', '#D9E84A', '#FFB020'] as const;
