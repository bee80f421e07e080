import type { SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@core/routes';
import { COURSE_TABS, type CourseTab } from '@core/routes/courses';
import { useSectionQuery } from '@hooks/courses/sectionQueries';
import {
  Column,
  QueryFallbackScreen,
  Screen,
  TabStrip,
  TintedHeader,
} from '@presentation/components';
import { spacing, useCourseHue, useTheme } from '@presentation/theme';
import { joinDetails } from '@shared/formatter';
import { AnnouncementsTab } from '../announcements/AnnouncementsTab';
import { AssignmentsTab } from '../assignments/AssignmentsTab';
import { AttendancePrefetch } from '../attendance/AttendancePrefetch';
import { AttendanceTab } from '../attendance/AttendanceTab';
import { DiscussionTab } from '../discussions/DiscussionTab';
import { GradesTab } from '../grades/GradesTab';
import { MaterialsTab } from '../materials/MaterialsTab';

interface TabContentProps {
  section: SectionDetail;
  tab: CourseTab;
}

function TabContent({ section, tab }: TabContentProps): ReactNode {
  switch (tab) {
    case 'overview':
      return null;
    case 'materials':
      return <MaterialsTab section={section} />;
    case 'announcements':
      return <AnnouncementsTab scope="section" scopeId={section.id} canPost={section.canManage} />;
    case 'discussion':
      return (
        <DiscussionTab
          scope="section"
          scopeId={section.id}
          scopeName={`${section.courseTitle} ${section.name}`}
        />
      );
    case 'assignments':
      return <AssignmentsTab section={section} />;
    case 'attendance':
      return <AttendanceTab section={section} />;
    case 'grades':
      return <GradesTab section={section} />;
  }
}

function CourseDetail({
  section,
  tab,
  onSelectTab,
}: TabContentProps & { onSelectTab(tab: CourseTab): void }): ReactNode {
  const { t } = useTranslation();
  const hue = useCourseHue(section.courseId);
  return (
    <Screen
      headerColor={useTheme().hues[hue].container}
      header={
        <TintedHeader
          hue={hue}
          overline={joinDetails(
            section.courseCode,
            t('courses.className', { name: section.name }),
            t('courses.credits', { credits: section.credits }),
          )}
          title={section.courseTitle}
          subtitle={section.lecturerName}
        >
          <TabStrip
            hue={hue}
            choices={COURSE_TABS.map(value => ({ value, label: t(`courses.tabs.${value}`) }))}
            value={tab}
            onChange={onSelectTab}
          />
        </TintedHeader>
      }
    >
      <Column fill style={{ marginTop: spacing.md }}>
        <TabContent section={section} tab={tab} />
      </Column>
      {section.canManage && <AttendancePrefetch sectionId={section.id} />}
    </Screen>
  );
}

export function CourseDetailScreen({ route, navigation }: ScreenProps<'CourseDetail'>): ReactNode {
  const { t } = useTranslation();
  const sectionQuery = useSectionQuery(route.params.sectionId);
  if (!sectionQuery.data) {
    return <QueryFallbackScreen title={t('courses.course')} query={sectionQuery} />;
  }
  return (
    <CourseDetail
      section={sectionQuery.data}
      // A deep link can name any tab.
      tab={COURSE_TABS.find(tab => tab === route.params.tab) ?? 'overview'}
      onSelectTab={tab => navigation.setParams({ tab })}
    />
  );
}
