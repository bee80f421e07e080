import type { MemberSummary, Section } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCreateEnrollmentMutation, useRosterQuery } from '@hooks/courses/sectionQueries';
import { Badge, MemberPickerSheet, Notice, Text, useConfirmation } from '@presentation/components';
import { useTheme } from '@presentation/theme';
import { describeFailure } from '@shared/failureMessages';
import { describeSeats } from '../courses/sectionLabels';
import { getScheduleConflicts, ScheduleConflictList } from './ScheduleConflictList';

type RequestStatus = 'saving' | 'saved' | 'failed';

/** Enrolls each student as they are chosen, and stays open for the next one. */
export function AddStudentsSheet({
  section,
  onClose,
}: {
  section: Section;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const roster = useRosterQuery(section.id).data ?? [];
  const createEnrollment = useCreateEnrollmentMutation();
  const showConfirmation = useConfirmation();
  const [statusByStudentId, setStatusByStudentId] = useState<Record<string, RequestStatus>>({});
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);

  async function enrollStudent(studentId: string, overrideConflict: boolean): Promise<void> {
    const setStatus = (status: RequestStatus): void =>
      setStatusByStudentId(current => ({ ...current, [studentId]: status }));
    setStatus('saving');
    try {
      await createEnrollment.mutateAsync({ sectionId: section.id, studentId, overrideConflict });
      setStatus('saved');
    } catch (error) {
      setStatus('failed');
      throw error;
    }
  }

  function explainFailure({ id, fullName }: MemberSummary, error: unknown): void {
    const conflicts = getScheduleConflicts(error);
    if (!conflicts) {
      setFailure({ title: fullName, message: describeFailure(t, error) });
      return;
    }
    showConfirmation({
      icon: 'calendar-alert-outline',
      tone: 'warning',
      title: t('enrollments.conflictTitle'),
      message: t('enrollments.conflictMessage', { name: fullName }),
      details: <ScheduleConflictList conflicts={conflicts} />,
      action: { label: t('enrollments.enrollAnyway'), onConfirm: () => enrollStudent(id, true) },
    });
  }

  function renderStatus({ id }: MemberSummary): ReactNode {
    const status = statusByStudentId[id];
    if (status === 'saving') {
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
    }
    const isEnrolled = status === 'saved' || roster.some(({ studentId }) => studentId === id);
    return isEnrolled && <Badge hue="green" icon="check" label={t('enrollments.enrolled')} />;
  }

  return (
    <MemberPickerSheet
      title={t('enrollments.addStudents')}
      role="student"
      renderStatus={renderStatus}
      onClose={onClose}
      onSelect={student => {
        setFailure(null);
        enrollStudent(student.id, false).catch((error: unknown) => explainFailure(student, error));
      }}
    >
      <Text variant="label" aria-live="polite">
        {describeSeats(t, section)}
      </Text>
      {failure && <Notice tone="error" {...failure} />}
    </MemberPickerSheet>
  );
}
