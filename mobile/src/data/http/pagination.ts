import { MAX_PAGE_SIZE, type Page } from '@sivitas/contract';

export type PageRequest = { cursor?: string; limit?: number };

/** For a list that a screen needs whole, such as a roster that must work offline. */
export async function fetchAllPages<Item>(
  fetchPage: (pageRequest: PageRequest) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
