import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ActivityRoutes } from './activities';
import type { AnnouncementRoutes } from './announcements';
import type { CheckInRoutes } from './checkIns';
import type { CourseRoutes } from './courses';
import type { CourseworkRoutes } from './coursework';
import type { GradeRoutes } from './grades';
import type { GroupRoutes } from './groups';
import type { HomeRoutes } from './home';
import type { ImportRoutes } from './imports';
import type { MemberRoutes } from './members';
import type { TermRoutes } from './terms';

export type TabRoutes = {
  Home: undefined;
  Courses: undefined;
  Activities: undefined;
  Community: { panel: 'directory' | 'groups' } | undefined;
  Profile: undefined;
  Admin: undefined;
};

export type ShellRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ImageViewer: { uri: string; title: string };
  NotFound: undefined;
};

/** The parameters of every screen of a signed-in member, by route name. */
export type Routes = ShellRoutes &
  ActivityRoutes &
  AnnouncementRoutes &
  CheckInRoutes &
  CourseRoutes &
  CourseworkRoutes &
  GradeRoutes &
  GroupRoutes &
  HomeRoutes &
  ImportRoutes &
  MemberRoutes &
  TermRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
