import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, sizes, spacing, useTheme, type Theme } from '@presentation/theme';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'danger' | 'dangerTonal' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: 'main' | 'medium' | 'small';
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row`. */
  fill?: boolean;
  accessibilityLabel?: string;
}

function getButtonColors(
  { colors, hues }: Theme,
  variant: ButtonVariant | 'disabled',
): { fill: string; content: string } {
  return {
    primary: { fill: colors.primary, content: colors.onPrimary },
    tonal: { fill: colors.primaryContainer, content: colors.onPrimaryContainer },
    neutral: { fill: colors.muted, content: colors.text },
    danger: { fill: colors.danger, content: colors.onDanger },
    dangerTonal: { fill: hues.rose.container, content: hues.rose.text },
    text: { fill: 'transparent', content: colors.primary },
    disabled: { fill: colors.muted, content: colors.textSecondary },
  }[variant];
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'main',
  isBusy = false,
  isDisabled = false,
  fill,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const colors = getButtonColors(useTheme(), isDisabled ? 'disabled' : variant);
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors.fill },
        variant === 'text' && styles.textButton,
        fill && styles.fill,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors.content} />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 18 : 20} color={colors.content} />}
      <Text variant={isSmall ? 'labelStrong' : 'bodyStrong'} color={colors.content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  main: { minHeight: sizes.mainButton, paddingHorizontal: spacing.lg },
  medium: { paddingHorizontal: spacing.xl },
  small: { gap: 6, paddingHorizontal: 10, borderRadius: radius.tile },
  textButton: { paddingHorizontal: 0, backgroundColor: 'transparent' },
  fill: { flexGrow: 1, flexShrink: 1 },
});
