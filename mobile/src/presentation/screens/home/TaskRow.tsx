import { DAY_MS } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingTask } from '@core/home';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import { Badge, IconTile, ListRow } from '@presentation/components';
import { useCourseHue } from '@presentation/theme';
import { getClassTitle } from './classTitle';

type TaskProps<Type> = { task: Extract<PendingTask, { type: Type }> };

function AttendanceTaskRow({ task: { section, start } }: TaskProps<'attendance'>): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon="account-check-outline" hue={useCourseHue(section.courseId)} />}
      title={t('home.tasks.takeAttendance')}
      subtitle={getClassTitle(section)}
      trailing={<Badge hue="amber" label={t('common.time.todayAt', { time: formatTime(start) })} />}
      onPress={() =>
        navigation.navigate('CourseDetail', { sectionId: section.id, tab: 'attendance' })
      }
    />
  );
}

function DueBadge({ dueAt }: { dueAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const now = useNow();
  const remainingMs = Date.parse(dueAt) - now.getTime();
  if (remainingMs < 0) return <Badge hue="rose" label={t('home.tasks.overdue')} />;
  return (
    <Badge hue={remainingMs < DAY_MS ? 'rose' : 'gray'} label={formatRelativeDay(dueAt, now)} />
  );
}

function AssignmentTaskRow({ task: { section, assignment } }: TaskProps<'assignment'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, title, dueAt, unscoredCount } = assignment;
  return (
    <ListRow
      leading={<IconTile icon="file-document-edit-outline" hue={useCourseHue(section.courseId)} />}
      title={title}
      subtitle={getClassTitle(section)}
      trailing={
        unscoredCount === null ? (
          <DueBadge dueAt={dueAt} />
        ) : (
          <Badge hue="indigo" label={t('home.tasks.unscored', { unscoredCount })} />
        )
      }
      onPress={() =>
        navigation.navigate('AssignmentDetail', { sectionId: section.id, assignmentId: id })
      }
    />
  );
}

function InvitationTaskRow({ task: { invitation } }: TaskProps<'invitation'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon="account-multiple-plus-outline" hue="violet" />}
      title={invitation.groupName}
      subtitle={t('home.tasks.invitedBy', { name: invitation.inviterName })}
      trailing={<Badge hue="violet" label={t('home.tasks.invitation')} />}
      onPress={() => navigation.navigate('GroupDetail', { groupId: invitation.groupId })}
    />
  );
}

export function TaskRow({ task }: { task: PendingTask }): ReactNode {
  switch (task.type) {
    case 'attendance':
      return <AttendanceTaskRow task={task} />;
    case 'assignment':
      return <AssignmentTaskRow task={task} />;
    case 'invitation':
      return <InvitationTaskRow task={task} />;
  }
}
