import { describe, expect, it } from 'vitest';
import { ALL_MEMBERS, createAuthorizationFixture } from './testing/authorizationCase';
import { createTestServer } from './testing/testServer';

const tables = Object.values(import.meta.glob('./testing/authorization/*.ts', { eager: true }));
const cases = tables.flatMap(table => table.authorizationCases);
const publicRoutes = tables.flatMap(table => table.publicRoutes ?? []);

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function arrangeCase({ route, arrangeRequest }) {
  const { campus, anonymousApi } = await createTestServer();
  const fixture = await createAuthorizationFixture(campus);
  const { params = {}, query, body } = (await arrangeRequest?.(fixture)) ?? {};
  const [method, template] = route.split(' ');
  const path = template.replace(/{(\w+)}/g, (_match, name) => params[name]);
  const url = `${path}?${new URLSearchParams(query)}`;
  return { fixture, anonymousApi, url, body, sendAs: api => api.request(method, url, body) };
}

/** Returns the ids in `value` that name a record of the campus. */
async function findCampusIds(campus, value) {
  const tablesWithIds = await campus.database.queryRows(
    `SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
       AND attname IN ('id', 'institution_id')
     GROUP BY relname HAVING count(*) = 2`,
  );
  const rows = await campus.database.queryUnprepared(
    tablesWithIds
      .map(
        ({ name }) =>
          `SELECT id::text FROM ${name} WHERE institution_id = $1 AND id::text = ANY ($2)`,
      )
      .join(' UNION '),
    [campus.institution.id, JSON.stringify(value).match(UUID_PATTERN) ?? []],
  );
  return rows.map(row => row.id);
}

it('lists every route of the app, as an authorization case or as public', async () => {
  const { app } = await createTestServer();

  const routes = app.routes
    .filter(({ method }) => method !== 'ALL')
    .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);

  expect(new Set([...cases.map(({ route }) => route), ...publicRoutes])).toEqual(new Set(routes));
});

for (const authorizationCase of cases) {
  const { route, allowed, deniedStatus = 403 } = authorizationCase;

  describe(route, () => {
    it.each(allowed)('admits %s', async role => {
      const { fixture, sendAs } = await arrangeCase(authorizationCase);

      const response = await sendAs(fixture[role].api);

      expect(response.status, response.body.message).toBeLessThan(300);
    });

    it('refuses every other caller of the institution', async () => {
      const { fixture, anonymousApi, sendAs } = await arrangeCase(authorizationCase);
      const deniedRoles = ALL_MEMBERS.filter(role => !allowed.includes(role));

      const statusByCaller = { anonymous: (await sendAs(anonymousApi)).status };
      for (const role of deniedRoles)
        statusByCaller[role] = (await sendAs(fixture[role].api)).status;

      expect(statusByCaller).toEqual({
        anonymous: 401,
        ...Object.fromEntries(deniedRoles.map(role => [role, deniedStatus])),
      });
    });

    it("reveals nothing to another institution's admin", async () => {
      const { fixture, url, body, sendAs } = await arrangeCase(authorizationCase);
      const namesCampusRecord = (await findCampusIds(fixture.campus, [url, body])).length > 0;

      const response = await sendAs(fixture.foreignAdmin.api);

      if (namesCampusRecord) expect(response.body.code).toBe('not_found');
      else expect(await findCampusIds(fixture.campus, response.body)).toEqual([]);
    });
  });
}
