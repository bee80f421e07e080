import * as fc from 'fast-check';
import { MAX_UUID, MIN_UUID } from '../../http/pagination';

/** The keywords of an OpenAPI schema that the generators read. */
export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

/** Replaced after serialization, because JSON.stringify would overflow the stack. */
const DEEP_NESTING_MARKER = '<deep nesting>';
const NESTING_DEPTH = 50_000;

const idArbitrary = fc.oneof(fc.uuid(), fc.constantFrom(MIN_UUID, MAX_UUID.toUpperCase()));

const numberArbitrary = fc.oneof(
  fc.constantFrom(0, -1, 0.001, 99.999, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63),
  fc.constantFrom(1e21, Number.MAX_VALUE, Number.MIN_VALUE),
  fc.double(),
);

const dateArbitrary = fc.constantFrom(
  ...['0000-01-01', '1969-12-31', '1970-01-01', '2027-02-30', '2199-12-31', '9999-12-31'],
  ...['+275760-09-13', 'infinity'],
);

const timestampArbitrary = fc
  .tuple(
    dateArbitrary,
    fc.constantFrom('T00:00:00', 'T23:59:59.999999999', 'T23:59:60', 'T24:00:00'),
    fc.constantFrom('Z', '+23:59', '-23:59', ''),
  )
  .map(parts => parts.join(''));

const textArbitrary = fc.oneof(
  fc.constantFrom('a\0b', 'a\ud800b', '\udc00'),
  fc.constantFrom('', ' ', '%', '\\', `'"`, '{a,"', '\r\n', '\u0301', '__proto__', 'constructor'),
  fc.constantFrom(300, 20_000).map(length => 'x'.repeat(length)),
  fc.string({ unit: 'binary' }),
);

/** Sort keys of the right shape pass `decodeCursor`, so that their values reach the SQL. */
export const cursorArbitrary = fc
  .oneof(
    fc.tuple(fc.oneof(idArbitrary, numberArbitrary)),
    fc.tuple(fc.oneof(timestampArbitrary, dateArbitrary, textArbitrary), idArbitrary),
    fc.tuple(
      fc.oneof(dateArbitrary, textArbitrary, fc.constant('past')),
      fc.oneof(timestampArbitrary, textArbitrary),
      idArbitrary,
    ),
  )
  .map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Three bytes a character, which PostgreSQL cannot compress to fit an index entry. */
function createIncompressibleText(length: number): string {
  const codes = Array.from({ length }, (_value, index) => 0x4e00 + ((index * 7919) % 20_000));
  return String.fromCharCode(...codes);
}

/** Extreme values of the declared type, which are the likeliest to pass validation. */
function createBoundaryArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const { type, format, minimum = 0, maximum = 1, maxLength = 3000 } = schema;
  const types = [type].flat();
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (format === 'uuid') return idArbitrary;
  if (format === 'date') return dateArbitrary;
  if (format === 'date-time') return timestampArbitrary;
  if (types.includes('boolean')) return fc.boolean();
  if (types.includes('number') || types.includes('integer')) {
    return fc.oneof(numberArbitrary, fc.constantFrom(minimum, maximum));
  }
  return fc.oneof(
    { arbitrary: textArbitrary, weight: 4 },
    { arbitrary: fc.constant(createIncompressibleText(maxLength)), weight: 1 },
  );
}

/** `undefined` omits the field. */
export function createValueArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const wrongTypeArbitrary = fc.oneof(
    fc.constantFrom(undefined, null, true, [], {}, [null], DEEP_NESTING_MARKER),
    fc.jsonValue({ maxDepth: 2 }),
    numberArbitrary,
    textArbitrary,
  );
  return fc.oneof(
    { arbitrary: createBoundaryArbitrary(schema), weight: 3 },
    { arbitrary: wrongTypeArbitrary, weight: 2 },
  );
}

export function serializeJson(value: unknown): string | undefined {
  if (value === undefined) return undefined;
  return JSON.stringify(value).replace(
    `"${DEEP_NESTING_MARKER}"`,
    () => '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  );
}
