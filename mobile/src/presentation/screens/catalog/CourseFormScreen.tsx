import { courseInputSchema, type Course } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useCourseQuery, useSaveCourseMutation } from '@hooks/courses/courseQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  EditLoader,
  FormNumberField,
  FormScreen,
  FormTextField,
  getNextFieldProps,
  Notice,
  Row,
  useValidatedForm,
} from '@presentation/components';

function CourseForm({ course }: { course?: Course }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveCourse = useSaveCourseMutation();
  const form = useValidatedForm(courseInputSchema, course ?? { title: '', code: '', unit: '' });
  const { control } = form;

  return (
    <FormScreen
      title={t(course ? 'catalog.course.editTitle' : 'catalog.course.newTitle')}
      submitLabel={course ? undefined : t('catalog.course.create')}
      successMessage={course ? undefined : t('catalog.course.created')}
      form={form}
      onSubmit={(input, changes) => saveCourse.mutateAsync({ id: course?.id, input, changes })}
      onSaved={({ id }) =>
        course ? navigation.goBack() : navigation.replace('CourseSections', { courseId: id })
      }
    >
      <FormTextField
        control={control}
        name="title"
        icon="book-open-page-variant-outline"
        label={t('catalog.course.title')}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'code')}
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          fill
          control={control}
          name="code"
          label={t('catalog.course.code')}
          hint={t('catalog.course.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...getNextFieldProps(form, 'credits')}
        />
        <FormNumberField
          fill
          control={control}
          name="credits"
          label={t('catalog.course.credits')}
          hint={t('catalog.course.creditsHint')}
          {...getNextFieldProps(form, 'unit')}
        />
      </Row>
      <FormTextField
        control={control}
        name="unit"
        icon="school-outline"
        label={t('common.form.optional', { label: t('catalog.course.unit') })}
        hint={t('catalog.course.unitHint')}
        autoCapitalize="words"
      />
      {!course && <Notice message={t('catalog.course.sectionsNotice')} />}
    </FormScreen>
  );
}

function CourseEditor({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EditLoader title={t('catalog.course.editTitle')} query={useCourseQuery(courseId)}>
      {course => <CourseForm course={course} />}
    </EditLoader>
  );
}

export function CourseFormScreen({ route }: ScreenProps<'CourseForm'>): ReactNode {
  const { courseId } = route.params;
  return courseId ? <CourseEditor courseId={courseId} /> : <CourseForm />;
}
