import type { ImportKind, ImportReport } from '@sivitas/contract';
import { createAdminServer } from './adminServer';
import { createUploadBody, type TestFile } from './apiClient';

/** A test server with one admin, and a function that runs an import to completion. */
export async function createImportServer() {
  const server = await createAdminServer();
  const { api } = server.admin;

  async function importFile(
    kind: ImportKind,
    file: TestFile,
    fields: Record<string, string> = {},
  ): Promise<ImportReport> {
    const job = await api.post(
      `/imports/${kind}`,
      createUploadBody(file, { dryRun: 'false', ...fields }),
    );
    await server.runDueJobs();
    return (await api.get(`/import-jobs/${job.body.id}`)).body.report;
  }

  return {
    ...server,
    importFile,
    listItems: async (path: string) => (await api.get(path)).body.items,
  };
}
