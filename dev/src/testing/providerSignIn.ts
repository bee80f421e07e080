import type { SendRequest } from '@sivitas/server/testing/apiClient';

const MAX_REDIRECT_COUNT = 10;

/** Follows the local provider's redirects, submits `login`, and returns the server's callback URL. */
export async function submitProviderLogin(authorizationUrl: string, login: string): Promise<URL> {
  const cookies: string[] = [];
  let url = new URL(authorizationUrl);
  for (let count = 0; url.pathname !== '/auth/sso/callback'; count++) {
    const isLoginPage = url.pathname.startsWith('/interaction/');
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { Cookie: cookies.join('; ') },
      ...(isLoginPage && { method: 'POST', body: new URLSearchParams({ login }) }),
    });
    const location = response.headers.get('Location');
    if (!location || count === MAX_REDIRECT_COUNT) {
      throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
    }
    cookies.unshift(...response.headers.getSetCookie().map(cookie => cookie.replace(/;.*/, '')));
    url = new URL(location, url);
  }
  return url;
}

/** Does what a member's browser does, and returns the app link of the server's callback page. */
export async function signInAtProvider(
  authorizationUrl: string,
  login: string,
  sendServerRequest: SendRequest,
): Promise<string> {
  const url = await submitProviderLogin(authorizationUrl, login);
  const page = await (await sendServerRequest(url.href, {})).text();
  const appUrl = /<a href="([^"]+)"/.exec(page)?.[1];
  if (!appUrl) throw new Error(`the callback page has no link: ${page}`);
  return appUrl;
}
