import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from './fonts';

const { regular, medium, semibold, bold } = FONT_FAMILIES;

/** Large variants grow less than body text, as the type ramps of iOS and Android do. */
const TEXT_VARIANTS = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 40, maxFontScale: 1.4 },
  metric: { fontFamily: bold, fontSize: 26, lineHeight: 32, maxFontScale: 1.5 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 25, maxFontScale: 1.6 },
  heading: { fontFamily: bold, fontSize: 16, lineHeight: 22, maxFontScale: 2 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 20, maxFontScale: 2 },
  input: { fontFamily: medium, fontSize: 16, lineHeight: 22, maxFontScale: 2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21, maxFontScale: 2 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, maxFontScale: 2 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, maxFontScale: 2 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * Returns the sizes as drawn, so text that uses them must set `allowFontScaling` to `false`. The
 * system's scaling cannot be predicted: from Android 14 it is non-linear, and shrinks a line's
 * height relative to its font size. Android also ignores `maxFontSizeMultiplier` for line heights.
 */
export function createTypography(systemFontScale: number, fontScaleLimit: number) {
  return StyleSheet.create(
    mapValues(TEXT_VARIANTS, ({ fontFamily, fontSize, lineHeight, maxFontScale }) => {
      const scale = Math.min(systemFontScale, fontScaleLimit, maxFontScale);
      // `minWidth` lets a long word break inside a row.
      return {
        minWidth: 0,
        fontFamily,
        fontSize: fontSize * scale,
        lineHeight: lineHeight * scale,
      };
    }),
  );
}
