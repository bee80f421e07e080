import {
  areWeightsComplete,
  calculateWeightTotal,
  getLetterGrade,
  type GradebookStudent,
  type GradeComponent,
} from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculateSavedFinalScore,
  getGradebookTitle,
  getSavedScore,
  listFinalScores,
} from '@core/gradebook';
import type { ScreenProps } from '@core/routes';
import { useFormatter } from '@hooks/useFormatter';
import {
  ListRow,
  Notice,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { LetterTile } from './GradeBadges';
import { GradebookLoader, type GradebookScreenProps } from './GradebookLoader';
import { GradebookSummary } from './GradebookSummary';
import { LetterDistribution } from './LetterDistribution';
import { PublishButton } from './PublishButton';
import { useEmptyGradebookState } from './useEmptyGradebookState';

interface FinalGradeRowProps {
  student: GradebookStudent;
  components: GradeComponent[];
}

function FinalGradeRow({ student, components }: FinalGradeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const finalScore = calculateSavedFinalScore(student, components);
  const blanks = components.filter(component => getSavedScore(student, component) === null);
  const names = blanks.map(({ name }) => name).join(', ');
  return (
    <ListRow
      title={student.fullName}
      subtitle={joinDetails(student.memberNumber, names && t('grades.preview.blanks', { names }))}
      trailing={
        <Row gap="md">
          <Text variant="bodyStrong">{formatNumber(finalScore)}</Text>
          <LetterTile letterGrade={getLetterGrade(finalScore)} />
        </Row>
      }
    />
  );
}

function GradePreview({ gradebook, query }: GradebookScreenProps): ReactNode {
  const { t } = useTranslation();
  const emptyState = useEmptyGradebookState(gradebook);
  const { components, students, gradesPublished } = gradebook;
  const hasGrades = components.length > 0 && students.length > 0;
  return (
    <Screen
      header={
        <ScreenHeader title={t('grades.preview.title')} subtitle={getGradebookTitle(gradebook)} />
      }
      footer={hasGrades && !gradesPublished && <PublishButton gradebook={gradebook} />}
    >
      <QueryList
        query={query}
        items={hasGrades ? students : []}
        getKey={student => student.id}
        renderItem={student => <FinalGradeRow student={student} components={components} />}
        empty={emptyState}
        header={
          hasGrades && (
            <GradebookSummary gradebook={gradebook}>
              <LetterDistribution finalScores={listFinalScores(gradebook)} />
              {!areWeightsComplete(components) && (
                <Notice
                  tone="warning"
                  message={t('grades.publish.weightsMessage', {
                    weightTotal: calculateWeightTotal(components),
                  })}
                />
              )}
            </GradebookSummary>
          )
        }
      />
    </Screen>
  );
}

export function GradePreviewScreen({ route }: ScreenProps<'GradePreview'>): ReactNode {
  const { t } = useTranslation();
  return (
    <GradebookLoader title={t('grades.preview.title')} sectionId={route.params.sectionId}>
      {props => <GradePreview {...props} />}
    </GradebookLoader>
  );
}
