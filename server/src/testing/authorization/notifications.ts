import { ALL_MEMBERS, type AuthorizationCase } from '../authorizationCase';

export const authorizationCases: AuthorizationCase[] = [
  { route: 'GET /notifications', allowed: ALL_MEMBERS },
];
