import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import {joinClasses} from '../theme/joinClasses';
import {useTheme} from '../theme/ThemeProvider';
import {textToneColors, type TextTone} from '../theme/tones';

const weightClasses = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
};

type TextWeight = keyof typeof weightClasses;

interface VariantStyle {
  sizeClass: string;
  weight: TextWeight;
  /** Large text scales less than body text, as in the systems' own type scales. */
  maxScale: number;
}

const variants = {
  display: {sizeClass: 'text-display', weight: 'semibold', maxScale: 1.4},
  title: {sizeClass: 'text-title', weight: 'semibold', maxScale: 1.5},
  heading: {sizeClass: 'text-heading', weight: 'semibold', maxScale: 1.8},
  subheading: {sizeClass: 'text-subheading', weight: 'semibold', maxScale: 2},
  article: {sizeClass: 'text-article', weight: 'regular', maxScale: 2},
  body: {sizeClass: 'text-body', weight: 'regular', maxScale: 2},
  label: {sizeClass: 'text-body', weight: 'medium', maxScale: 2},
  caption: {sizeClass: 'text-caption', weight: 'regular', maxScale: 2},
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof variants;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  weight?: TextWeight;
  tone?: TextTone;
}

/** `className` is for layout and alignment; the other props set the type. */
export function Text({
  variant = 'body',
  weight = variants[variant].weight,
  tone = 'primary',
  className,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();
  const {sizeClass, maxScale} = variants[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={joinClasses(sizeClass, weightClasses[weight], className)}
      style={[styles.text, {color: colors[textToneColors[tone]]}]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({text: {includeFontPadding: false}});
