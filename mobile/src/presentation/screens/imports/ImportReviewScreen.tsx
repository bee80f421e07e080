import type { ImportJob } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportUpload } from '@core/imports';
import type { ScreenProps } from '@core/routes';
import { useImportJobQuery } from '@hooks/imports/importQueries';
import { useTermsQuery } from '@hooks/terms/termQueries';
import {
  Notice,
  OnlineButton,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollContent,
  StateView,
  type QueryState,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { ImportProgressView } from './ImportProgressView';
import { ReportButton } from './ReportButton';
import { ReportList } from './ReportList';
import { useImportUpload } from './uploads';

interface JobContentProps {
  query: QueryState<ImportJob>;
  upload: ImportUpload;
  onUpload(upload: ImportUpload): void;
}

function JobContent({ query, upload, onUpload }: JobContentProps): ReactNode {
  const { t } = useTranslation();
  const report = query.data?.report;
  if (query.data?.status === 'failed') {
    return (
      <ScrollContent>
        <StateView
          icon="alert-circle-outline"
          hue="rose"
          title={t('imports.failedTitle')}
          message={t('imports.failedMessage')}
          action={{ label: t('common.actions.retry'), onPress: () => onUpload(upload) }}
        />
      </ScrollContent>
    );
  }
  if (!report) {
    return (
      <QueryContent query={query} skeleton="detail">
        {job => <ImportProgressView progress={job} isDryRun={upload.dryRun} />}
      </QueryContent>
    );
  }
  return (
    <ReportList
      query={query}
      report={report}
      totals={[
        { label: t('imports.groups.creations'), count: report.createdCount },
        { label: t('imports.groups.updates'), count: report.updatedCount },
        { label: t('imports.unchanged'), count: report.unchangedCount },
      ]}
      notice={
        <>
          {upload.overrideConflict && (
            <Notice tone="warning" message={t('imports.conflictsAllowed')} />
          )}
          {report.errors.some(({ code }) => code === 'schedule_conflict') && (
            <OnlineButton
              variant="tonal"
              size="medium"
              label={t('imports.allowConflicts')}
              onPress={() => onUpload({ ...upload, dryRun: true, overrideConflict: true })}
            />
          )}
        </>
      }
    />
  );
}

export function ImportReviewScreen({ route }: ScreenProps<'ImportReview'>): ReactNode {
  const { t } = useTranslation();
  const { importId, upload } = route.params;
  const query = useImportJobQuery(importId);
  const term = useTermsQuery().data?.find(({ id }) => id === upload.termId);
  const uploadFile = useImportUpload();
  const report = query.data?.report;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`imports.reviewTitle.${upload.kind}`)}
          subtitle={joinDetails(term?.name, upload.file.name)}
        />
      }
      footer={
        report && (
          <ReportButton
            report={report}
            saveLabel={t('imports.apply')}
            onSave={() => uploadFile({ ...upload, dryRun: false })}
            onReplaceFile={file =>
              uploadFile({ ...upload, file, dryRun: true, overrideConflict: false })
            }
          />
        )
      }
    >
      <JobContent query={query} upload={upload} onUpload={uploadFile} />
    </Screen>
  );
}
