import { signInAtProvider } from '@sivitas/dev/testing/providerSignIn';
import type { StackConnection } from '@sivitas/dev/testing/stackConnection';
import type { SessionHolder } from '@sivitas/dev/testing/storedSession';
import { testLogins, type TestLoginName } from '@sivitas/dev/testLogins';
import { generateToken, hashToken } from '@sivitas/server/infrastructure/secrets';
import { ApiClient } from '@sivitas/server/testing/apiClient';

export async function signInTestLogin(
  { sendRequest }: StackConnection,
  loginName: TestLoginName,
): Promise<SessionHolder> {
  const { email } = testLogins[loginName];
  const anonymousApi = new ApiClient(sendRequest);
  const codeVerifier = generateToken();
  const start = await anonymousApi.post('/auth/sso/start', {
    domain: email,
    codeChallenge: hashToken(codeVerifier),
  });
  const appUrl = await signInAtProvider(start.body.authorizationUrl, email, sendRequest);
  const { body: session } = await anonymousApi.post('/auth/sso/complete', {
    code: new URL(appUrl).searchParams.get('code'),
    codeVerifier,
    deviceName: 'Screenshots',
    appVersion: '',
  });
  return {
    token: session.token,
    api: new ApiClient(sendRequest, session.token),
    campus: { institution: session.institution },
  };
}
