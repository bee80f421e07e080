import { calculateWeightTotal, type Gradebook, type SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countScoredStudents } from '@core/gradebook';
import { useGradebookQuery } from '@hooks/grades/gradeQueries';
import { useSavedDraftCleanup } from '@hooks/grades/useScoreDrafts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Button,
  Column,
  FooterLayout,
  Icon,
  IconTile,
  ListRow,
  OnlineButton,
  QueryContent,
  Row,
  RowCard,
  StateView,
  Text,
  TitledBlock,
  Touchable,
} from '@presentation/components';
import { useCourseHue, type Hue } from '@presentation/theme';
import { ComponentProgress } from './ComponentProgress';
import { WeightTotalBadge } from './GradeBadges';
import { GradebookSummary } from './GradebookSummary';
import { PublishButton } from './PublishButton';

interface OverviewProps {
  gradebook: Gradebook;
  hue: Hue;
}

function ComponentList({ gradebook, hue }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sectionId, components, students } = gradebook;
  const studentCount = students.length;
  return (
    <TitledBlock
      title={t('grades.components')}
      action={{
        label: t('common.actions.edit'),
        onPress: () => navigation.navigate('GradeComponents', { sectionId }),
      }}
    >
      <RowCard>
        {components.map(component => {
          const scoredCount = countScoredStudents(gradebook, component);
          return (
            <Touchable
              key={component.id}
              onPress={() =>
                navigation.navigate('GradeEditor', { sectionId, componentId: component.id })
              }
            >
              <ComponentProgress
                component={component}
                fraction={scoredCount / studentCount}
                hue={hue}
              >
                <Text variant="secondary">
                  {t('grades.scoredCount', { scoredCount, studentCount })}
                </Text>
                <Icon name="chevron-right" />
              </ComponentProgress>
            </Touchable>
          );
        })}
        <Row accessible paddingX="lg" paddingY="md">
          <Text variant="label" fill>
            {t('grades.weights')}
          </Text>
          <WeightTotalBadge weightTotal={calculateWeightTotal(components)} />
        </Row>
      </RowCard>
    </TitledBlock>
  );
}

function GradebookOverview({ gradebook, hue }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sectionId, components } = gradebook;
  useSavedDraftCleanup(gradebook);

  if (components.length === 0) {
    return (
      <StateView
        hue={hue}
        icon="scale-balance"
        title={t('grades.noComponentsTitle')}
        message={t('grades.noComponentsMessage')}
      />
    );
  }
  return (
    <>
      <GradebookSummary
        gradebook={gradebook}
        onOpenPreview={() => navigation.navigate('GradePreview', { sectionId })}
      />
      <ComponentList gradebook={gradebook} hue={hue} />
      <RowCard>
        <ListRow
          leading={<IconTile icon="file-table-outline" hue={hue} />}
          title={t('grades.spreadsheet')}
          subtitle={t('grades.spreadsheetDescription')}
          onPress={() => navigation.navigate('GradebookSpreadsheet', { sectionId })}
        />
      </RowCard>
    </>
  );
}

function GradebookActions({ gradebook }: { gradebook: Gradebook }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sectionId, components, gradesPublished } = gradebook;
  const openEditor = (): void => navigation.navigate('GradeEditor', { sectionId });

  if (components.length === 0) {
    return (
      <OnlineButton
        icon="plus"
        label={t('grades.setUpComponents')}
        onPress={() => navigation.navigate('GradeComponents', { sectionId })}
      />
    );
  }
  if (gradesPublished) {
    return (
      <Button
        variant="tonal"
        icon="pencil-outline"
        label={t('grades.editScores')}
        onPress={openEditor}
      />
    );
  }
  return (
    <Row gap="sm" align="flex-start">
      <Column fill>
        <Button variant="tonal" label={t('grades.editor.title')} onPress={openEditor} />
      </Column>
      <PublishButton fill gradebook={gradebook} />
    </Row>
  );
}

export function LecturerGrades({ section }: { section: SectionDetail }): ReactNode {
  const hue = useCourseHue(section.courseId);
  const query = useGradebookQuery(section.id);
  return (
    <FooterLayout footer={query.data && <GradebookActions gradebook={query.data} />}>
      <QueryContent query={query}>
        {gradebook => <GradebookOverview gradebook={gradebook} hue={hue} />}
      </QueryContent>
    </FooterLayout>
  );
}
