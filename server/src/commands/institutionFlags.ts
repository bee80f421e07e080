import { createTextSchema, domainSchema } from '@sivitas/contract';
import { z } from 'zod';

const timezones = ['UTC', ...Intl.supportedValuesOf('timeZone')];

export const institutionFlagsSchema = z.object({
  name: createTextSchema(200),
  domain: domainSchema,
  timezone: z.enum(timezones, 'must be an IANA timezone such as Asia/Jakarta'),
});
