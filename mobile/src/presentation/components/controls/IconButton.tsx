import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  brandColors,
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '@presentation/theme';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `overlay` is for use on a hero or a poster. */
  variant?: 'outlined' | 'primary' | 'overlay' | 'plain';
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const iconColor = {
    outlined: colors.text,
    primary: colors.onPrimary,
    overlay: brandColors.onHero,
    plain: colors.textSecondary,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={iconColor} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="badge"
            color={brandColors.onHero}
            maxFontSizeMultiplier={1}
            numberOfLines={1}
          >
            {badgeCount > 99 ? '99+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  overlay: { backgroundColor: brandColors.heroButton },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: brandColors.alert,
  },
}));
