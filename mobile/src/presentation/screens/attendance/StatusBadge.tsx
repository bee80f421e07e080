import type { AttendanceStatus } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@presentation/components';
import { appearanceByStatus } from './statusAppearance';

export function StatusBadge({ status }: { status: AttendanceStatus | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!status) return <Badge label={t('attendance.unmarked')} />;
  return <Badge {...appearanceByStatus[status]} label={t(`attendance.statuses.${status}`)} />;
}
