import type { Assignment } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSectionTitle } from '@core/names';
import type { ScreenProps } from '@core/routes';
import {
  useAssignmentsQuery,
  useRemoveAssignmentMutation,
} from '@hooks/assignments/assignmentQueries';
import { useSectionQuery } from '@hooks/courses/sectionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  MenuButton,
  MissingRecordScreen,
  Screen,
  ScreenHeader,
  useConfirmation,
  useMenu,
} from '@presentation/components';
import { StudentAssignment } from './StudentAssignment';
import { SubmissionList } from './SubmissionList';

function AssignmentMenuButton({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const removeAssignment = useRemoveAssignmentMutation();
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();
  const { id: assignmentId, sectionId, title, progress } = assignment;

  function confirmDeletion(): void {
    showConfirmation({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('assignments.deleteTitle'),
      message: t('assignments.deleteMessage', { title }),
      action: {
        label: t('common.actions.delete'),
        successMessage: t('assignments.deleted'),
        onConfirm: () => removeAssignment.mutateAsync(assignmentId).then(() => navigation.goBack()),
      },
    });
  }

  function showOptions(): void {
    showMenu({
      title,
      items: [
        {
          icon: 'pencil-outline',
          label: t('assignments.editTitle'),
          needsConnection: true,
          onPress: () => navigation.navigate('AssignmentForm', { sectionId, assignmentId }),
        },
        progress?.submittedCount === 0 && {
          icon: 'trash-can-outline',
          label: t('assignments.delete'),
          isDestructive: true,
          needsConnection: true,
          onPress: confirmDeletion,
        },
      ],
    });
  }

  return <MenuButton onPress={showOptions} />;
}

export function AssignmentDetailScreen({ route }: ScreenProps<'AssignmentDetail'>): ReactNode {
  const { t } = useTranslation();
  const { sectionId, assignmentId } = route.params;
  const sectionQuery = useSectionQuery(sectionId);
  const assignmentsQuery = useAssignmentsQuery(sectionId);
  const section = sectionQuery.data;
  const assignment = assignmentsQuery.data?.find(({ id }) => id === assignmentId);
  const title = t('assignments.assignment');
  if (!section || !assignment) {
    return <MissingRecordScreen title={title} queries={[sectionQuery, assignmentsQuery]} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={getSectionTitle(section)}
          actions={section.canManage && <AssignmentMenuButton assignment={assignment} />}
        />
      }
    >
      {section.canManage ? (
        <SubmissionList section={section} assignment={assignment} />
      ) : (
        <StudentAssignment section={section} assignment={assignment} query={assignmentsQuery} />
      )}
    </Screen>
  );
}
