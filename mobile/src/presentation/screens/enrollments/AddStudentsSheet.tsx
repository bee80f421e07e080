import type { MemberSummary, Section } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateEnrollmentMutation, useRosterQuery } from '@hooks/courses/sectionQueries';
import { Badge, MemberPickerSheet, Text, useConfirmation } from '@presentation/components';
import { describeSeats } from '../courses/sectionLabels';
import { getScheduleConflicts, ScheduleConflictList } from './ScheduleConflictList';

/** Enrolls each student as they are chosen, and stays open for the next one. */
export function AddStudentsSheet({
  section,
  onClose,
}: {
  section: Section;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const roster = useRosterQuery(section.id).data ?? [];
  const createEnrollment = useCreateEnrollmentMutation();
  const showConfirmation = useConfirmation();
  // These show as enrolled before the roster has been reloaded.
  const [addedIds, setAddedIds] = useState<string[]>([]);

  async function enrollStudent(studentId: string, overrideConflict: boolean): Promise<void> {
    await createEnrollment.mutateAsync({ sectionId: section.id, studentId, overrideConflict });
    setAddedIds(ids => [...ids, studentId]);
  }

  function offerOverride({ id, fullName }: MemberSummary, error: unknown): void {
    const conflicts = getScheduleConflicts(error);
    if (!conflicts) throw error;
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
    const isEnrolled = addedIds.includes(id) || roster.some(({ studentId }) => studentId === id);
    return isEnrolled && <Badge hue="green" icon="check" label={t('enrollments.enrolled')} />;
  }

  return (
    <MemberPickerSheet
      title={t('enrollments.addStudents')}
      role="student"
      renderStatus={renderStatus}
      onClose={onClose}
      onSelect={student =>
        enrollStudent(student.id, false).catch((error: unknown) => offerOverride(student, error))
      }
    >
      <Text variant="label" aria-live="polite">
        {describeSeats(t, section)}
      </Text>
    </MemberPickerSheet>
  );
}
