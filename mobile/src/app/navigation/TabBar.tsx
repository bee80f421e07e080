import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@hooks/auth/useSession';
import { Icon, Text, Touchable } from '@presentation/components';
import { createThemedStyles, radius, shadows, sizes, spacing, useTheme } from '@presentation/theme';
import { tabDefinitions } from './tabs';

/** The distance from the screen's bottom edge to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  const isAdmin = useSession().member.role === 'admin';
  const visibleTabs = tabDefinitions.filter(tab => tab.name !== 'Admin' || isAdmin);

  return (
    <>
      <View style={[styles.backdrop, { height: bottom + sizes.tabBar / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {visibleTabs.map(({ name, icon, selectedIcon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? colors.primary : colors.textSecondary;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              {isSelected && <View style={styles.indicator} />}
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              {/* Six labels fit a 360-point screen only at their normal size. */}
              <Text
                variant="tab"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={isAdmin ? 1 : 1.2}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Hides the content that scrolls past the bar.
  backdrop: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    right: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
}));
