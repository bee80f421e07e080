import { hasActivityEnded, type ActivityDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCalendarFile } from '@data/api/activities';
import { useNow } from '@hooks/useNow';
import {
  BackButton,
  Column,
  IconButton,
  Row,
  Text,
  useFileDownload,
  useTopInset,
} from '@presentation/components';
import { brandColors, sizes, spacing } from '@presentation/theme';
import { appearanceByCategory } from './appearance';
import { useManagementMenu } from './management';
import { useActivityShare } from './useActivityShare';

export const TOOLBAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface ActivityToolbarProps {
  activity: ActivityDetail;
  /** Once the hero has scrolled away, the toolbar keeps the light status bar readable. */
  isOpaque: boolean;
}

export function ActivityToolbar({ activity, isOpaque }: ActivityToolbarProps): ReactNode {
  const { t } = useTranslation();
  const shareActivity = useActivityShare(activity);
  const { openFile } = useFileDownload();
  const showManagementMenu = useManagementMenu(activity);
  const paddingTop = useTopInset() + spacing.sm;
  const backgroundColor = brandColors.gradients[appearanceByCategory[activity.category].motif].from;
  const isTakingPlace = activity.status === 'open' || activity.status === 'closed';
  const hasEnded = hasActivityEnded(activity, useNow());

  return (
    <Row
      gap="sm"
      paddingX="lg"
      paddingY="sm"
      style={[styles.toolbar, { paddingTop }, isOpaque && { backgroundColor }]}
    >
      <BackButton variant="overlay" />
      <Column fill>
        {isOpaque && (
          <Text variant="bodyStrong" color={brandColors.onHero} numberOfLines={1}>
            {activity.title}
          </Text>
        )}
      </Column>
      {isTakingPlace && !hasEnded && (
        <IconButton
          variant="overlay"
          icon="calendar-plus"
          label={t('activities.detail.addToCalendar')}
          onPress={() => openFile(getCalendarFile(activity))}
        />
      )}
      {isTakingPlace && (
        <IconButton
          variant="overlay"
          icon="share-variant-outline"
          label={t('activities.detail.share')}
          onPress={shareActivity}
        />
      )}
      {activity.canManage && (
        <IconButton
          variant="overlay"
          icon="dots-horizontal"
          label={t('activities.manage.title')}
          onPress={showManagementMenu}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
});
