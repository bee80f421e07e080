import pg from 'pg';
import { AppError, createFieldError } from '../../errors';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes: connection, transaction rollback, resources, operator intervention.
// 25006 is a read-only server during a failover, and 25P03 the idle transaction timeout.
const TRANSIENT_STATE_PATTERN = /^(08|40|53|57|25006|25P03)/;

/** Turns the constraint `members_member_number_unique` into `memberNumber`. */
function getConstraintField({ constraint = '', table }: pg.DatabaseError): string {
  const column = new RegExp(`^${table}_(.+)_unique$`).exec(constraint)?.[1] ?? 'id';
  return column.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
}

export function createUnavailableError(cause: unknown): AppError {
  return new AppError('unavailable', 'the database is unavailable', {}, { cause });
}

/** Whether `error`, from `translateDatabaseError`, means that PostgreSQL did not answer. */
export function isConnectionFailure(error: unknown): boolean {
  const isUnavailable = error instanceof AppError && error.code === 'unavailable';
  return isUnavailable && !(error.cause instanceof pg.DatabaseError);
}

export function translateDatabaseError(error: unknown): Error {
  // pg reports socket errors and timeouts as plain errors.
  if (!(error instanceof pg.DatabaseError) || TRANSIENT_STATE_PATTERN.test(error.code ?? '')) {
    return createUnavailableError(error);
  }
  if (error.code === UNIQUE_VIOLATION) {
    const field = getConstraintField(error);
    return createFieldError(field, 'duplicate', `${field} is already used in ${error.table}`);
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new AppError('not_found', `a record that ${error.table} references does not exist`);
  }
  return error;
}
