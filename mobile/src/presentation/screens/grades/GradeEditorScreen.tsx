import type { FlashListRef } from '@shopify/flash-list';
import { calculateMeanScore, type GradebookStudent, type GradeComponent } from '@sivitas/contract';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getGradebookTitle } from '@core/gradebook';
import { matchesMemberSearch } from '@core/names';
import type { ScreenProps } from '@core/routes';
import { getEditedScore } from '@core/scoreDrafts';
import { useSavedDraftCleanup } from '@hooks/grades/useScoreDrafts';
import { useAppSelector } from '@hooks/useAppStore';
import {
  Column,
  Notice,
  ProgressBar,
  QueryList,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '@presentation/components';
import { selectDrafts } from '@store/selectors';
import { GradebookLoader, type GradebookScreenProps } from './GradebookLoader';
import { ScoreEditorFooter } from './ScoreEditorFooter';
import { ScoreEditorHeader } from './ScoreEditorHeader';
import { ScoreRow } from './ScoreRow';
import { useEmptyGradebookState } from './useEmptyGradebookState';
import { useScoreFocus } from './useScoreFocus';

interface ComponentTotalsProps {
  students: GradebookStudent[];
  component: GradeComponent;
}

function ComponentTotals({ students, component }: ComponentTotalsProps): ReactNode {
  const { t } = useTranslation();
  const texts = useAppSelector(selectDrafts);
  const scores = students.flatMap(student => getEditedScore(student, component, texts) ?? []);
  const meanScore = calculateMeanScore(scores);
  return (
    <Column gap="sm">
      <Row gap="sm">
        <Text variant="label" fill>
          {t('grades.scoredCount', { scoredCount: scores.length, studentCount: students.length })}
        </Text>
        {meanScore !== null && (
          <Text variant="secondary">{t('grades.editor.mean', { meanScore })}</Text>
        )}
      </Row>
      <ProgressBar fraction={scores.length / students.length} />
    </Column>
  );
}

interface GradeEditorProps extends GradebookScreenProps {
  componentId: string | undefined;
  onSelectComponent(componentId: string): void;
}

function GradeEditor({
  gradebook,
  query,
  componentId,
  onSelectComponent,
}: GradeEditorProps): ReactNode {
  const { t } = useTranslation();
  const { components, students, gradesPublished } = gradebook;
  const component = components.find(({ id }) => id === componentId) ?? components[0];
  const canScore = component !== undefined && students.length > 0;
  const [searchText, setSearchText] = useState('');
  const matchingStudents = useMemo(
    () => students.filter(student => matchesMemberSearch(student, searchText)),
    [searchText, students],
  );
  const list = useRef<FlashListRef<GradebookStudent>>(null);
  const focus = useScoreFocus(matchingStudents, list);
  const emptyState = useEmptyGradebookState(gradebook);
  useSavedDraftCleanup(gradebook);

  return (
    <Screen
      header={
        canScore ? (
          <ScoreEditorHeader
            gradebook={gradebook}
            component={component}
            onSelectComponent={onSelectComponent}
            onSearch={setSearchText}
          />
        ) : (
          <ScreenHeader title={t('grades.editor.title')} subtitle={getGradebookTitle(gradebook)} />
        )
      }
      footer={canScore && <ScoreEditorFooter gradebook={gradebook} focus={focus} />}
    >
      <QueryList
        ref={list}
        query={query}
        items={canScore ? matchingStudents : []}
        getKey={student => student.id}
        renderItem={student =>
          component && (
            <ScoreRow
              student={student}
              component={component}
              components={components}
              focus={focus}
            />
          )
        }
        searchText={searchText}
        empty={emptyState}
        header={
          canScore &&
          searchText === '' && (
            <>
              {gradesPublished && <Notice message={t('grades.editor.publishedNotice')} />}
              <ComponentTotals students={students} component={component} />
            </>
          )
        }
      />
    </Screen>
  );
}

export function GradeEditorScreen({ route, navigation }: ScreenProps<'GradeEditor'>): ReactNode {
  const { t } = useTranslation();
  return (
    <GradebookLoader title={t('grades.editor.title')} sectionId={route.params.sectionId}>
      {props => (
        <GradeEditor
          {...props}
          componentId={route.params.componentId}
          onSelectComponent={componentId => navigation.setParams({ componentId })}
        />
      )}
    </GradebookLoader>
  );
}
