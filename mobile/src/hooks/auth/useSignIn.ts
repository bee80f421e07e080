import { APP_SIGN_IN_REDIRECT_URI } from '@sivitas/contract';
import { useEffect, useRef, useState } from 'react';
import { createCodeChallenge, createCodeVerifier } from '@core/pkce';
import { completeSignIn, startSignIn } from '@data/api/auth';
import { getFailureCode } from '@core/apiError';
import { beginSignIn, failSignIn, openSession } from '@store/sessionSlice';
import { useLanguage } from '../useLanguage';
import { useServices, type Services } from '../useServices';

/** Returns a function that opens the identity provider of `domain` in the system browser. */
export function useStartSignIn(): (domain: string) => Promise<void> {
  const { device, http, store, flushStore } = useServices();
  const language = useLanguage();

  return async domain => {
    const codeVerifier = createCodeVerifier();
    const { authorizationUrl } = await startSignIn(http, {
      domain,
      language,
      codeChallenge: createCodeChallenge(codeVerifier),
      redirectUri: device.links.signInRedirectUri,
      promptLogin: store.getState().session.promptLogin,
    });
    store.dispatch(beginSignIn({ domain, codeVerifier }));
    await flushStore();
    await device.links.openUrl(authorizationUrl);
  };
}

async function exchangeCode({ device, http, store }: Services, callbackUrl: string): Promise<void> {
  const { codeVerifier } = store.getState().session;
  // Android repeats the launch URL of a sign-in that has already finished.
  if (!codeVerifier) return;
  // Hermes' URL cannot parse a custom scheme.
  const code = /[?&]code=([\w-]+)/.exec(callbackUrl)?.[1];
  if (!code) {
    store.dispatch(failSignIn('sign_in_failed'));
    return;
  }
  try {
    const deviceName = await device.deviceInfo.getDeviceName();
    const appVersion = device.deviceInfo.getAppVersion();
    const session = await completeSignIn(http, { code, codeVerifier, deviceName, appVersion });
    store.dispatch(openSession(session));
  } catch (error) {
    const failureCode = getFailureCode(error);
    store.dispatch(failSignIn(failureCode === 'unauthenticated' ? 'sign_in_failed' : failureCode));
  }
}

/** Completes the sign-in when the browser returns, whether or not the app was still running. */
export function useSignInCallback(): { isCompleting: boolean } {
  const services = useServices();
  const [isCompleting, setIsCompleting] = useState(false);
  const activeUrl = useRef<string | null>(null);

  useEffect(() => {
    const { links } = services.device;
    async function handleUrl(url: string | null): Promise<void> {
      // One link can arrive both as the initial URL and as an event.
      if (!url || !isSignInCallback(url) || url === activeUrl.current) return;
      activeUrl.current = url;
      setIsCompleting(true);
      await exchangeCode(services, url);
      setIsCompleting(false);
      activeUrl.current = null;
    }
    void links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [services]);

  return { isCompleting };
}

export function isSignInCallback(url: string): boolean {
  return url.startsWith(APP_SIGN_IN_REDIRECT_URI);
}
