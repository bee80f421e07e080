import { ALL_MEMBERS, type AuthorizationCase } from '../authorizationCase';
import { insertActivity } from '../factories';

export const authorizationCases: AuthorizationCase[] = [
  {
    route: 'GET /home',
    allowed: ALL_MEMBERS,
    async arrangeRequest({ campus }) {
      await insertActivity(campus);
      return {};
    },
  },
];
