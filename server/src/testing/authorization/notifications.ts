import { insertNotification } from '../announcementFactories';
import { ALL_MEMBERS, type AuthorizationCase } from '../authorizationCase';

export const publicRoutes = ['GET /open/{target}/{id}'];

export const authorizationCases: AuthorizationCase[] = [
  { route: 'GET /notifications', allowed: ALL_MEMBERS },
  { route: 'POST /notifications/read', allowed: ALL_MEMBERS },
  {
    route: 'POST /notifications/{id}/read',
    allowed: ['student'],
    deniedStatus: 404,
    arrangeRequest: async ({ student }) => ({
      params: { id: (await insertNotification(student)).id },
    }),
  },
];
