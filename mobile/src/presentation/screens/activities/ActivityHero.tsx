import type { Activity } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { Badge, Touchable, useTopInset } from '@presentation/components';
import { brandColors, radius, spacing } from '@presentation/theme';
import { ActivityArt } from './ActivityArt';

/** The height between the status bar and the content sheet. */
export function getHeroHeight({ posterUrl }: Activity): number {
  return posterUrl ? 220 : 160;
}

export function ActivityHero({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const topInset = useTopInset();
  const { category, posterUrl, title } = activity;
  const style = { height: topInset + getHeroHeight(activity) + radius.sheet };
  if (!posterUrl) return <ActivityArt category={category} posterUrl={null} style={style} />;

  const label = t('activities.detail.viewPoster');
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('ImageViewer', { uri: posterUrl, title })}
    >
      <ActivityArt category={category} posterUrl={posterUrl} style={style}>
        {/* Keeps the light status bar readable on a light poster. */}
        <View style={[styles.statusBarScrim, { height: 2 * topInset }]} />
        <View style={styles.badge}>
          <Badge icon="arrow-expand" label={label} />
        </View>
      </ActivityArt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { backgroundImage: `linear-gradient(${brandColors.scrim} 30%, transparent)` },
  badge: { position: 'absolute', right: spacing.lg, bottom: radius.sheet + spacing.md },
});
