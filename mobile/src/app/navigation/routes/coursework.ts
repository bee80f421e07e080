import type { CourseworkRoutes } from '@core/routes/coursework';
import { AssignmentDetailScreen } from '@presentation/screens/assignments/AssignmentDetailScreen';
import { AssignmentFormScreen } from '@presentation/screens/assignments/AssignmentFormScreen';
import { SubmissionScreen } from '@presentation/screens/assignments/SubmissionScreen';
import { AttendanceReportScreen } from '@presentation/screens/attendance/AttendanceReportScreen';
import { AttendanceSessionScreen } from '@presentation/screens/attendance/AttendanceSessionScreen';
import type { RouteDefinitions } from './routeDefinition';

export const courseworkRoutes: RouteDefinitions<CourseworkRoutes> = {
  AssignmentDetail: {
    component: AssignmentDetailScreen,
    path: 'courses/:sectionId/assignments/:assignmentId',
  },
  AssignmentForm: { component: AssignmentFormScreen, path: 'courses/:sectionId/assignments/form' },
  Submission: {
    component: SubmissionScreen,
    path: 'courses/:sectionId/assignments/:assignmentId/students/:studentId',
  },
  AttendanceSession: {
    component: AttendanceSessionScreen,
    path: 'courses/:sectionId/attendance/:sessionId',
  },
  AttendanceReport: {
    component: AttendanceReportScreen,
    path: 'courses/:sectionId/attendance/report',
  },
};
