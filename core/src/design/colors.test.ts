import {COLORS} from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [foreground, background].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accentText',
  'dangerText',
  'warningText',
  'successText',
];

const COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceRaised'].flatMap(background =>
    TEXT_COLORS.map(foreground => [foreground, background]),
  ),
  ...['accent', 'danger', 'warning', 'success'].map(tone => [`${tone}Text`, `${tone}Tint`]),
  ['onFill', 'accentFill'],
  ['onFill', 'recordFill'],
  ['onWarningFill', 'warningFill'],
];

it.each(['light', 'dark'])('gives all text in the %s scheme a contrast of 4.5', colorScheme => {
  const colors = COLORS[colorScheme];

  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) => getContrast(colors[foreground], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
