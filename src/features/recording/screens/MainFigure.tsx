import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Row} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {SPACING} from '../../../ui/theme/tokens';
import type {Figure} from './selectFigures';

/** Advance widths in the figure font, in em. */
const DIGIT_WIDTH = 0.52;
const SEPARATOR_WIDTH = 0.24;
const UNIT_CHARACTER_WIDTH_PT = 13;

interface MainFigureProps {
  figure: Figure;
  width: number;
  maxFontSize: number;
}

/** Sized for three digits or more, so that the figure does not jump at 100 km/h. */
export function MainFigure({figure, width, maxFontSize}: MainFigureProps): ReactElement {
  const {name, label, value, unit} = figure;
  const digitCount = value.replace(/[.,]/g, '').length;
  const valueWidthEm =
    Math.max(3, digitCount) * DIGIT_WIDTH + (digitCount > 3 ? SEPARATOR_WIDTH : 0);
  const valueWidth = width - unit.length * UNIT_CHARACTER_WIDTH_PT - SPACING.sm;
  const fontSize = Math.floor(Math.min(maxFontSize, valueWidth / valueWidthEm));
  return (
    <Row
      accessible
      aria-label={`${label} ${value} ${unit}`}
      testID={`figure-${name}`}
      align="baseline"
    >
      <Text
        variant="figureHero"
        color={/\d/.test(value) ? 'textPrimary' : 'textTertiary'}
        style={[styles.text, {fontSize, lineHeight: Math.round(fontSize * 1.06)}]}
      >
        {value}
      </Text>
      <Text
        variant="bodyMedium"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={[styles.text, styles.unit]}
      >
        {unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 0},
  unit: {fontSize: 20, lineHeight: 26},
});
