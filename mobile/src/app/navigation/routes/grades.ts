import type { GradeRoutes } from '@core/routes/grades';
import { GradeComponentsScreen } from '@presentation/screens/grades/GradeComponentsScreen';
import { GradeEditorScreen } from '@presentation/screens/grades/GradeEditorScreen';
import { GradePreviewScreen } from '@presentation/screens/grades/GradePreviewScreen';
import { TranscriptScreen } from '@presentation/screens/grades/TranscriptScreen';
import type { RouteDefinitions } from './routeDefinition';

export const gradeRoutes: RouteDefinitions<GradeRoutes> = {
  GradeComponents: {
    component: GradeComponentsScreen,
    path: 'courses/:sectionId/grades/components',
  },
  GradeEditor: { component: GradeEditorScreen, path: 'courses/:sectionId/grades/edit' },
  GradePreview: { component: GradePreviewScreen, path: 'courses/:sectionId/grades/preview' },
  Transcript: { component: TranscriptScreen, path: 'transcript' },
};
