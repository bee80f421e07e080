import { insertMember } from './factories';
import { createTestServer } from './testServer';

/** A test server whose institution has one admin. */
export async function createAdminServer() {
  const server = await createTestServer();
  return { ...server, admin: await insertMember(server.campus, { role: 'admin' }) };
}
