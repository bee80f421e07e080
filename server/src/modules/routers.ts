import { activityPageRouter } from './activities/publicRoutes';
import { activityRouter } from './activities/routes';
import { adminRouter } from './admin/routes';
import { announcementRouter } from './announcements/routes';
import { assignmentRouter } from './assignments/routes';
import { attendanceRouter } from './attendance/routes';
import { auditRouter } from './audit/routes';
import { sessionRouter, signInRouter } from './auth/routes';
import { certificatePageRouter } from './certificates/publicRoutes';
import { certificateRouter } from './certificates/routes';
import { checkInPageRouter } from './checkIns/publicRoutes';
import { checkInRouter } from './checkIns/routes';
import { courseRouter } from './courses/routes';
import { discussionRouter } from './discussions/routes';
import { emailLinkRouter } from './email/publicRoutes';
import { enrollmentRouter } from './enrollments/routes';
import { imageRouter } from './files/routes';
import { gradeRouter } from './grades/routes';
import { gradeSpreadsheetRouter } from './gradeSpreadsheets/routes';
import { groupFileRouter } from './groupFiles/routes';
import { groupMemberRouter } from './groupMembers/routes';
import { groupRouter } from './groups/routes';
import { healthRouter } from './health/routes';
import { homeRouter } from './home/routes';
import { importRouter } from './imports/routes';
import { materialRouter } from './materials/routes';
import { memberRouter } from './members/routes';
import { notificationRouter } from './notifications/routes';
import { profileRouter } from './profile/routes';
import { sectionRouter } from './sections/routes';
import { termRouter } from './terms/routes';

export const publicRouters = [
  activityPageRouter,
  certificatePageRouter,
  emailLinkRouter,
  checkInPageRouter,
  healthRouter,
  imageRouter,
  signInRouter,
];

export const memberRouters = [
  activityRouter,
  adminRouter,
  announcementRouter,
  assignmentRouter,
  attendanceRouter,
  auditRouter,
  certificateRouter,
  checkInRouter,
  courseRouter,
  discussionRouter,
  enrollmentRouter,
  gradeRouter,
  gradeSpreadsheetRouter,
  groupFileRouter,
  groupMemberRouter,
  groupRouter,
  homeRouter,
  importRouter,
  materialRouter,
  memberRouter,
  notificationRouter,
  profileRouter,
  sectionRouter,
  sessionRouter,
  termRouter,
];
