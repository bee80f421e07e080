import {
  canEditAttendance,
  type AttendanceStatus,
  type Enrollment,
  type MemberSummary,
  type Section,
} from '@sivitas/contract';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyPendingMarks, countStatuses, type NumberedSession } from '@core/attendance';
import { getSectionTitle, matchesMemberSearch } from '@core/names';
import type { ScreenProps } from '@core/routes';
import { useAttendanceSessions, useMarksQuery } from '@hooks/attendance/attendanceQueries';
import { useAttendanceActions } from '@hooks/attendance/useAttendanceActions';
import { useSession } from '@hooks/auth/useSession';
import { useRosterQuery, useSectionQuery } from '@hooks/courses/sectionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCampusDate } from '@hooks/useCampusDate';
import { useFormatter } from '@hooks/useFormatter';
import { useIsKeyboardShown } from '@hooks/useIsKeyboardShown';
import {
  Button,
  MissingRecordScreen,
  Notice,
  PendingBadge,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
  type QueryState,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { RefusedWritesNotice } from '../pendingWrites/RefusedWritesNotice';
import { MarkRow } from './MarkRow';
import { SessionMenuButton } from './SessionMenuButton';
import { StatusTotals } from './StatusTotals';

const MIN_SEARCHABLE_STUDENT_COUNT = 50;

interface SessionProps {
  session: NumberedSession;
  isEditable: boolean;
}

function SessionAction({ session, isEditable }: SessionProps): ReactNode {
  if (session.writes.some(write => write.refusalCode === null)) {
    // With large text the badge wraps, which leaves room for the title.
    return (
      <View style={{ maxWidth: 144 }}>
        <PendingBadge />
      </View>
    );
  }
  return isEditable && session.isOnServer && <SessionMenuButton session={session} />;
}

function SessionNotice({ session, isEditable }: SessionProps): ReactNode {
  const { t } = useTranslation();
  if (isEditable || session.writes.some(write => write.refusalCode)) {
    return <RefusedWritesNotice writes={session.writes} />;
  }
  return (
    <Notice tone="neutral" icon="lock-outline" message={t('errors.codes.attendance_locked')} />
  );
}

interface MarkRestButtonProps {
  unmarkedCount: number;
  studentCount: number;
  onMarkRest(): void;
}

function MarkRestButton({
  unmarkedCount,
  studentCount,
  onMarkRest,
}: MarkRestButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (unmarkedCount === 0) {
    return <Button label={t('common.actions.done')} onPress={navigation.goBack} />;
  }
  const label =
    unmarkedCount === studentCount
      ? t('attendance.markAll')
      : t('attendance.markRest', { count: unmarkedCount });
  return <Button variant="tonal" icon="check-all" label={label} onPress={onMarkRest} />;
}

interface SessionRosterProps {
  section: Section;
  session: NumberedSession;
  rosterQuery: QueryState<Enrollment[]>;
}

function SessionRoster({ section, session, rosterQuery }: SessionRosterProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { markStudents } = useAttendanceActions(section);
  const marksQuery = useMarksQuery(section.id, session);
  // On a small phone, the totals and the footer would leave no room for matches above the keyboard.
  const isKeyboardShown = useIsKeyboardShown();
  const [searchText, setSearchText] = useState('');
  const isEditable = canEditAttendance(useSession().member.role, session.date, useCampusDate());

  // Undefined until the saved marks are known, because marking the rest would overwrite them.
  const savedStatuses = session.isOnServer ? marksQuery.data : {};
  const statuses = savedStatuses && applyPendingMarks(savedStatuses, session.writes);
  const students = rosterQuery.data?.map(enrollment => enrollment.student) ?? [];
  const unmarkedStudents = students.filter(student => !statuses?.[student.id]);
  const matchingStudents = students.filter(student => matchesMemberSearch(student, searchText));
  const markStudent = useCallback(
    (student: MemberSummary, status: AttendanceStatus) =>
      markStudents(session.id, [student], status),
    [markStudents, session.id],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('attendance.meeting', { number: session.number })}
          subtitle={joinDetails(formatDate(session.date, 'weekdayShort'), getSectionTitle(section))}
          actions={<SessionAction session={session} isEditable={isEditable} />}
        >
          {!isKeyboardShown && (
            <StatusTotals
              counts={
                statuses ? countStatuses(students.map(({ id }) => statuses[id])) : session.counts
              }
            />
          )}
          <SessionNotice session={session} isEditable={isEditable} />
        </ScreenHeader>
      }
      footer={
        isEditable &&
        !isKeyboardShown &&
        statuses && (
          <MarkRestButton
            unmarkedCount={unmarkedStudents.length}
            studentCount={students.length}
            onMarkRest={() => markStudents(session.id, unmarkedStudents, 'present')}
          />
        )
      }
    >
      <QueryList
        query={session.isOnServer ? marksQuery : rosterQuery}
        items={statuses && matchingStudents}
        getKey={student => student.id}
        renderItem={student => (
          <MarkRow
            student={student}
            status={statuses?.[student.id]}
            isEditable={isEditable}
            onMark={markStudent}
          />
        )}
        searchText={searchText}
        header={
          students.length >= MIN_SEARCHABLE_STUDENT_COUNT && (
            <SearchField placeholder={t('attendance.search')} onSearch={setSearchText} />
          )
        }
        empty={{
          icon: 'account-group-outline',
          title: t('attendance.noStudentsTitle'),
          message: t('attendance.noStudentsMessage'),
        }}
      />
    </Screen>
  );
}

export function AttendanceSessionScreen({ route }: ScreenProps<'AttendanceSession'>): ReactNode {
  const { t } = useTranslation();
  const { sectionId, sessionId } = route.params;
  const sectionQuery = useSectionQuery(sectionId);
  const rosterQuery = useRosterQuery(sectionId);
  const { query: sessionsQuery, sessions } = useAttendanceSessions(sectionId);
  const session = sessions?.find(({ id }) => id === sessionId);
  if (!sectionQuery.data || !rosterQuery.data || !session) {
    return (
      <MissingRecordScreen
        title={t('attendance.title')}
        skeleton="rows"
        queries={[sectionQuery, rosterQuery, sessionsQuery]}
      />
    );
  }
  return <SessionRoster section={sectionQuery.data} session={session} rosterQuery={rosterQuery} />;
}
