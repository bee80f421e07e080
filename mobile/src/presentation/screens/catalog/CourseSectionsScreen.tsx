import type { Course } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import {
  useCourseQuery,
  useCourseSectionsQuery,
  useDeleteCourseMutation,
} from '@hooks/courses/courseQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Column,
  IconButton,
  OnlineButton,
  QueryFallbackScreen,
  QueryList,
  Screen,
  SectionHeading,
  TintedHeader,
  useConfirmation,
} from '@presentation/components';
import { spacing, useCourseHue, useTheme } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { SectionCard } from './SectionCard';
import { useSectionMenu } from './useSectionMenu';

function CourseActions({
  course,
  hasSections,
}: {
  course: Course;
  hasSections: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteCourse = useDeleteCourseMutation();
  const showConfirmation = useConfirmation();

  function explainRefusal(): void {
    showConfirmation({
      icon: 'delete-off-outline',
      tone: 'warning',
      title: t('catalog.course.hasSectionsTitle'),
      message: t('errors.codes.course_has_sections'),
    });
  }

  function confirmDeletion(): void {
    showConfirmation({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('catalog.deleteTitle', { name: course.title }),
      message: t('catalog.course.deleteMessage'),
      action: {
        label: t('catalog.course.delete'),
        successMessage: t('catalog.course.deleted'),
        onConfirm: () => deleteCourse.mutateAsync(course.id).then(navigation.goBack),
      },
    });
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('catalog.course.editTitle')}
        onPress={() => navigation.navigate('CourseForm', { courseId: course.id })}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('catalog.course.delete')}
        onPress={hasSections ? explainRefusal : confirmDeletion}
      />
    </>
  );
}

function CourseSections({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hue = useCourseHue(course.id);
  const sectionsQuery = useCourseSectionsQuery(course.id);
  const showSectionMenu = useSectionMenu();
  const hasSections = Boolean(sectionsQuery.data?.length);

  return (
    <Screen
      headerColor={useTheme().hues[hue].container}
      header={
        <TintedHeader
          hue={hue}
          overline={course.code}
          title={course.title}
          subtitle={joinDetails(t('courses.credits', { credits: course.credits }), course.unit)}
          actions={<CourseActions course={course} hasSections={hasSections} />}
        >
          <Column paddingY="xs" />
        </TintedHeader>
      }
      footer={
        <OnlineButton
          icon="plus"
          label={t('catalog.section.newTitle')}
          onPress={() => navigation.navigate('SectionForm', { courseId: course.id })}
        />
      }
    >
      <Column fill style={{ marginTop: spacing.xs }}>
        <QueryList
          query={sectionsQuery}
          items={sectionsQuery.data}
          getKey={section => section.id}
          layout="cards"
          renderItem={(section, index) => (
            <>
              {section.termId !== sectionsQuery.data?.[index - 1]?.termId && (
                <SectionHeading title={section.termName} />
              )}
              <SectionCard section={section} onOpenMenu={() => showSectionMenu(section)} />
            </>
          )}
          empty={{
            hue,
            icon: 'human-male-board',
            title: t('catalog.noSectionsTitle'),
            message: t('catalog.noSectionsMessage'),
          }}
        />
      </Column>
    </Screen>
  );
}

export function CourseSectionsScreen({ route }: ScreenProps<'CourseSections'>): ReactNode {
  const { t } = useTranslation();
  const courseQuery = useCourseQuery(route.params.courseId);
  if (courseQuery.data) return <CourseSections course={courseQuery.data} />;
  return <QueryFallbackScreen title={t('courses.course')} query={courseQuery} />;
}
