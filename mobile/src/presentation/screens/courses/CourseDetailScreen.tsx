import type { SectionDetail } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getSectionTitle } from '@core/names';
import type { ScreenProps } from '@core/routes';
import { COURSE_TABS, type CourseTab } from '@core/routes/courses';
import { useSession } from '@hooks/auth/useSession';
import { useSectionQuery } from '@hooks/courses/sectionQueries';
import { useAppNavigation } from '@hooks/useAppNavigation';
import {
  Column,
  MenuButton,
  QueryFallbackScreen,
  Screen,
  TabStrip,
  TintedHeader,
} from '@presentation/components';
import { spacing, useCourseHue, useTheme } from '@presentation/theme';
import { AnnouncementsTab } from '../announcements/AnnouncementsTab';
import { AssignmentsTab } from '../assignments/AssignmentsTab';
import { AttendancePrefetch } from '../attendance/AttendancePrefetch';
import { AttendanceTab } from '../attendance/AttendanceTab';
import { useSectionMenu } from '../catalog/useSectionMenu';
import { DiscussionTab } from '../discussions/DiscussionTab';
import { GradesTab } from '../grades/GradesTab';
import { MaterialsTab } from '../materials/MaterialsTab';
import { OverviewTab } from './OverviewTab';
import { describeSection } from './sectionLabels';

interface TabContentProps {
  section: SectionDetail;
  tab: CourseTab;
  onSelectTab(tab: CourseTab): void;
}

function TabContent({ section, tab, onSelectTab }: TabContentProps): ReactNode {
  switch (tab) {
    case 'overview':
      return <OverviewTab section={section} onSelectTab={onSelectTab} />;
    case 'materials':
      return <MaterialsTab section={section} />;
    case 'announcements':
      return <AnnouncementsTab scope="section" scopeId={section.id} canPost={section.canManage} />;
    case 'discussion':
      return (
        <DiscussionTab scope="section" scopeId={section.id} scopeName={getSectionTitle(section)} />
      );
    case 'assignments':
      return <AssignmentsTab section={section} />;
    case 'attendance':
      return <AttendanceTab section={section} />;
    case 'grades':
      return <GradesTab section={section} />;
  }
}

function CourseDetail({ section, tab, onSelectTab }: TabContentProps): ReactNode {
  const { t } = useTranslation();
  const hue = useCourseHue(section.courseId);
  const isAdmin = useSession().member.role === 'admin';
  const showSectionMenu = useSectionMenu(useAppNavigation().goBack);
  return (
    <Screen
      headerColor={useTheme().hues[hue].container}
      header={
        <TintedHeader
          hue={hue}
          overline={describeSection(t, section)}
          title={section.courseTitle}
          subtitle={section.lecturerName}
          actions={isAdmin && <MenuButton onPress={() => showSectionMenu(section)} />}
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
        <TabContent section={section} tab={tab} onSelectTab={onSelectTab} />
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
