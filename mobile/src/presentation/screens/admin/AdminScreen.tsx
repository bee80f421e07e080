import type { AdminOverview } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdminOverviewQuery } from '@hooks/admin/adminQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  IconTile,
  ListRow,
  QueryContent,
  RowCard,
  Screen,
  TabHeader,
  TitledBlock,
} from '@presentation/components';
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

function Summary({ overview }: { overview: AdminOverview }): ReactNode {
  const { activeTerm, isCompleteBySetupStep } = overview;
  // An enrollment needs every earlier step.
  return activeTerm && isCompleteBySetupStep.enrollment ? (
    <TermFigures term={activeTerm} overview={overview} />
  ) : (
    <SetupChecklist isCompleteBySetupStep={isCompleteBySetupStep} />
  );
}

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Admin')} />}>
      <QueryContent query={useAdminOverviewQuery()}>
        {overview => (
          <>
            <Summary overview={overview} />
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
        )}
      </QueryContent>
    </Screen>
  );
}
