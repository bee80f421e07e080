import { ATTENDANCE_STATUSES, type AttendanceStatus, type MemberSummary } from '@sivitas/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '@presentation/components';
import { brandColors, radius, sizes, spacing, useTheme } from '@presentation/theme';
import { appearanceByStatus } from './statusAppearance';

interface MarkRowProps {
  student: MemberSummary;
  status: AttendanceStatus | undefined;
  isEditable: boolean;
  onMark(student: MemberSummary, status: AttendanceStatus): void;
}

/** Memoized, so that one tap renders one row. `onMark` must keep its identity. */
export const MarkRow = memo(function MarkRow({
  student,
  status,
  isEditable,
  onMark,
}: MarkRowProps): ReactNode {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const unselectedColor = isEditable ? hues.gray.container : undefined;
  return (
    <Row paddingY="sm" paddingX="sm">
      <Column fill style={styles.student}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {student.fullName}
        </Text>
        <Text variant="secondary" numberOfLines={1} ellipsizeMode="head">
          {student.memberNumber}
        </Text>
      </Column>
      <Row role="radiogroup">
        {ATTENDANCE_STATUSES.map(option => {
          const { hue, icon } = appearanceByStatus[option];
          const isSelected = option === status;
          const backgroundColor = isSelected ? hues[hue].strong : unselectedColor;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={`${student.fullName}: ${t(`attendance.statuses.${option}`)}`}
              aria-checked={isSelected}
              disabled={!isEditable}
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
    </Row>
  );
});

const styles = StyleSheet.create({
  student: { marginHorizontal: 6 },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xxs },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
