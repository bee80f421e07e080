import {
  APP_SIGN_IN_REDIRECT_URI,
  type Language,
  type Session,
  type SignInCompletion,
  type SignInRedirect,
  type SignInStart,
} from '@sivitas/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { createInstitutionContext, runInTransaction, type Dependencies } from '../../context';
import { AppError, createFieldError } from '../../errors';
import { generateToken, hashToken } from '../../infrastructure/secrets';
import {
  buildAuthorizationUrl,
  fetchIdentity,
  type SsoExchange,
} from '../../infrastructure/sso/oidc';
import { selectInstitution, type InstitutionRow } from '../institutions/repository';
import { getInstitutionByDomain } from '../institutions/service';
import { lockMemberByIdentifiers, updateSsoSubject } from '../members/repository';
import { attachPhotoUrl } from '../members/summary';
import { createSession } from './sessionService';
import {
  deleteAnsweredAttempt,
  findUnansweredAttempt,
  insertAttempt,
  updateAttemptIdentity,
  type SignInAttempt,
} from './signInRepository';

const ATTEMPT_LIFETIME_MINUTES = 30;
const CODE_LIFETIME_MINUTES = 5;

export interface CallbackOutcome {
  isSignedIn: boolean;
  appUrl: string;
  language: Language;
}

function createExchange(
  { config }: Dependencies,
  institution: InstitutionRow,
  attempt: SignInAttempt,
): SsoExchange {
  return {
    settings: institution.ssoSettings,
    secretKey: config.secretKey,
    callbackUrl: `${config.publicUrl}/auth/sso/callback`,
    state: attempt.state,
    providerVerifier: attempt.providerVerifier,
  };
}

export async function startSignIn(
  dependencies: Dependencies,
  input: SignInStart,
): Promise<SignInRedirect> {
  const { config, clock, database } = dependencies;
  const redirectUri = input.redirectUri ?? APP_SIGN_IN_REDIRECT_URI;
  if (!config.ssoRedirectUris.includes(redirectUri)) {
    throw createFieldError('redirectUri', 'invalid', 'redirectUri is not in SSO_REDIRECT_URIS');
  }
  const institution = await getInstitutionByDomain(dependencies, input.domain);
  const attempt: SignInAttempt = {
    state: generateToken(),
    institutionId: institution.id,
    codeChallenge: input.codeChallenge,
    redirectUri,
    language: input.language,
    providerVerifier: generateToken(),
  };
  const exchange = createExchange(dependencies, institution, attempt);
  const authorizationUrl = await buildAuthorizationUrl(exchange, input.promptLogin);
  await insertAttempt(database, attempt, addMinutes(clock.getTime(), ATTEMPT_LIFETIME_MINUTES));
  return { authorizationUrl };
}

function createOutcome(attempt: SignInAttempt | undefined, code?: string): CallbackOutcome {
  const appUrl = new URL(attempt?.redirectUri ?? APP_SIGN_IN_REDIRECT_URI);
  if (code) appUrl.searchParams.set('code', code);
  else appUrl.searchParams.set('error', 'sign_in_failed');
  return { isSignedIn: Boolean(code), appUrl: appUrl.href, language: attempt?.language ?? 'id' };
}

/** Verifies the provider's answer and issues the one-time code for the app. */
export async function handleProviderCallback(
  dependencies: Dependencies,
  state: string,
  callbackParameters: URLSearchParams,
): Promise<CallbackOutcome> {
  const { clock, database, logger } = dependencies;
  const attempt = await findUnansweredAttempt(database, state, clock.getTime());
  if (!attempt) return createOutcome(undefined);

  const institution = await selectInstitution(database, attempt.institutionId);
  const exchange = createExchange(dependencies, institution, attempt);
  const identity = await fetchIdentity(exchange, callbackParameters).catch((error: Error) => {
    // Only the message is logged, because the error's cause can hold tokens.
    logger.warn({ institutionId: institution.id }, `provider sign-in failed: ${error.message}`);
  });
  if (!identity) return createOutcome(attempt);

  const code = generateToken();
  await updateAttemptIdentity(database, state, {
    ...identity,
    codeHash: hashToken(code),
    expiresAt: addMinutes(clock.getTime(), CODE_LIFETIME_MINUTES),
  });
  return createOutcome(attempt, code);
}

export async function completeSignIn(
  dependencies: Dependencies,
  input: SignInCompletion,
): Promise<Session> {
  const { clock, database } = dependencies;
  const identity = await deleteAnsweredAttempt(database, {
    codeHash: hashToken(input.code),
    codeChallenge: hashToken(input.codeVerifier),
    now: clock.getTime(),
  });
  if (!identity) {
    throw new AppError('unauthenticated', 'code is used, expired or not bound to codeVerifier');
  }
  const { ssoSettings, ...institution } = await selectInstitution(database, identity.institutionId);

  const context = createInstitutionContext(dependencies, institution.id);
  return runInTransaction(context, async transaction => {
    const { memberField } = ssoSettings;
    const match = await lockMemberByIdentifiers(transaction, memberField, identity.identifiers);
    if (!match) throw new AppError('not_registered', `no member has this verified ${memberField}`);
    if (match.ssoSubject !== null && match.ssoSubject !== identity.subject) {
      throw new AppError('not_registered', "the subject differs from the member's ssoSubject");
    }
    if (!match.active) throw new AppError('inactive', `member ${match.id} is deactivated`);

    const member = await updateSsoSubject(transaction, match.id, identity.subject);
    const token = await createSession(transaction, member.id, input);
    return { token, member: attachPhotoUrl(transaction, member), institution };
  });
}
