import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsUnread } from '@hooks/readReceipts/useIsUnread';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import { Column, IconTile, Row, Text, Touchable, type IconName } from '@presentation/components';
import { radius, spacing, useTheme, type Hue } from '@presentation/theme';

interface InboxRowProps {
  icon: IconName;
  hue: Hue;
  /** The source or the kind of the item, shown above its title. */
  label: string;
  title: string;
  item: { id: string; createdAt: string; readAt: string | null };
  onPress(): void;
  children?: ReactNode;
}

/** The layout that announcements and notifications share. */
export function InboxRow({
  icon,
  hue,
  label,
  title,
  item,
  onPress,
  children,
}: InboxRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, hues } = useTheme();
  const { formatRelativeDay } = useFormatter();
  const now = useNow();
  const isUnread = useIsUnread(item);
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconTile icon={icon} hue={hue} />
      <Column fill gap="xxs">
        <Row gap="sm" align="flex-start">
          <Text fill variant="badge" color={hues[hue].text} numberOfLines={2}>
            {label}
          </Text>
          <Row gap="sm">
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {formatRelativeDay(item.createdAt, now)}
            </Text>
            {isUnread && (
              <View
                role="img"
                accessibilityLabel={t('announcements.unread')}
                style={[styles.unreadMark, { backgroundColor: colors.primary }]}
              />
            )}
          </Row>
        </Row>
        <Text variant={isUnread ? 'bodyStrong' : 'body'} color={colors.text} numberOfLines={2}>
          {title}
        </Text>
        {children}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  unreadMark: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
