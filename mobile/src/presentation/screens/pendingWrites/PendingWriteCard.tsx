import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingKind, PendingWrite } from '@core/pendingWrites';
import { useFormatter } from '@hooks/useFormatter';
import { Card, Column, IconTile, Row, Text, type IconName } from '@presentation/components';
import { joinDetails, type Formatter } from '@shared/formatter';
import { DiscardWriteButton, WriteRefusal, WriteStatusBadge } from './WriteStatus';

const iconByKind: Record<PendingKind, IconName> = {
  createThread: 'forum-outline',
  createPost: 'comment-outline',
  openAttendanceSession: 'calendar-check-outline',
  markAttendance: 'clipboard-check-outline',
  checkIn: 'account-check-outline',
};

function describeContent(
  t: TFunction,
  { formatDate }: Formatter,
  { kind, payload }: PendingWrite,
): string {
  switch (kind) {
    case 'createThread':
      return payload.title;
    case 'createPost':
      return payload.body;
    case 'openAttendanceSession':
      return formatDate(payload.date, 'medium');
    case 'markAttendance':
      return payload.marks
        .map(mark => `${mark.studentName}: ${t(`attendance.statuses.${mark.status}`)}`)
        .join('\n');
    case 'checkIn':
      return t(payload.checkedIn ? 'pendingWrites.checkedIn' : 'pendingWrites.checkInUndone', {
        name: payload.memberName,
      });
  }
}

interface PendingWriteCardProps {
  write: PendingWrite;
  /** Whether the write depends on one that the server has refused. */
  isBlocked: boolean;
  now: Date;
}

export function PendingWriteCard({ write, isBlocked, now }: PendingWriteCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={iconByKind[write.kind]} hue={write.refusalCode ? 'rose' : 'amber'} />
        <Column fill>
          <Text role="heading" variant="bodyStrong">
            {t(`pendingWrites.kinds.${write.kind}`)}
          </Text>
          <Text variant="secondary">
            {joinDetails(write.contextLabel, formatter.formatRelativeTime(write.createdAt, now))}
          </Text>
        </Column>
      </Row>
      <Text selectable>{describeContent(t, formatter, write)}</Text>
      {write.refusalCode ? (
        <WriteRefusal write={write} />
      ) : (
        <Row gap="md">
          <Column fill align="flex-start" gap="xs">
            <WriteStatusBadge writes={[write]} />
            {isBlocked && <Text variant="caption">{t('pendingWrites.blocked')}</Text>}
          </Column>
          <DiscardWriteButton write={write} />
        </Row>
      )}
    </Card>
  );
}
