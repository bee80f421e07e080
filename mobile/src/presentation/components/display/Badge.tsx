import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, useTheme, type Hue } from '@presentation/theme';
import { Row } from '../layout/Stack';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  hue?: Hue;
  icon?: IconName;
}

/** In a `Column`, wrap it in a `Row` to keep its own width. */
export function Badge({ label, hue = 'gray', icon }: BadgeProps): ReactNode {
  const { container, text } = useTheme().hues[hue];
  return (
    <Row gap="xs" paddingX="sm" style={[styles.badge, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="badge" color={text} numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Row>
  );
}

/** Marks content that is still in the pending queue. */
export function PendingBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge hue="amber" icon="clock-outline" label={t('common.offline.pending')} />;
}

const styles = StyleSheet.create({
  badge: { minHeight: 22, maxWidth: '100%', borderRadius: radius.pill },
});
