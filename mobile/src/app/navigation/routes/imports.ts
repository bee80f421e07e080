import type { ImportRoutes } from '@core/routes/imports';
import { GradebookReviewScreen } from '@presentation/screens/imports/GradebookReviewScreen';
import { GradebookSpreadsheetScreen } from '@presentation/screens/imports/GradebookSpreadsheetScreen';
import { GradeExportScreen } from '@presentation/screens/imports/GradeExportScreen';
import { ImportReviewScreen } from '@presentation/screens/imports/ImportReviewScreen';
import { ImportScreen } from '@presentation/screens/imports/ImportScreen';
import type { RouteDefinitions } from './routeDefinition';

export const importRoutes: RouteDefinitions<ImportRoutes> = {
  Import: { component: ImportScreen, path: 'admin/import', isAdminOnly: true },
  ImportReview: { component: ImportReviewScreen, isAdminOnly: true },
  GradeExport: { component: GradeExportScreen, path: 'admin/grade-export', isAdminOnly: true },
  GradebookSpreadsheet: {
    component: GradebookSpreadsheetScreen,
    path: 'courses/:sectionId/grades/spreadsheet',
  },
  GradebookReview: { component: GradebookReviewScreen },
};
