import {getContrast, MIN_TEXT_CONTRAST} from '../../../dev/testing/getContrast';
import {COLORS} from './colors';

function parseHexColor(hexColor) {
  return [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16));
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
    ([foreground, background]) =>
      getContrast(parseHexColor(colors[foreground]), parseHexColor(colors[background])) <
      MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
