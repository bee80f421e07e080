import type { CheckInRoutes } from '@core/routes/checkIns';
import { ActivityHistoryScreen } from '@presentation/screens/checkIns/ActivityHistoryScreen';
import { CertificateScreen } from '@presentation/screens/checkIns/CertificateScreen';
import { CheckInCodeScreen } from '@presentation/screens/checkIns/CheckInCodeScreen';
import { RegistrantMessageScreen } from '@presentation/screens/checkIns/RegistrantMessageScreen';
import { RegistrantsScreen } from '@presentation/screens/checkIns/RegistrantsScreen';
import { SelfCheckInScreen } from '@presentation/screens/checkIns/SelfCheckInScreen';
import { UnitAttendanceScreen } from '@presentation/screens/checkIns/UnitAttendanceScreen';
import type { RouteDefinitions } from './routeDefinition';

export const checkInRoutes: RouteDefinitions<CheckInRoutes> = {
  Registrants: { component: RegistrantsScreen, path: 'activities/:activityId/registrants' },
  UnitAttendance: { component: UnitAttendanceScreen, path: 'activities/:activityId/units' },
  RegistrantMessage: { component: RegistrantMessageScreen, path: 'activities/:activityId/message' },
  CheckInCode: { component: CheckInCodeScreen, path: 'activities/:activityId/check-in-code' },
  SelfCheckIn: { component: SelfCheckInScreen, path: 'activities/:activityId/check-in' },
  Certificate: { component: CertificateScreen, path: 'activities/:activityId/certificate' },
  ActivityHistory: { component: ActivityHistoryScreen, path: 'profile/activity-history' },
};
