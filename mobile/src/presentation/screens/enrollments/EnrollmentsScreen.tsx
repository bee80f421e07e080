import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { useTermSectionsQuery } from '@hooks/courses/sectionQueries';
import { useTermSelection } from '@hooks/courses/useTermSelection';
import {
  ListRow,
  QueryList,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
} from '@presentation/components';
import { joinDetails } from '@shared/formatter';
import { CourseTile } from '../courses/CourseTile';
import { TermPicker } from '../courses/TermPicker';
import { SeatsBadge } from './SeatsBadge';

export function EnrollmentsScreen({ navigation }: ScreenProps<'Enrollments'>): ReactNode {
  const { t } = useTranslation();
  const termSelection = useTermSelection();
  const [searchText, setSearchText] = useState('');
  const sectionsQuery = useTermSectionsQuery({ termId: termSelection.term?.id, query: searchText });

  return (
    <Screen
      header={
        <ScreenHeader title={t('enrollments.title')} subtitle={t('enrollments.chooseSection')}>
          <SearchField placeholder={t('enrollments.sectionSearch')} onSearch={setSearchText} />
          <TermPicker {...termSelection} />
        </ScreenHeader>
      }
    >
      <QueryList
        query={sectionsQuery}
        items={sectionsQuery.data}
        getKey={section => section.id}
        searchText={searchText}
        renderItem={section => (
          <ListRow
            leading={<CourseTile courseId={section.courseId} title={section.courseTitle} />}
            title={section.courseTitle}
            subtitle={joinDetails(
              section.courseCode,
              t('courses.className', { name: section.name }),
            )}
            trailing={<SeatsBadge section={section} />}
            onPress={() => navigation.navigate('SectionRoster', { sectionId: section.id })}
          >
            <Text variant="secondary" numberOfLines={1}>
              {section.lecturerName}
            </Text>
          </ListRow>
        )}
        empty={{
          icon: 'human-male-board',
          title: t('enrollments.noSectionsTitle'),
          message: t('enrollments.noSectionsMessage'),
          action: {
            label: t('enrollments.openCatalog'),
            onPress: () => navigation.navigate('CourseCatalog'),
          },
        }}
      />
    </Screen>
  );
}
