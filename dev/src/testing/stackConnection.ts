import { Database } from '@sivitas/server/infrastructure/database/database';
import { createPool } from '@sivitas/server/infrastructure/database/pool';
import type { SsoSettings } from '@sivitas/server/infrastructure/sso/settings';
import { ApiClient, type SendRequest } from '@sivitas/server/testing/apiClient';
import type { ServerConnection, TestMember } from '@sivitas/server/testing/factories';
import type { FaultInput } from '../standIns/faultInjection';
import type { ReceivedMessage } from '../standIns/smtpServer';

export interface StackAddress {
  apiUrl: string;
  databaseUrl: string;
  ssoSettings: SsoSettings;
}

export interface StackConnection extends ServerConnection {
  apiUrl: string;
  /** Affects only the requests of `member`'s session. */
  injectFault(member: TestMember, fault: FaultInput): Promise<unknown>;
  clearFaults(member: TestMember): Promise<unknown>;
  listMail(member: TestMember): Promise<ReceivedMessage[]>;
  close(): Promise<void>;
}

/** Connects a test to the stack that its runner's global setup has launched. */
export function connectToTestStack(): StackConnection {
  const { apiUrl, databaseUrl, ssoSettings }: StackAddress = JSON.parse(
    process.env.TEST_STACK ?? '',
  );
  const pool = createPool(databaseUrl, console);
  const sendRequest: SendRequest = (path, init) => fetch(new URL(path, apiUrl), init);
  const tools = new ApiClient(sendRequest);

  return {
    apiUrl,
    ssoSettings,
    sendRequest,
    database: new Database(pool),
    clock: { getTime: () => new Date() },
    injectFault: ({ token }, fault) => tools.post('/dev/faults', { ...fault, token }),
    clearFaults: ({ token }) => tools.delete(`/dev/faults?token=${token}`),
    async listMail({ email }) {
      const messages: ReceivedMessage[] = (await tools.get('/dev/mail/messages.json')).body;
      return messages.filter(message => message.to === email);
    },
    close: () => pool.end(),
  };
}
