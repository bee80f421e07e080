import type { TermRoutes } from '@core/routes/terms';
import { TermFormScreen } from '@presentation/screens/terms/TermFormScreen';
import { TermsScreen } from '@presentation/screens/terms/TermsScreen';
import type { RouteDefinitions } from './routeDefinition';

export const termRoutes: RouteDefinitions<TermRoutes> = {
  Terms: { component: TermsScreen, path: 'admin/terms', isAdminOnly: true },
  TermForm: { component: TermFormScreen, path: 'admin/terms/form', isAdminOnly: true },
};
