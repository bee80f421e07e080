import { insertCampus, insertMember, insertTaughtSection, type Campus } from './factories';

/** `student` is enrolled in the fixture's `section`, and `lecturer` teaches it. */
export const ALL_MEMBERS = [
  'student',
  'otherStudent',
  'lecturer',
  'otherLecturer',
  'admin',
] as const;
export const SECTION_READERS = ['student', 'lecturer', 'admin'] as const;
export const SECTION_MANAGERS = ['lecturer', 'admin'] as const;

export async function createAuthorizationFixture(campus: Campus) {
  return {
    campus,
    ...(await insertTaughtSection(campus)),
    otherStudent: await insertMember(campus),
    otherLecturer: await insertMember(campus, { role: 'lecturer' }),
    admin: await insertMember(campus, { role: 'admin' }),
    foreignAdmin: await insertMember(await insertCampus(campus), { role: 'admin' }),
  };
}
export type AuthorizationFixture = Awaited<ReturnType<typeof createAuthorizationFixture>>;

export interface ArrangedRequest {
  /** Values for the `{name}` segments of the route. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

export interface AuthorizationCase {
  /** The method and the OpenAPI path, such as `PATCH /terms/{id}`. */
  route: string;
  /** These members get a 2xx status. The others get `deniedStatus`. */
  allowed: readonly (typeof ALL_MEMBERS)[number][];
  deniedStatus?: number;
  /** Inserts what the route needs and returns a valid request. */
  arrangeRequest?(fixture: AuthorizationFixture): ArrangedRequest | Promise<ArrangedRequest>;
}
