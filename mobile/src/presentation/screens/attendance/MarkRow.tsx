import { ATTENDANCE_STATUSES, type AttendanceStatus, type MemberSummary } from '@sivitas/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '@presentation/components';
import { brandColors, radius, sizes, spacing, useTheme } from '@presentation/theme';
import { appearanceByStatus } from './statusAppearance';
import { StatusBadge } from './StatusBadge';

interface MarkRowProps {
  student: MemberSummary;
  status: AttendanceStatus | undefined;
  isEditable: boolean;
  onMark(student: MemberSummary, status: AttendanceStatus): void;
}

function StatusOptions({ student, status, onMark }: Omit<MarkRowProps, 'isEditable'>): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  return (
    <Row role="radiogroup">
      {ATTENDANCE_STATUSES.map(option => {
        const { hue, icon } = appearanceByStatus[option];
        const isSelected = option === status;
        const backgroundColor = isSelected ? hues[hue].strong : hues.gray.container;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${student.fullName}: ${t(`attendance.statuses.${option}`)}`}
            aria-checked={isSelected}
            onPress={() => isSelected || onMark(student, option)}
            style={styles.target}
          >
            <View style={[styles.option, { backgroundColor }]}>
              <Icon name={icon} color={isSelected ? brandColors.onHero : undefined} />
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** Memoized, so that one tap renders one row. `onMark` must keep its identity. */
export const MarkRow = memo(function MarkRow({
  student,
  status,
  isEditable,
  onMark,
}: MarkRowProps): ReactNode {
  return (
    <Row paddingY="sm" paddingX="sm">
      <Column fill style={styles.inset}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {student.fullName}
        </Text>
        <Text variant="secondary" numberOfLines={1} ellipsizeMode="head">
          {student.memberNumber}
        </Text>
      </Column>
      {isEditable ? (
        <StatusOptions student={student} status={status} onMark={onMark} />
      ) : (
        <View style={styles.inset}>
          <StatusBadge status={status} />
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  inset: { marginHorizontal: 6 },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xxs },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
