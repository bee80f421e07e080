import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Page } from '@playwright/test';
import type { TestLoginName } from '@sivitas/dev/testLogins';
import type { ApiClient } from '@sivitas/server/testing/apiClient';
import type { TFunction } from 'i18next';

/** States that are produced by altering the server's answers. See variants.ts. */
export type ShotState = 'loading' | 'empty' | 'error' | 'timeout' | 'denied';

/** One screen or sheet of the sample campus, as one test login sees it. */
export interface Shot {
  name: string;
  /** Omit it for the signed-out app. */
  login?: TestLoginName;
  /** The deep link path, or a function that finds it through the login's own API access. */
  link?: string | ((api: ApiClient) => Promise<string>);
  states?: ShotState[];
  /** The picture shows a spinner, so the recorder does not wait for the end of loading. */
  isBusy?: boolean;
  /** Leads from the linked screen to the picture. It must save nothing, because shots share data. */
  prepare?(page: Page, t: TFunction): Promise<unknown>;
}

/** Returns the id of the first item of the list at `path` whose JSON contains `text`. */
export async function findItemId(api: ApiClient, path: string, text: string): Promise<string> {
  const items: { id: string }[] = (await api.get(path)).body.items ?? [];
  const item = items.find(candidate => JSON.stringify(candidate).includes(text));
  if (!item) throw new Error(`no item of ${path} contains "${text}"`);
  return item.id;
}

/** Every shot in screens/, named `<file>/<shot>`. */
export async function loadShots(): Promise<Shot[]> {
  const allShots: Shot[] = [];
  for (const fileName of readdirSync(join(import.meta.dirname, 'screens'))) {
    const { shots }: { shots: Shot[] } = await import(`./screens/${fileName}`);
    const area = basename(fileName, '.ts');
    allShots.push(...shots.map(shot => ({ ...shot, name: `${area}/${shot.name}` })));
  }
  return allShots;
}
