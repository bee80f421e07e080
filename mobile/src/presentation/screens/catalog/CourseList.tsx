import type { Course } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoursesQuery } from '@hooks/courses/courseQueries';
import { ListRow, QueryList } from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { CourseTile } from '../courses/CourseTile';

interface CourseListProps {
  searchText: string;
  onSelect(course: Course): void;
}

export function CourseList({ searchText, onSelect }: CourseListProps): ReactNode {
  const { t } = useTranslation();
  const coursesQuery = useCoursesQuery(searchText);
  return (
    <QueryList
      query={coursesQuery}
      items={coursesQuery.data}
      getKey={course => course.id}
      searchText={searchText}
      renderItem={course => (
        <ListRow
          leading={<CourseTile courseId={course.id} title={course.title} />}
          title={course.title}
          subtitle={joinDetails(
            course.code,
            t('courses.credits', { credits: course.credits }),
            course.activeSectionCount > 0 &&
              t('catalog.activeSectionCount', { count: course.activeSectionCount }),
          )}
          onPress={() => onSelect(course)}
        />
      )}
      empty={{
        icon: 'book-open-page-variant-outline',
        title: t('catalog.emptyTitle'),
        message: t('catalog.emptyMessage'),
      }}
    />
  );
}
