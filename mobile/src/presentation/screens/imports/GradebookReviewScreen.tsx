import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getGradebookTitle } from '@core/gradebook';
import { getImportOutcome } from '@core/imports';
import type { ScreenProps } from '@core/routes';
import { Notice, Screen, ScreenHeader } from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { GradebookLoader } from '../grades/GradebookLoader';
import { ReportButton } from './ReportButton';
import { ReportList } from './ReportList';
import { useGradebookUpload } from './uploads';

export function GradebookReviewScreen({ route }: ScreenProps<'GradebookReview'>): ReactNode {
  const { t } = useTranslation();
  const { sectionId, file, report } = route.params;
  const uploadFile = useGradebookUpload(sectionId);
  const title = t('imports.gradebook.reviewTitle');
  return (
    <GradebookLoader title={title} sectionId={sectionId}>
      {({ gradebook, query }) => (
        <Screen
          header={
            <ScreenHeader
              title={title}
              subtitle={joinDetails(getGradebookTitle(gradebook), file.name)}
            />
          }
          footer={
            <ReportButton
              report={report}
              saveLabel={t('imports.gradebook.save')}
              onSave={() => uploadFile({ file, dryRun: false })}
              onReplaceFile={correctedFile => uploadFile({ file: correctedFile, dryRun: true })}
            />
          }
        >
          <ReportList
            query={query}
            report={report}
            totals={[
              { label: t('imports.gradebook.changedStudents'), count: report.updatedCount },
              { label: t('imports.gradebook.unchangedStudents'), count: report.unchangedCount },
            ]}
            notice={
              gradebook.gradesPublished &&
              getImportOutcome(report) === 'ready' && (
                <Notice tone="warning" message={t('imports.gradebook.publishedNotice')} />
              )
            }
          />
        </Screen>
      )}
    </GradebookLoader>
  );
}
