import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@presentation/theme';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Stack';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** An `IconTile`, `DateTile` or `Avatar`. */
  leading?: ReactNode;
  /** A badge or a value. A pressable row shows a chevron unless this, or `action`, is set. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside its pressable area. */
  action?: ReactNode;
  onPress?(): void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
      {onPress && trailing === undefined && !action && <Icon name="chevron-right" />}
    </>
  );
  const style = [styles.content, Boolean(action) && styles.besideAction];

  return (
    <Row>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  besideAction: { paddingRight: spacing.xs },
  action: { paddingRight: spacing.sm },
});
