import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hashToken } from '../infrastructure/secrets';
import { memberRouters, publicRouters } from '../modules/routers';
import { createAuthorizationFixture } from '../testing/authorizationCase';
import { insertActivity } from '../testing/factories';
import {
  buildRequest,
  corruptBody,
  corruptionArbitrary,
  createInputArbitrary,
  listInputs,
  replaceValue,
} from '../testing/fuzzing/requests';
import { createTestServer } from '../testing/testServer';

// For a longer search: FUZZ_SEED=7 FUZZ_RUN_COUNT=200 npx vitest run invalidInput
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT_PER_INPUT = Number(process.env.FUZZ_RUN_COUNT ?? 12);

const publicCases = Object.entries({
  'POST /auth/sso/start': ({ campus }) => ({
    body: { domain: campus.institution.ssoDomain, codeChallenge: hashToken('verifier') },
  }),
  'GET /auth/sso/callback': () => ({ query: { state: 'state' } }),
  'POST /auth/sso/complete': () => ({
    body: { code: 'code', codeVerifier: 'verifier', deviceName: 'Pixel', appVersion: '1.0.0' },
  }),
  'GET /images/{institutionId}/{fileId}': ({ campus }) => ({
    params: { institutionId: campus.institution.id, fileId: randomUUID() },
    query: { expires: '9999999999999', signature: 'signature' },
  }),
  'GET /share/activities/{id}': async ({ campus }) => ({
    params: { id: (await insertActivity(campus)).id },
  }),
  'GET /check-in/{id}/{code}': () => ({ params: { id: randomUUID(), code: '123456' } }),
  'GET /certificates/{id}': () => ({ params: { id: randomUUID() } }),
  'GET /open/{target}/{id}': () => ({ params: { target: 'activities', id: randomUUID() } }),
}).map(([route, arrangeRequest]) => ({ route, arrangeRequest, allowed: ['student'] }));

const validCases = Object.values(import.meta.glob('../testing/authorization/*.ts', { eager: true }))
  .flatMap(table => table.authorizationCases)
  .concat(publicCases);

const documentedRoutes = [...publicRouters, ...memberRouters]
  .flatMap(router => Object.entries(router.getOpenAPI31Document({ openapi: '3.1.0' }).paths))
  .flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, operation]) => ({
      route: `${method.toUpperCase()} ${path}`,
      inputs: listInputs(operation),
      isUpload: Boolean(operation.requestBody?.content['multipart/form-data']),
    })),
  );

/** Returns a valid request, so that one changed value reaches the handler and its SQL. */
async function arrangeRoute(route: string) {
  const { app, campus } = await createTestServer();
  const fixture = await createAuthorizationFixture(campus);
  const validCase = validCases.find(candidate => candidate.route === route);
  if (!validCase) throw new Error(`${route} needs an authorization case or a publicCases entry`);
  return {
    token: fixture[validCase.allowed[0]].token,
    validRequest: (await validCase.arrangeRequest?.(fixture)) ?? {},
    async expectNoServerError(request: Request) {
      const response = await app.request(request);
      expect(response.status, await response.text()).toBeLessThan(500);
    },
  };
}

describe('a generated value in any input causes no server error', () => {
  for (const { route, inputs } of documentedRoutes.filter(({ inputs }) => inputs.length > 0)) {
    it(route, async () => {
      const { token, validRequest, expectNoServerError } = await arrangeRoute(route);

      for (const input of inputs) {
        await fc.assert(
          fc.asyncProperty(fc.constant(input.keys), createInputArbitrary(input), (keys, value) =>
            expectNoServerError(
              buildRequest(route, token, replaceValue(validRequest, keys, value)),
            ),
          ),
          { seed: SEED + fc.hash(route + input.keys), numRuns: RUN_COUNT_PER_INPUT },
        );
      }
    });
  }
});

describe('a malformed multipart body causes no server error', () => {
  for (const { route } of documentedRoutes.filter(({ isUpload }) => isUpload)) {
    it(route, async () => {
      const { token, validRequest, expectNoServerError } = await arrangeRoute(route);

      await fc.assert(
        fc.asyncProperty(corruptionArbitrary, async corruption =>
          expectNoServerError(
            await corruptBody(buildRequest(route, token, validRequest), corruption),
          ),
        ),
        { seed: SEED + fc.hash(route), numRuns: 5 * RUN_COUNT_PER_INPUT },
      );
    });
  }
});
