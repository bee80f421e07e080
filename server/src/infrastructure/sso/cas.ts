import { createTextSchema } from '@sivitas/contract';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import {
  PROVIDER_TIMEOUT_SECONDS,
  type ProviderAccount,
  type SsoClient,
  type SsoExchange,
} from './exchange';
import type { CasProviderSettings } from './settings';

const validationPathByVersion = { 2: '/serviceValidate', 3: '/p3/serviceValidate' };
// For an unknown path, some CAS 2 servers redirect to their login page.
const UNKNOWN_PATH_STATUSES = [302, 404];

const xmlParser = new XMLParser({
  removeNSPrefix: true,
  // A member number such as 00123 must stay text.
  parseTagValue: false,
  // Without this, character references such as the &#x27; in Nur'aini are not decoded.
  htmlEntities: true,
  ignoreAttributes: name => name !== 'code',
  attributeNamePrefix: '',
});

const validationResponseSchema = z.object({
  serviceResponse: z.object({
    authenticationSuccess: z
      .looseObject({
        user: createTextSchema(320),
        // An empty element is parsed as ''.
        attributes: z.record(z.string(), z.unknown()).catch({}),
      })
      .optional(),
    authenticationFailure: z.object({ code: z.string() }).optional(),
  }),
});

function parseValidationResponse(xml: string): ProviderAccount {
  const response = validationResponseSchema.safeParse(xmlParser.parse(xml)).data?.serviceResponse;
  if (response?.authenticationFailure) {
    throw new Error(`CAS refused the ticket with ${response.authenticationFailure.code}`);
  }
  if (!response?.authenticationSuccess) {
    throw new Error('the CAS response has no authenticationSuccess with one user');
  }
  // CAS 2 defines no attributes, so some servers put theirs beside the user element.
  const { attributes, ...elements } = response.authenticationSuccess;
  // A server backed by LDAP returns the user name in the case in which it was typed.
  return { subject: elements.user.toLowerCase(), claims: { ...attributes, ...elements } };
}

async function requestValidation(
  provider: CasProviderSettings,
  query: URLSearchParams,
): Promise<string> {
  const url = provider.url + validationPathByVersion[provider.version ?? '3'];
  const response = await fetch(`${url}?${query}`, {
    redirect: 'manual',
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_SECONDS * 1000),
  });
  const body = await response.text();
  // A ticket allows one attempt, so only a request that reached no endpoint is followed by another.
  if (!provider.version && UNKNOWN_PATH_STATUSES.includes(response.status)) {
    return requestValidation({ ...provider, version: '2' }, query);
  }
  if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
  return body;
}

export function createCasClient(provider: CasProviderSettings, exchange: SsoExchange): SsoClient {
  const parameters = {
    // CAS has no state parameter. It binds a ticket to this exact string, and so to its state.
    service: `${exchange.callbackUrl}?state=${exchange.state}`,
    // At validation, renew refuses a ticket that was issued from an existing browser session.
    ...(exchange.promptLogin && { renew: 'true' }),
  };
  return {
    async buildAuthorizationUrl() {
      return `${provider.url}/login?${new URLSearchParams(parameters)}`;
    },
    async fetchAccount(callbackParameters) {
      const ticket = callbackParameters.get('ticket');
      if (!ticket) throw new Error('the callback has no ticket parameter');
      const xml = await requestValidation(provider, new URLSearchParams({ ...parameters, ticket }));
      return parseValidationResponse(xml);
    },
  };
}
