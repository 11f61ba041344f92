import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { fonts, typeScale, useTheme, type ColorName, type FontWeight, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  weight?: FontWeight;
  /** Tells a browser's screen reader and line breaker that the text is Japanese. */
  lang?: 'ja';
}

export function Text({ variant = 'body', tone = 'ink', weight, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, lineHeight, weight: usualWeight } = typeScale[variant];
  return (
    <NativeText
      {...props}
      style={[{ fontFamily: fonts[weight ?? usualWeight], fontSize, lineHeight, color: colors[tone] }, style]}
    />
  );
}
