import { createFieldError } from '../errors';

/**
 * Call with the record that holds a client `id` after its insert, which a replay skips. A record
 * that lacks any of `expectedFields` came from another request, and must not be returned.
 */
export function assertIsOwnRecord<Row extends object>(
  id: string,
  record: Row | undefined,
  expectedFields: Partial<Row>,
): void {
  for (const [field, expectedValue] of Object.entries(expectedFields)) {
    if (!record || Reflect.get(record, field) !== expectedValue) {
      throw createFieldError('id', 'duplicate', `id (${id}) belongs to another record`);
    }
  }
}
