import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type Theme } from '@presentation/theme';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A color from the theme. Each variant has a default. */
  color?: string;
  align?: 'center' | 'right';
  /** Takes the remaining width of a `Row`, and wraps within it. */
  fill?: boolean;
}

const colorNameByVariant: Partial<Record<TextVariant, keyof Theme['colors']>> = {
  body: 'textBody',
  label: 'textBody',
  secondary: 'textSecondary',
  caption: 'textSecondary',
};

export function Text({
  variant = 'body',
  color,
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: color ?? colors[colorNameByVariant[variant] ?? 'text'], textAlign: align },
        fill ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
    />
  );
}
