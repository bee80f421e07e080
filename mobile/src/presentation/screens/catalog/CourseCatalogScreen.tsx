import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { OnlineButton, Screen, ScreenHeader, SearchField } from '@presentation/components';
import { CourseList } from './CourseList';

export function CourseCatalogScreen({ navigation }: ScreenProps<'CourseCatalog'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      header={
        <ScreenHeader title={t('catalog.title')}>
          <SearchField placeholder={t('catalog.search')} onSearch={setSearchText} />
        </ScreenHeader>
      }
      footer={
        <OnlineButton
          icon="plus"
          label={t('catalog.course.newTitle')}
          onPress={() => navigation.navigate('CourseForm', {})}
        />
      }
    >
      <CourseList
        searchText={searchText}
        onSelect={course => navigation.navigate('CourseSections', { courseId: course.id })}
      />
    </Screen>
  );
}
