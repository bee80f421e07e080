import { AppError } from '../errors';

/** `minimum` is the number of seats that are taken. A null `capacity` has no limit. */
export function assertCapacityCovers(capacity: number | null, minimum: number): void {
  if (capacity === null || capacity >= minimum) return;
  const message = `capacity (${capacity}) must be >= the number of taken seats (${minimum})`;
  throw new AppError('capacity_below_minimum', message, {
    minimum,
    fields: { capacity: { reason: 'too_small', limit: minimum } },
  });
}
