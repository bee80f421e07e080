import type { Route } from '@playwright/test';
import type { Language } from '@sivitas/contract';
import type { ShotState } from './shot';

export interface Variant {
  language?: Language;
  isSmallPhone?: boolean;
  /** Replaces the answer to each of the screen's GET requests. */
  answerRequest?(route: Route): Promise<void> | undefined;
}

const LONG_NAME =
  'Prof. Dr. Raden Ayu Anak Agung Istri Kusumawardhani Prameswari Notonegoro Hadiningrat, S.T., M.Eng.';
const LONG_SUFFIX = ' dan Penerapannya pada Pembangunan Berkelanjutan di Wilayah Kepulauan';

function lengthenName(key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (/^(full|lecturer|author|organizer|actor|sender|inviter)Name$/.test(key)) return LONG_NAME;
  return /title$|^(place|room|unit|groupName|fileName)$/i.test(key) ? value + LONG_SUFFIX : value;
}

function emptyList(key: string, value: unknown): unknown {
  if (key === 'items') return [];
  return key === 'nextCursor' ? null : value;
}

async function rewriteJson(route: Route, reviver: typeof emptyList): Promise<void> {
  const response = await route.fetch();
  const isJson = response.headers()['content-type']?.includes('json');
  await route.fulfill({
    response,
    json: isJson ? JSON.parse(await response.text(), reviver) : undefined,
  });
}

function answerWithError(route: Route, status: number, code: string): Promise<void> {
  return route.fulfill({ status, json: { code, message: code, details: {}, requestId: '' } });
}

export const contentVariants: Record<string, Variant> = {
  indonesian: { language: 'id' },
  small: { isSmallPhone: true, answerRequest: route => rewriteJson(route, lengthenName) },
};

export const stateVariants: Record<ShotState, Variant> = {
  loading: { answerRequest: () => undefined },
  empty: { answerRequest: route => rewriteJson(route, emptyList) },
  error: { answerRequest: route => answerWithError(route, 503, 'unavailable') },
  // Like `loading`, but pictured after the app has aborted the request.
  timeout: { answerRequest: () => undefined },
  denied: { answerRequest: route => answerWithError(route, 403, 'forbidden') },
};
