import { canEditAttendance, type Section } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NumberedSession } from '@core/attendance';
import { useAttendanceActions } from '@hooks/attendance/useAttendanceActions';
import { useSession } from '@hooks/auth/useSession';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useCampusDate } from '@hooks/useCampusDate';
import { useFormatter } from '@hooks/useFormatter';
import {
  Button,
  DateTimePrompt,
  IconButton,
  Row,
  useConfirmation,
  useMenu,
  type MenuItem,
} from '@presentation/components';

interface OpenSessionButtonsProps {
  section: Section;
  sessions: NumberedSession[];
}

export function OpenSessionButtons({ section, sessions }: OpenSessionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { role } = useSession().member;
  const navigation = useAppNavigation();
  const today = useCampusDate();
  const { openSession } = useAttendanceActions(section);
  const showMenu = useMenu();
  const showConfirmation = useConfirmation();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function showSession(sessionId: string): void {
    navigation.navigate('AttendanceSession', { sectionId: section.id, sessionId });
  }

  function offerSessions(date: string, existingSessions: NumberedSession[]): void {
    showMenu({
      title: formatDate(date, 'weekdayDayMonth'),
      subtitle: t('attendance.dateHasSession'),
      items: [
        ...existingSessions.map(({ id, number }): MenuItem => ({
          icon: 'account-check-outline',
          label: t('attendance.continueMeeting', { number }),
          onPress: () => showSession(id),
        })),
        {
          icon: 'plus',
          label: t('attendance.anotherMeeting'),
          description: t('attendance.anotherMeetingHint'),
          onPress: () => showSession(openSession(date)),
        },
      ],
    });
  }

  function openDate(date: string): void {
    const existingSessions = sessions.filter(session => session.date === date);
    if (!canEditAttendance(role, date, today)) {
      showConfirmation({
        icon: 'lock-outline',
        tone: 'warning',
        title: t('attendance.lockedTitle'),
        message: t('errors.codes.attendance_locked'),
      });
    } else if (existingSessions.length > 0) {
      offerSessions(date, existingSessions);
    } else {
      showSession(openSession(date));
    }
  }

  return (
    <Row gap="sm">
      <Button
        fill
        icon="account-check-outline"
        label={t('attendance.takeToday')}
        onPress={() => openDate(today)}
      />
      <IconButton
        icon="calendar-outline"
        label={t('attendance.otherDate')}
        onPress={() => setIsPickingDate(true)}
      />
      {isPickingDate && (
        <DateTimePrompt
          mode="date"
          title={t('attendance.meetingDate')}
          initialValue={today}
          onClose={() => setIsPickingDate(false)}
          onConfirm={date => {
            setIsPickingDate(false);
            openDate(date);
          }}
        />
      )}
    </Row>
  );
}
