import { createHash } from 'node:crypto';

/** A repeatable integer from `minimum` to `maximum`, inclusive, that depends only on `key`. */
export function pickInteger(key: string, minimum: number, maximum: number): number {
  return (
    minimum + (createHash('sha256').update(key).digest().readUInt32BE() % (maximum - minimum + 1))
  );
}

/** Returns the item at `index`, wrapping around. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
