import type { AdminOverview } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminOverviewQuery } from '@hooks/admin/adminQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  IconTile,
  ListRow,
  Notice,
  RowCard,
  Screen,
  ScrollContent,
  Skeleton,
  TabHeader,
  TitledBlock,
  type QueryState,
} from '@presentation/components';
import { describeFailure } from '@shared/failureMessages';
import { SetupChecklist } from './SetupChecklist';
import { TermFigures } from './TermFigures';

const tileByTool = {
  members: { icon: 'account-multiple-outline', hue: 'indigo' },
  terms: { icon: 'calendar-range-outline', hue: 'amber' },
  courses: { icon: 'book-open-page-variant-outline', hue: 'teal' },
  enrollments: { icon: 'account-plus-outline', hue: 'sky' },
  announcement: { icon: 'bullhorn-outline', hue: 'rose' },
  import: { icon: 'file-table-outline', hue: 'green' },
  gradeExport: { icon: 'file-export-outline', hue: 'violet' },
  auditLog: { icon: 'history', hue: 'gray' },
} as const;

function ToolRow({ tool, onPress }: { tool: keyof typeof tileByTool; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...tileByTool[tool]} />}
      title={t(`admin.tools.${tool}.title`)}
      subtitle={t(`admin.tools.${tool}.description`)}
      onPress={onPress}
    />
  );
}

/** A failure here leaves the tools below usable. */
function Summary({ query }: { query: QueryState<AdminOverview> }): ReactNode {
  const { t } = useTranslation();
  const { data: overview, error, refetch } = query;
  if (!overview) {
    return (
      error && (
        <Notice
          tone="warning"
          message={describeFailure(t, error)}
          action={{ label: t('common.actions.retry'), onPress: refetch }}
        />
      )
    );
  }
  const { activeTerm, isCompleteBySetupStep } = overview;
  // An enrollment needs every earlier step.
  return activeTerm && isCompleteBySetupStep.enrollment ? (
    <TermFigures term={activeTerm} overview={overview} />
  ) : (
    <SetupChecklist isCompleteBySetupStep={isCompleteBySetupStep} />
  );
}

function Tools(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <>
      <TitledBlock title={t('admin.manage')}>
        <RowCard>
          <ToolRow tool="members" onPress={() => navigate('Members')} />
          <ToolRow tool="terms" onPress={() => navigate('Terms')} />
          <ToolRow tool="courses" onPress={() => navigate('CourseCatalog')} />
          <ToolRow tool="enrollments" onPress={() => navigate('Enrollments')} />
          <ToolRow
            tool="announcement"
            onPress={() => navigate('AnnouncementForm', { scope: 'campus' })}
          />
        </RowCard>
      </TitledBlock>
      <TitledBlock title={t('admin.records')}>
        <RowCard>
          <ToolRow tool="import" onPress={() => navigate('Import')} />
          <ToolRow tool="gradeExport" onPress={() => navigate('GradeExport')} />
          <ToolRow tool="auditLog" onPress={() => navigate('AuditLog', {})} />
        </RowCard>
      </TitledBlock>
    </>
  );
}

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useAdminOverviewQuery();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Admin')} />}>
      <ScrollContent query={overviewQuery}>
        {overviewQuery.isLoading ? (
          <Skeleton shape="detail" />
        ) : (
          <>
            <Summary query={overviewQuery} />
            <Tools />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
