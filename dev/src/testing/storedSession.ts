import type { Institution, Session } from '@sivitas/contract';
import type { ApiClient } from '@sivitas/server/testing/apiClient';

export interface SessionHolder {
  token: string;
  api: ApiClient;
  campus: { institution: Institution };
}

/** The storage key and value that the app has after this member has signed in. */
export async function createStoredSession({
  token,
  api,
  campus,
}: SessionHolder): Promise<[string, string]> {
  const session: Session = {
    token,
    institution: campus.institution,
    member: (await api.get('/me')).body,
  };
  const slice = { current: JSON.stringify(session), _persist: '{"version":1,"rehydrated":true}' };
  return ['persist:session', JSON.stringify(slice)];
}
