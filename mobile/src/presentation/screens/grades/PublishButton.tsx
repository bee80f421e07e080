import {
  areWeightsComplete,
  calculateWeightTotal,
  countBlankScores,
  type Gradebook,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listFinalScores } from '@core/gradebook';
import { usePublishGradesMutation } from '@hooks/grades/gradeQueries';
import { useUnsavedScores } from '@hooks/grades/useScoreDrafts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { Notice, OnlineButton, useConfirmation } from '@presentation/components';
import { LetterDistribution } from './LetterDistribution';

function PublicationDetails({ gradebook }: { gradebook: Gradebook }): ReactNode {
  const { t } = useTranslation();
  const blankCount = countBlankScores(gradebook);
  return (
    <>
      {blankCount > 0 ? (
        <Notice tone="warning" message={t('grades.publish.blanks', { count: blankCount })} />
      ) : (
        <Notice tone="success" message={t('grades.publish.noBlanks')} />
      )}
      <LetterDistribution finalScores={listFinalScores(gradebook)} />
    </>
  );
}

/** Stays pressable while publishing is blocked, so that it can say why and lead to the fix. */
export function PublishButton({
  gradebook,
  fill,
}: {
  gradebook: Gradebook;
  fill?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showConfirmation = useConfirmation();
  const { sectionId, components, students } = gradebook;
  const publishGrades = usePublishGradesMutation(sectionId);
  const unsavedScores = useUnsavedScores(gradebook);

  function explainIncompleteWeights(): void {
    showConfirmation({
      icon: 'scale-unbalanced',
      tone: 'warning',
      title: t('grades.publish.weightsTitle'),
      message: t('grades.publish.weightsMessage', {
        weightTotal: calculateWeightTotal(components),
      }),
      action: {
        label: t('grades.form.edit'),
        onConfirm: () => navigation.navigate('GradeComponents', { sectionId }),
      },
    });
  }

  function explainUnsavedScores(componentId: string): void {
    showConfirmation({
      icon: 'content-save-alert-outline',
      tone: 'warning',
      title: t('grades.publish.unsavedTitle'),
      message: t('grades.publish.unsavedMessage', { count: unsavedScores.length }),
      action: {
        label: t('grades.publish.reviewScores'),
        worksOffline: true,
        onConfirm: () => navigation.navigate('GradeEditor', { sectionId, componentId }),
      },
    });
  }

  function confirmPublication(): void {
    showConfirmation({
      icon: 'send-outline',
      title: t('grades.publish.title', { count: students.length }),
      message: t('grades.publish.message'),
      details: <PublicationDetails gradebook={gradebook} />,
      action: {
        label: t('grades.publish.confirm'),
        successMessage: t('grades.publish.done'),
        onConfirm: () => publishGrades.mutateAsync(),
      },
    });
  }

  function startPublication(): void {
    if (!areWeightsComplete(components)) explainIncompleteWeights();
    else if (unsavedScores[0]) explainUnsavedScores(unsavedScores[0].component.id);
    else confirmPublication();
  }

  return <OnlineButton fill={fill} label={t('grades.publish.action')} onPress={startPublication} />;
}
