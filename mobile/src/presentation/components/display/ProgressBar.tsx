import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { brandColors, radius, useTheme, type Hue } from '@presentation/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  hue?: Hue | 'onHero';
}

/** Decorative: state the figure in text beside it. */
export function ProgressBar({ fraction, hue = 'indigo' }: ProgressBarProps): ReactNode {
  const { colors, hues } = useTheme();
  const trackColor = hue === 'onHero' ? brandColors.heroTrack : colors.muted;
  const barColor = hue === 'onHero' ? brandColors.onHero : hues[hue].solid;
  const percentage = Math.min(1, Math.max(0, fraction || 0)) * 100;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: trackColor }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: barColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
