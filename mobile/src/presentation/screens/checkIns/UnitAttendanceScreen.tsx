import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countAttendance,
  countAttendanceByUnit,
  type AttendanceCount,
  type UnitAttendance,
} from '@core/checkIns';
import type { ScreenProps } from '@core/routes';
import { useActivityQuery } from '@hooks/activities/activityQueries';
import { useRegistrantsQuery } from '@hooks/checkIns/checkInQueries';
import { useCheckInWrites } from '@hooks/checkIns/useCheckInWrites';
import {
  Column,
  ProgressBar,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
  Stat,
  Text,
} from '@presentation/components';
import { AttendanceTotals } from './AttendanceTotals';

function formatRate({ checkInCount, registrationCount }: AttendanceCount): string {
  return `${Math.round((100 * checkInCount) / registrationCount)}%`;
}

function UnitRow({ attendance }: { attendance: UnitAttendance }): ReactNode {
  const { t } = useTranslation();
  const { unit, checkInCount, registrationCount } = attendance;
  return (
    <Column accessible gap="sm" paddingX="lg" paddingY="md">
      <Row gap="md">
        <Column fill>
          <Text variant="bodyStrong">{unit || t('checkIns.units.noUnit')}</Text>
          <Text variant="secondary">
            {t('checkIns.checkedInOfTotal', { checkInCount, registrationCount })}
          </Text>
        </Column>
        <Text variant="heading">{formatRate(attendance)}</Text>
      </Row>
      <ProgressBar hue="green" fraction={checkInCount / registrationCount} />
    </Column>
  );
}

export function UnitAttendanceScreen({ route }: ScreenProps<'UnitAttendance'>): ReactNode {
  const { t } = useTranslation();
  const { activityId } = route.params;
  const activity = useActivityQuery(activityId).data;
  const query = useRegistrantsQuery(activityId);
  const writes = useCheckInWrites(activityId);
  const totals = countAttendance(query.data ?? [], writes);

  return (
    <Screen header={<ScreenHeader title={t('checkIns.units.title')} subtitle={activity?.title} />}>
      <QueryList
        query={query}
        items={query.data && countAttendanceByUnit(query.data, writes)}
        getKey={({ unit }) => `unit:${unit}`}
        renderItem={attendance => <UnitRow attendance={attendance} />}
        header={
          totals.registrationCount > 0 && (
            <AttendanceTotals {...totals}>
              <Stat value={formatRate(totals)} label={t('checkIns.units.rate')} />
            </AttendanceTotals>
          )
        }
        empty={{
          icon: 'chart-box-outline',
          title: t('checkIns.filters.all.emptyTitle'),
          message: t('checkIns.units.emptyMessage'),
        }}
      />
    </Screen>
  );
}
