import { hashKey } from '@tanstack/react-query';

/** The fields of `edited` that differ from `initial`. */
export function pickChangedFields<Values>(
  initial: object | undefined,
  edited: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in edited) {
    // hashKey is JSON with sorted keys, so nested values compare by content.
    if (hashKey([edited[name]]) !== hashKey([Reflect.get(initial ?? {}, name)]))
      changes[name] = edited[name];
  }
  return changes;
}
