import type { Gradebook } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveScoresMutation } from '@hooks/grades/gradeQueries';
import { useUnsavedScores } from '@hooks/grades/useScoreDrafts';
import { useIsOffline } from '@hooks/useAppStore';
import { Button, IconButton, Notice, OfflineHint, Row, useToast } from '@presentation/components';
import { describeFailure, describeFieldIssue } from '@shared/failureMessages';
import { joinDetails } from '@shared/formatter';
import type { ScoreFocus } from './useScoreFocus';

interface ScoreEditorFooterProps {
  gradebook: Gradebook;
  focus: ScoreFocus;
}

/** Previous, Next and Save, above the keyboard. The decimal pad of iOS has no return key. */
export function ScoreEditorFooter({ gradebook, focus }: ScoreEditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const isOffline = useIsOffline();
  const saveScores = useSaveScoresMutation(gradebook.sectionId);
  const unsavedScores = useUnsavedScores(gradebook);
  const unsavedCount = unsavedScores.length;
  const [skippedKey, setSkippedKey] = useState<string>();
  const skippedScore = unsavedScores.find(({ key }) => key === skippedKey);

  /** Saves the valid scores, and names the first invalid one, which may be out of view. */
  function saveValidScores(): void {
    setSkippedKey(unsavedScores.find(draft => draft.issue)?.key);
    const entries = unsavedScores
      .filter(draft => !draft.issue)
      .map(({ component, student, score }) => ({
        componentId: component.id,
        studentId: student.id,
        score,
      }));
    if (entries.length === 0) return;
    saveScores.mutate(entries, {
      onSuccess: () => showSuccess(t('grades.editor.saved', { count: entries.length })),
    });
  }

  return (
    <>
      {skippedScore?.issue && (
        <Notice
          tone="error"
          title={joinDetails(skippedScore.student.fullName, skippedScore.component.name)}
          message={describeFieldIssue(t, skippedScore.issue)}
        />
      )}
      {saveScores.isError && unsavedCount > 0 && !isOffline && (
        <Notice
          tone="error"
          title={t('grades.editor.saveFailed')}
          message={describeFailure(t, saveScores.error)}
        />
      )}
      <Row gap="sm">
        <IconButton
          icon="arrow-up"
          label={t('grades.editor.previous')}
          onPress={() => focus.moveFocus(-1)}
        />
        <Button
          fill
          variant="tonal"
          size="medium"
          icon="arrow-down"
          label={t('common.actions.next')}
          onPress={() => focus.moveFocus(1)}
        />
        <Button
          fill
          size="medium"
          label={
            unsavedCount > 0 ? t('grades.editor.save', { unsavedCount }) : t('common.actions.save')
          }
          isBusy={saveScores.isPending}
          isDisabled={unsavedCount === 0 || isOffline}
          onPress={saveValidScores}
        />
      </Row>
      <OfflineHint message={t('grades.editor.offline')} />
    </>
  );
}
