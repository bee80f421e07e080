import type { ImportChange, ImportIssue, ImportReport } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getImportOutcome, listReportGroups, type ReportGroup } from '@core/imports';
import { useFormatter } from '@hooks/useFormatter';
import {
  Card,
  Column,
  FilterChips,
  IconTile,
  Notice,
  QueryList,
  Row,
  Text,
  type QueryState,
} from '@presentation/components';
import { ChangeRow, IssueRow } from './ReportRows';

const tileByOutcome = {
  ready: { icon: 'file-table-outline', hue: 'indigo' },
  refused: { icon: 'file-alert-outline', hue: 'rose' },
  upToDate: { icon: 'check-circle-outline', hue: 'gray' },
  applied: { icon: 'check-circle-outline', hue: 'green' },
} as const;

interface ReportSummaryProps {
  report: ImportReport;
  /** Hidden while the file has errors, because they would not be saved. */
  totals: { label: string; count: number }[];
}

interface ReportListProps extends ReportSummaryProps {
  query: QueryState;
  /** Shown under the summary. */
  notice?: ReactNode;
}

function ReportSummary({ report, totals }: ReportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const outcome = getImportOutcome(report);
  return (
    <Card gap="md">
      <Row gap="md" aria-live="polite">
        <IconTile {...tileByOutcome[outcome]} size={48} />
        <Column fill>
          <Text role="heading" variant="heading">
            {t(`imports.outcomes.${outcome}.title`)}
          </Text>
          <Text variant="secondary">{t(`imports.outcomes.${outcome}.message`)}</Text>
        </Column>
      </Row>
      {outcome !== 'refused' && (
        <Row wrap gap="lg">
          {totals.map(({ label, count }) => (
            <Column key={label} accessible style={styles.total}>
              <Text variant="headline">{formatNumber(count)}</Text>
              <Text variant="secondary">{label}</Text>
            </Column>
          ))}
        </Row>
      )}
      {report.ignoredColumns.length > 0 && (
        <Text variant="secondary">
          {t('imports.ignoredColumns', { names: report.ignoredColumns.join(', ') })}
        </Text>
      )}
    </Card>
  );
}

export function ReportList({ query, report, totals, notice }: ReportListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [selectedName, setSelectedName] = useState<ReportGroup['name']>();
  const groups = listReportGroups(report);
  const group = groups.find(({ name }) => name === selectedName) ?? groups[0];
  const entries: (ImportIssue | ImportChange)[] = group ? report[group.name] : [];
  const totalCount = group?.totalCount ?? 0;
  const describeGroup = (reportGroup: ReportGroup): string =>
    `${t(`imports.groups.${reportGroup.name}`)} (${formatNumber(reportGroup.totalCount)})`;

  return (
    <QueryList
      query={query}
      items={entries.map((entry, index) => ({ key: `${group?.name}-${index}`, entry }))}
      getKey={({ key }) => key}
      renderItem={({ entry }) =>
        'code' in entry ? (
          <IssueRow issue={entry} hue={group?.name === 'errors' ? 'rose' : 'amber'} />
        ) : (
          <ChangeRow {...entry} />
        )
      }
      header={
        <>
          <ReportSummary report={report} totals={totals} />
          {report.ignoredSheets.length > 0 && (
            <Notice
              tone="warning"
              message={t('imports.ignoredSheets', { names: report.ignoredSheets.join(', ') })}
            />
          )}
          {notice}
          {group && groups.length === 1 && (
            <Text role="heading" variant="heading">
              {describeGroup(group)}
            </Text>
          )}
          {group && groups.length > 1 && (
            <FilterChips
              choices={groups.map(choice => ({
                value: choice.name,
                label: describeGroup(choice),
              }))}
              value={group.name}
              onChange={setSelectedName}
            />
          )}
        </>
      }
      footer={
        totalCount > entries.length && (
          <Text variant="secondary" align="center">
            {t('imports.truncated', {
              shown: formatNumber(entries.length),
              total: formatNumber(totalCount),
            })}
          </Text>
        )
      }
    />
  );
}

// The equal widths of `Stat` would break a six-digit count across two lines.
const styles = StyleSheet.create({ total: { flexGrow: 1 } });
