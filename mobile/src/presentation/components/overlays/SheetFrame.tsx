import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { brandColors, createThemedStyles, radius, sizes, spacing } from '@presentation/theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Stack';
import { useDragDismissal } from './useDragDismissal';
import { ENTRANCE_DURATION_MS, useEntranceProgress } from './useEntranceProgress';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Leaves the title to `children`. Screen readers still announce it. */
  isTitleHidden?: boolean;
  /** Fills the screen and leaves the margins and scrolling to `children`, usually a `QueryList`. */
  isTall?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Closes on Android's back button, and when a link opens another screen. */
function useDismissal(onClose: () => void): void {
  const navigation = useAppNavigation();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => navigation.addListener('blur', () => closeSheet()), [navigation]);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // The most recently added listener runs first, so the top sheet closes first.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function SheetHeader({
  title,
  subtitle,
  onClose,
}: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.header}>
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <IconButton
        variant="plain"
        icon="close"
        label={t('common.actions.close')}
        onPress={onClose}
      />
    </Row>
  );
}

export function SheetFrame({
  title,
  subtitle,
  isTitleHidden,
  isTall,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const { dragGesture, dragOffset } = useDragDismissal(onClose);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * 240 + dragOffset.get() }],
  }));
  const panel = useRef<ComponentRef<typeof View>>(null);
  useDismissal(onClose);

  // The control that opened the sheet is now hidden from screen readers, so their focus must move.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (panel.current) AccessibilityInfo.sendAccessibilityEvent(panel.current, 'focus');
    }, ENTRANCE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.container, { paddingTop: top + spacing.xxl }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <Animated.View
        ref={panel}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, isTall && styles.tallPanel, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={isTitleHidden && styles.headerlessDragArea}>
            <View style={styles.handle} />
            {!isTitleHidden && <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />}
          </View>
        </GestureDetector>
        {isTall ? (
          <Column fill gap="sm">
            {children}
          </Column>
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: brandColors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  tallPanel: { flexGrow: 1 },
  // Without a header, the drag area reaches over the top of the content.
  headerlessDragArea: {
    zIndex: 1,
    paddingBottom: sizes.touchTarget,
    marginBottom: -sizes.touchTarget,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  header: { marginLeft: spacing.lg, marginRight: spacing.xs, marginBottom: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
