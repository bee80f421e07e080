import {
  ATTENDANCE_STATUSES,
  isAttendanceRateLow,
  MIN_ATTENDANCE_RATE_PCT,
  XLSX_MIME_TYPE,
} from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rankStudentsByRate, type StudentTotal } from '@core/attendance';
import { getSectionTitle } from '@core/names';
import type { ScreenProps } from '@core/routes';
import { getAttendanceExportUrl } from '@data/api/attendance';
import { useAttendanceTotalsQuery } from '@hooks/attendance/attendanceQueries';
import { useRosterQuery, useSectionQuery } from '@hooks/courses/sectionQueries';
import { useLanguage } from '@hooks/useLanguage';
import {
  Badge,
  MemberRow,
  MissingRecordScreen,
  OnlineButton,
  QueryList,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
  useFileDownload,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { formatRate } from './formatRate';

function StudentTotalRow({ student, counts, ratePct }: StudentTotal): ReactNode {
  const { t } = useTranslation();
  const countTexts = ATTENDANCE_STATUSES.map(
    status =>
      counts[status] > 0 && t(`attendance.statusCounts.${status}`, { markCount: counts[status] }),
  );
  return (
    <MemberRow
      member={student}
      subtitle={joinDetails(...countTexts) || t('attendance.unmarked')}
      trailing={
        isAttendanceRateLow(ratePct) ? (
          <Badge hue="rose" icon="alert-outline" label={formatRate(ratePct)} />
        ) : (
          <Text variant="bodyStrong">{formatRate(ratePct)}</Text>
        )
      }
    />
  );
}

function ExportButton({ sectionId, title }: { sectionId: string; title: string }): ReactNode {
  const { t } = useTranslation();
  const { saveFile } = useFileDownload();
  const workbook = {
    fileUrl: getAttendanceExportUrl(sectionId, useLanguage()),
    fileName: `${t('attendance.title')} ${title}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
  };
  return (
    <OnlineButton
      variant="tonal"
      icon="tray-arrow-down"
      label={t('attendance.export')}
      onPress={() => saveFile(workbook)}
    />
  );
}

export function AttendanceReportScreen({ route }: ScreenProps<'AttendanceReport'>): ReactNode {
  const { t } = useTranslation();
  const { sectionId } = route.params;
  const sectionQuery = useSectionQuery(sectionId);
  const rosterQuery = useRosterQuery(sectionId);
  const totalsQuery = useAttendanceTotalsQuery(sectionId);
  const [filter, setFilter] = useState<'all' | 'low'>('all');
  const title = t('attendance.report');
  if (!sectionQuery.data || !rosterQuery.data || !totalsQuery.data) {
    return (
      <MissingRecordScreen
        title={title}
        skeleton="rows"
        queries={[sectionQuery, rosterQuery, totalsQuery]}
      />
    );
  }

  const sectionTitle = getSectionTitle(sectionQuery.data);
  const totals = rankStudentsByRate(rosterQuery.data, totalsQuery.data);
  const lowTotals = totals.filter(total => isAttendanceRateLow(total.ratePct));
  const minimum = MIN_ATTENDANCE_RATE_PCT;
  const emptyState = totals.length === 0 ? 'noStudents' : 'noneLow';
  return (
    <Screen
      header={
        <ScreenHeader title={title} subtitle={sectionTitle}>
          <SegmentedControl
            choices={[
              { value: 'all', label: `${t('common.all')} (${totals.length})` },
              {
                value: 'low',
                label: `${t('attendance.underMinimum', { minimum })} (${lowTotals.length})`,
              },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </ScreenHeader>
      }
      footer={totals.length > 0 && <ExportButton sectionId={sectionId} title={sectionTitle} />}
    >
      <QueryList
        query={totalsQuery}
        items={filter === 'all' ? totals : lowTotals}
        getKey={total => total.student.id}
        renderItem={total => <StudentTotalRow {...total} />}
        empty={{
          icon: 'account-group-outline',
          title: t(`attendance.${emptyState}Title`),
          message: t(`attendance.${emptyState}Message`, { minimum }),
        }}
      />
    </Screen>
  );
}
