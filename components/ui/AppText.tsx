import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, sizes, textVariants, type TextVariant } from '../../constants/theme';
import { useTextScale } from '../../providers/textScaleStore';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  /** Caps the combined app and system scale, for text in fixed-size chrome. */
  maxScale?: number;
  /** Replaces the app and system scale, for text whose size the caller has already fitted. */
  fixedScale?: number;
}

const MAX_SCALE = 2;
// Large titles grow less than body text, as on both platforms, so that a word still fits a phone's width.
const VARIANT_MAX_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.6 };
const VARIANT_COLORS: Partial<Record<TextVariant, string>> = {
  caption: colors.secondaryText,
  overline: colors.secondaryText,
};

/** All text in the app. `fontSize` and `lineHeight` in `style` are values at 100% and are scaled like a variant's. */
export function AppText({
  variant = 'body',
  color = VARIANT_COLORS[variant] ?? colors.ink,
  align = 'left',
  maxScale = VARIANT_MAX_SCALES[variant] ?? MAX_SCALE,
  fixedScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textScale = useTextScale();
  const scale = fixedScale ?? Math.min(textScale, maxScale);
  const variantStyle = textVariants[variant];
  const { fontSize = variantStyle.fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const lineHeightRatio = lineHeight ? lineHeight / fontSize : variantStyle.lineHeight / variantStyle.fontSize;
  const scaledFontSize = Math.max(sizes.minFontSize, fontSize * scale);

  return (
    <Text
      allowFontScaling={fixedScale === undefined}
      maxFontSizeMultiplier={Math.max(1, maxScale / scale)}
      {...textProps}
      style={[
        styles.text,
        variantStyles[variant],
        { color, textAlign: align },
        style,
        { fontSize: scaledFontSize, lineHeight: Math.round(scaledFontSize * lineHeightRatio) },
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(textVariants);
const styles = StyleSheet.create({
  text: {
    // Yoga's default. A browser's is the longest word, which would overflow a row instead of wrapping.
    minWidth: 0,
    // With `auto`, a line that starts with a right-to-left name is reversed and aligned to the right.
    writingDirection: 'ltr',
  },
});
