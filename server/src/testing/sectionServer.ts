import { insertTaughtSection } from './factories';
import { createTestServer } from './testServer';

/** A test server that holds one section with its lecturer and one enrolled student. */
export async function createSectionServer(sectionOverrides = {}) {
  const server = await createTestServer();
  return { ...server, ...(await insertTaughtSection(server.campus, sectionOverrides)) };
}
