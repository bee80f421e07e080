import type { Submission } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useFormatter } from '@hooks/useFormatter';
import { useNow } from '@hooks/useNow';
import { FileRow, Row, useFileDownload } from '@presentation/components';
import { SubmissionBadge } from './SubmissionBadge';

export function SubmissionFileRow({ submission }: { submission: Submission }): ReactNode {
  const { formatRelativeTime } = useFormatter();
  const { openFile } = useFileDownload();
  const now = useNow();
  return (
    <FileRow
      file={submission}
      detail={formatRelativeTime(submission.submittedAt, now)}
      onPress={() => openFile(submission)}
    >
      <Row paddingY="xs">
        <SubmissionBadge state={submission.late ? 'late' : 'submitted'} />
      </Row>
    </FileRow>
  );
}
