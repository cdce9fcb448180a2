import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Row} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {SPACING} from '../../../ui/theme/tokens';
import type {Figure} from './selectFigures';

const LINE_HEIGHT_EM = 1.06;
/** Advance widths in the figure font. */
const DIGIT_WIDTH_EM = 0.52;
const SEPARATOR_WIDTH_EM = 0.24;
const UNIT_CHARACTER_WIDTH_PT = 13;
/** At this size a dash looks like a loading bar, and so do two hyphens without a space. */
const UNKNOWN_VALUE = '- -';

interface MainFigureProps {
  figure: Figure;
  width: number;
  maxHeight: number;
}

/** Sized for three digits or more, so that the figure does not jump at 100 km/h. */
export function MainFigure({figure, width, maxHeight}: MainFigureProps): ReactElement {
  const {name, label, value, unit} = figure;
  const isKnown = /\d/.test(value);
  const digitCount = value.replace(/[.,]/g, '').length;
  const valueWidthEm =
    Math.max(3, digitCount) * DIGIT_WIDTH_EM + (digitCount > 3 ? SEPARATOR_WIDTH_EM : 0);
  const valueWidth = width - unit.length * UNIT_CHARACTER_WIDTH_PT - SPACING.sm;
  const fontSize = Math.floor(Math.min(maxHeight / LINE_HEIGHT_EM, valueWidth / valueWidthEm));
  return (
    <Row
      accessible
      aria-label={`${label} ${value} ${unit}`}
      testID={`figure-${name}`}
      align="baseline"
    >
      <Text
        variant="figureHero"
        color={isKnown ? 'textPrimary' : 'textTertiary'}
        style={[styles.text, {fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM)}]}
      >
        {isKnown ? value : UNKNOWN_VALUE}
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
