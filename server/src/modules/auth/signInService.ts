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
import { selectInstitution } from '../institutions/repository';
import { getInstitutionByDomain } from '../institutions/service';
import { lockMemberByIdentifiers, updateSsoSubject } from '../members/repository';
import { attachPhotoUrl } from '../members/summary';
import { createSsoClient, fetchIdentity } from './identity';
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
    promptLogin: input.promptLogin,
  };
  const client = createSsoClient(dependencies, institution, attempt);
  const authorizationUrl = await client.buildAuthorizationUrl();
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
  const { clock, database } = dependencies;
  const attempt = await findUnansweredAttempt(database, state, clock.getTime());
  if (!attempt) return createOutcome(undefined);

  const identity = await fetchIdentity(dependencies, attempt, callbackParameters);
  if (!identity) return createOutcome(attempt);

  const code = generateToken();
  await updateAttemptIdentity(database, state, {
    ...identity,
    codeHash: hashToken(code),
    expiresAt: addMinutes(clock.getTime(), CODE_LIFETIME_MINUTES),
  });
  return createOutcome(attempt, code);
}

/** Returns a refusal instead of throwing it, so that the deletion of the code still commits. */
async function redeemCode(
  transaction: Dependencies,
  input: SignInCompletion,
): Promise<Session | AppError> {
  const { clock, database } = transaction;
  const identity = await deleteAnsweredAttempt(database, {
    codeHash: hashToken(input.code),
    codeChallenge: hashToken(input.codeVerifier),
    now: clock.getTime(),
  });
  if (!identity) {
    return new AppError('unauthenticated', 'code is used, expired or not bound to codeVerifier');
  }
  const { ssoSettings, ...institution } = await selectInstitution(database, identity.institutionId);
  const { memberField } = ssoSettings;
  const context = createInstitutionContext(transaction, institution.id);

  const match = await lockMemberByIdentifiers(context, memberField, identity.identifiers);
  if (!match) return new AppError('not_registered', `no member has this verified ${memberField}`);
  if (match.ssoSubject !== null && match.ssoSubject !== identity.subject) {
    return new AppError('not_registered', "the subject differs from the member's ssoSubject");
  }
  if (!match.active) return new AppError('inactive', `member ${match.id} is deactivated`);

  const member = await updateSsoSubject(context, match.id, identity.subject);
  const token = await createSession(context, member.id, input);
  return { token, member: attachPhotoUrl(context, member), institution };
}

export async function completeSignIn(
  dependencies: Dependencies,
  input: SignInCompletion,
): Promise<Session> {
  const result = await runInTransaction(dependencies, transaction =>
    redeemCode(transaction, input),
  );
  if (result instanceof AppError) throw result;
  return result;
}
