import type { SectionInput } from '@sivitas/contract';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCourseQuery } from '@hooks/courses/courseQueries';
import {
  Column,
  MemberPickerSheet,
  PickerField,
  SearchField,
  Sheet,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { CourseList } from './CourseList';

export function CourseField({ control }: { control: Control<SectionInput> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'courseId' });
  const course = useCourseQuery(field.value).data;
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <PickerField
        icon="book-open-page-variant-outline"
        label={t('courses.course')}
        valueText={course && joinDetails(course.code, course.title)}
        placeholder={t(field.value ? 'common.loading' : 'catalog.section.chooseCourse')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isTall title={t('catalog.section.chooseCourse')} onClose={() => setIsOpen(false)}>
          <Column paddingX="lg">
            <SearchField placeholder={t('catalog.search')} onSearch={setSearchText} />
          </Column>
          <CourseList
            searchText={searchText}
            onSelect={({ id }) => {
              field.onChange(id);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function LecturerField({
  control,
  initialName,
}: {
  control: Control<SectionInput>;
  initialName?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'lecturerId' });
  const [lecturerName, setLecturerName] = useState(initialName);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        icon="account-search-outline"
        label={t('common.roles.lecturer')}
        valueText={lecturerName}
        placeholder={t('catalog.section.chooseLecturer')}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberPickerSheet
          title={t('catalog.section.chooseLecturer')}
          role="teaching"
          onClose={() => setIsOpen(false)}
          onSelect={({ id, fullName }) => {
            field.onChange(id);
            setLecturerName(fullName);
            setIsOpen(false);
          }}
        />
      )}
    </>
  );
}
