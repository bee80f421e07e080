import { isPastDue, type Assignment, type Submission } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '@core/deviceServices';
import { useUploadSubmissionMutation } from '@hooks/assignments/assignmentQueries';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import {
  FileRow,
  FooterLayout,
  IconTile,
  ListRow,
  Notice,
  OnlineButton,
  Row,
  RowCard,
  ScrollContent,
  Text,
  TitledBlock,
  useConfirmation,
  useFilePicker,
  useToast,
  useTransfer,
  type QueryState,
} from '@presentation/components';
import { AssignmentSummary, type AssignmentProps } from './AssignmentSummary';
import { SubmissionFileRow } from './SubmissionFileRow';

/** Returns a function that asks for a file and submits it. */
function useSubmitFile(assignment: Assignment): () => void {
  const { id: assignmentId, sectionId } = assignment;
  const { t } = useTranslation();
  const uploadSubmission = useUploadSubmissionMutation(sectionId);
  const { pickAttachment } = useFilePicker();
  const runTransfer = useTransfer();
  const showConfirmation = useConfirmation();
  const { showSuccess } = useToast();

  function uploadFile(file: LocalFile): void {
    const fields = { id: createUuid() };
    runTransfer({
      direction: 'upload',
      fileName: file.name,
      transferFile: controls =>
        uploadSubmission.mutateAsync({ assignmentId, fields, file, ...controls }),
      onSuccess: () => showSuccess(t('assignments.uploaded')),
    });
  }

  function confirmLateUpload(file: LocalFile): void {
    showConfirmation({
      icon: 'clock-alert-outline',
      tone: 'warning',
      title: t('assignments.lateTitle'),
      message: t('assignments.lateMessage'),
      details: (
        <RowCard>
          <FileRow file={{ ...file, fileName: file.name }} />
        </RowCard>
      ),
      action: { label: t('assignments.submitLate'), onConfirm: () => uploadFile(file) },
    });
  }

  return () =>
    pickAttachment(file =>
      isPastDue(assignment, new Date()) ? confirmLateUpload(file) : uploadFile(file),
    );
}

function OwnSubmission({ submission }: { submission: Submission | null }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (!submission) {
    return (
      <RowCard>
        <ListRow
          leading={<IconTile icon="file-hidden" hue="gray" />}
          title={t('assignments.noFile')}
          subtitle={t('files.attachmentLimits')}
        />
      </RowCard>
    );
  }
  return (
    <RowCard>
      <SubmissionFileRow submission={submission} />
      {submission.score !== null && (
        <ListRow
          leading={<IconTile icon="star-outline" />}
          title={t('assignments.score')}
          trailing={
            <Row gap="xs" align="baseline">
              <Text variant="title">{formatNumber(submission.score)}</Text>
              <Text variant="secondary">/ 100</Text>
            </Row>
          }
        />
      )}
    </RowCard>
  );
}

function DeadlineNotice({
  hasSubmitted,
  isDue,
}: {
  hasSubmitted: boolean;
  isDue: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (!isDue) return <Notice message={t('assignments.replaceNotice')} />;
  return hasSubmitted ? (
    <Notice tone="neutral" icon="lock-outline" message={t('assignments.closedNotice')} />
  ) : (
    <Notice tone="warning" message={t('assignments.lateNotice')} />
  );
}

export function StudentAssignment({
  section,
  assignment,
  query,
}: AssignmentProps & { query: QueryState }): ReactNode {
  const { t } = useTranslation();
  const submitFile = useSubmitFile(assignment);
  const isDue = isPastDue(assignment, useNow());
  const hasSubmitted = assignment.mySubmission !== null;
  const canSubmit = !hasSubmitted || !isDue;

  return (
    <FooterLayout
      footer={
        canSubmit && (
          <OnlineButton
            icon="tray-arrow-up"
            variant={hasSubmitted ? 'tonal' : 'primary'}
            label={t(hasSubmitted ? 'assignments.replace' : 'assignments.submit')}
            onPress={submitFile}
          />
        )
      }
    >
      <ScrollContent query={query}>
        <AssignmentSummary section={section} assignment={assignment} />
        <TitledBlock title={t('assignments.yourWork')}>
          <OwnSubmission submission={assignment.mySubmission} />
          <DeadlineNotice hasSubmitted={hasSubmitted} isDue={isDue} />
        </TitledBlock>
      </ScrollContent>
    </FooterLayout>
  );
}
