import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, shadows, spacing, useTheme } from '@presentation/theme';
import { describeFailure } from '@shared/failureMessages';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useEntranceProgress } from './useEntranceProgress';

const SUCCESS_DURATION_MS = 3000;
const FAILURE_DURATION_MS = 6000;

interface Toast {
  message: string;
  isFailure: boolean;
}

interface ToastActions {
  showSuccess(message: string): void;
  /** Takes the error of a failed request. */
  showFailure(error: unknown): void;
}

const ToastContext = createContext<ToastActions | null>(null);

function ToastView({ message, isFailure }: Toast): ReactNode {
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const { top } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * 80 }],
  }));
  return (
    <Animated.View role="status" style={[styles.toast, { top: top + spacing.sm }, entranceStyle]}>
      <Icon
        name={isFailure ? 'alert-circle' : 'check-circle'}
        size={22}
        color={isFailure ? colors.danger : hues.green.solid}
      />
      <Text variant="bodyStrong" fill>
        {message}
      </Text>
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [toast, setToast] = useState<Toast | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess: message => setToast({ message, isFailure: false }),
      showFailure: error => setToast({ message: describeFailure(t, error), isFailure: true }),
    }),
    [t],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isFailure ? FAILURE_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <ToastView key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastContext);
  if (!actions) throw new Error('useToast requires a ToastProvider');
  return actions;
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radius.card,
    backgroundColor: colors.raisedSurface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
