// The sort keys that several lists keep in their cursors. The id makes each order total.
import { createOptionalTextSchema, idSchema, timestampSchema } from '@sivitas/contract';
import { z } from 'zod';

/** Any name or title that a list is ordered by. */
export const sortTextSchema = createOptionalTextSchema(200);

export const idSortKeySchema = z.tuple([idSchema]);

export const textSortKeySchema = z.tuple([sortTextSchema, idSchema]);

export const timestampSortKeySchema = z.tuple([timestampSchema, idSchema]);
