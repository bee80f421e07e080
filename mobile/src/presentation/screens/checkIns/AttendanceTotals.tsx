import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttendanceCount } from '@core/checkIns';
import { useFormatter } from '@hooks/useFormatter';
import { Card, ProgressBar, Row, Stat } from '@presentation/components';

/** `children` is a third `Stat`. */
export function AttendanceTotals({
  registrationCount,
  checkInCount,
  children,
}: AttendanceCount & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Card gap="md">
      <Row gap="sm" align="flex-start">
        <Stat value={formatNumber(registrationCount)} label={t('checkIns.registered')} />
        <Stat value={formatNumber(checkInCount)} label={t('checkIns.checkedIn')} />
        {children}
      </Row>
      <ProgressBar hue="green" fraction={checkInCount / registrationCount} />
    </Card>
  );
}
