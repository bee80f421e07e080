import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing, useTheme } from '@presentation/theme';
import { BottomInsetContext, useBottomInset, useHasStatusBanner, useTopInset } from './insets';
import { Column } from './Stack';
import { StatusBanner } from './StatusBanner';
import { useStatusBarStyle } from './useStatusBarStyle';

interface FooterLayoutProps {
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

interface ScreenProps extends FooterLayoutProps {
  header?: ReactNode;
  /** The color behind the status bar and the header. */
  headerColor?: string;
  /** Lets dark content extend under the status bar. Offset that content by `useTopInset()`. */
  isImmersive?: boolean;
}

/** Content above an optional footer. `Screen` includes it; a tab inside a screen can use it too. */
export function FooterLayout({ footer, children }: FooterLayoutProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Column fill>
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <Column fill>{children}</Column>
      </BottomInsetContext>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </Column>
  );
}

/** The frame of every screen: status bar, offline banner, safe areas and keyboard avoidance. */
export function Screen({
  header,
  headerColor,
  isImmersive,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const topInset = useTopInset();
  const hasBanner = useHasStatusBanner();
  const isFocused = useIsFocused();
  const route = useRoute();
  useStatusBarStyle(isDark || hasBanner || isImmersive ? 'light' : 'dark');

  return (
    <KeyboardAvoidingView
      testID={`screen-${route.name}`}
      // Edge-to-edge Android does not resize the window, so both platforms need padding.
      behavior="padding"
      // The keyboard covers the bottom inset that the content already leaves free.
      keyboardVerticalOffset={-bottom}
      // The second tap of a double tap must not navigate again during the transition.
      style={[styles.screen, !isFocused && styles.unfocused]}
      // Otherwise changing pointerEvents unflattens this view, which reattaches its native children.
      collapsable={false}
    >
      {hasBanner && <StatusBanner />}
      <View style={{ paddingTop: isImmersive ? 0 : topInset, backgroundColor: headerColor }}>
        {header}
      </View>
      <FooterLayout footer={footer}>{children}</FooterLayout>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  unfocused: { pointerEvents: 'none' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
