import type { ComponentType } from 'react';
import type { TabRoutes } from '@core/routes';
import type { IconName } from '@presentation/components';
import { ActivitiesScreen } from '@presentation/screens/activities/ActivitiesScreen';
import { AdminScreen } from '@presentation/screens/admin/AdminScreen';
import { CommunityScreen } from '@presentation/screens/community/CommunityScreen';
import { CoursesScreen } from '@presentation/screens/courses/CoursesScreen';
import { HomeScreen } from '@presentation/screens/home/HomeScreen';
import { ProfileScreen } from '@presentation/screens/profile/ProfileScreen';

export interface TabDefinition {
  /** In lower case, this is also the tab's deep link path. */
  name: keyof TabRoutes;
  component: ComponentType;
  icon: IconName;
  selectedIcon: IconName;
}

export const tabDefinitions: TabDefinition[] = [
  {
    name: 'Home',
    component: HomeScreen,
    icon: 'home-variant-outline',
    selectedIcon: 'home-variant',
  },
  {
    name: 'Courses',
    component: CoursesScreen,
    icon: 'book-open-page-variant-outline',
    selectedIcon: 'book-open-page-variant',
  },
  {
    name: 'Activities',
    component: ActivitiesScreen,
    icon: 'ticket-confirmation-outline',
    selectedIcon: 'ticket-confirmation',
  },
  {
    name: 'Community',
    component: CommunityScreen,
    icon: 'account-group-outline',
    selectedIcon: 'account-group',
  },
  {
    name: 'Profile',
    component: ProfileScreen,
    icon: 'account-circle-outline',
    selectedIcon: 'account-circle',
  },
  {
    name: 'Admin',
    component: AdminScreen,
    icon: 'shield-crown-outline',
    selectedIcon: 'shield-crown',
  },
];
