import { toCampusTime, type Section } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortInProgressFirst } from '@core/courses';
import { useSession } from '@hooks/auth/useSession';
import { useDueCountsQuery } from '@hooks/courses/sectionQueries';
import { useOwnSectionsQuery } from '@hooks/courses/useOwnSectionsQuery';
import { useTermSelection } from '@hooks/courses/useTermSelection';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { IconButton, QueryList, Row, Screen, TabHeader, Text } from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { CourseCard } from './CourseCard';
import { TermPicker } from './TermPicker';

function CourseTotals({ sections = [] }: { sections: Section[] | undefined }): ReactNode {
  const { t } = useTranslation();
  if (sections.length === 0) return null;
  const credits = sections.reduce((sum, section) => sum + section.credits, 0);
  return (
    <Text fill variant="secondary" align="right">
      {joinDetails(
        t('courses.courseCount', { count: sections.length }),
        t('courses.credits', { credits }),
      )}
    </Text>
  );
}

export function CoursesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member, institution } = useSession();
  const isStudent = member.role === 'student';
  const now = useNow();
  const termSelection = useTermSelection();
  const { termsQuery, term, selectTerm } = termSelection;
  const sectionsQuery = useOwnSectionsQuery(term);
  const sections =
    term &&
    sectionsQuery.data &&
    sortInProgressFirst(sectionsQuery.data, term, toCampusTime(now, institution.timezone));
  const dueCounts = useDueCountsQuery().data;
  const hasNoTerm = termsQuery.data !== undefined && !term;
  const previousTerm = term && termsQuery.data?.find(({ startDate }) => startDate < term.startDate);
  const pastTermsAction = previousTerm && {
    label: t('courses.seePastTerms'),
    onPress: (): void => selectTerm(previousTerm.id),
  };
  const catalogAction = {
    label: t('enrollments.openCatalog'),
    onPress: (): void => navigation.navigate('CourseCatalog'),
  };

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Courses')}
          actions={
            <>
              {isStudent && (
                <IconButton
                  icon="chart-line"
                  label={t('courses.transcript')}
                  onPress={() => navigation.navigate('Transcript')}
                />
              )}
              <IconButton
                icon="calendar-month-outline"
                label={t('courses.timetable.title')}
                onPress={() => navigation.navigate('Timetable')}
              />
            </>
          }
        >
          {term && (
            <Row gap="sm">
              <TermPicker {...termSelection} />
              <CourseTotals sections={sections} />
            </Row>
          )}
        </TabHeader>
      }
    >
      <QueryList
        query={term ? sectionsQuery : termsQuery}
        items={hasNoTerm ? [] : sections}
        layout="cards"
        getKey={section => section.id}
        renderItem={section =>
          term && (
            <CourseCard
              section={section}
              term={term}
              due={dueCounts?.find(due => due.sectionId === section.id)}
              now={now}
            />
          )
        }
        empty={{
          icon: 'book-open-page-variant-outline',
          title: t('courses.emptyTitle'),
          message: t(isStudent ? 'courses.emptyForStudent' : 'courses.emptyForLecturer'),
          action: member.role === 'admin' ? catalogAction : pastTermsAction,
        }}
      />
    </Screen>
  );
}
