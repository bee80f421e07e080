import * as fc from 'fast-check';
import type { ArrangedRequest } from '../authorizationCase';
import { createValueArbitrary, cursorArbitrary, serializeJson, type JsonSchema } from './values';

interface Operation {
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

/** One place in a request, such as `['body', 'marks', 0, 'status']`. */
interface Input {
  keys: (string | number)[];
  schema: JsonSchema;
}

function listNestedInputs({ keys, schema }: Input): Input[] {
  const children: [string | number, JsonSchema][] = schema.items
    ? [[0, schema.items]]
    : Object.entries(schema.properties ?? {});
  return [
    { keys, schema },
    ...children.flatMap(([key, child]) =>
      listNestedInputs({ keys: [...keys, key], schema: child }),
    ),
  ];
}

export function listInputs({ parameters = [], requestBody }: Operation): Input[] {
  return [
    ...parameters.map(({ name, in: location, schema }) => ({
      keys: [location === 'path' ? 'params' : 'query', name],
      schema,
    })),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
      listNestedInputs({ keys: ['body'], schema }),
    ),
  ];
}

function serializeText(value: unknown): string {
  return typeof value === 'string' ? value : (serializeJson(value) ?? '');
}

/** Returns a copy of `target` that has `value` at `keys`. */
export function replaceValue(target: unknown, keys: Input['keys'], value: unknown): unknown {
  const [key, ...nestedKeys] = keys;
  if (key === undefined) return value;
  if (target instanceof FormData) {
    const form = new FormData();
    if (value !== undefined) form.set(String(key), serializeText(value));
    for (const [name, part] of target) if (name !== key) form.set(name, part);
    return form;
  }
  const container = Object.assign(typeof key === 'number' ? [] : {}, target);
  const child = replaceValue(Reflect.get(container, key), nestedKeys, value);
  return Object.assign(container, { [key]: child });
}

export function createInputArbitrary({ keys, schema }: Input): fc.Arbitrary<unknown> {
  const valueArbitrary = createValueArbitrary(schema);
  if (keys.at(-1) !== 'cursor') return valueArbitrary;
  return fc.oneof({ arbitrary: cursorArbitrary, weight: 4 }, valueArbitrary);
}

/** `route` is the method and the OpenAPI path, such as `PATCH /terms/{id}`. */
export function buildRequest(
  route: string,
  token: string,
  { params = {}, query = {}, body }: ArrangedRequest,
): Request {
  const [method, template = ''] = route.split(' ');
  // The round trip through UTF-8 replaces a lone surrogate, which a URL cannot hold.
  const path = template.replace(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(Buffer.from(serializeText(params[name])).toString()),
  );
  const url = new URL(`http://localhost${path}`);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, serializeText(value));
  }
  const headers = new Headers({ Authorization: `Bearer ${token}` });
  if (body instanceof FormData) return new Request(url, { method, headers, body });
  headers.set('Content-Type', 'application/json');
  return new Request(url, { method, headers, body: serializeJson(body) });
}

/** Replaces `deletedLength` characters, from `offset` after the start of a line, with `text`. */
export const corruptionArbitrary = fc.record({
  lineIndex: fc.nat(20),
  offset: fc.nat(70),
  deletedLength: fc.constantFrom(0, 1, 30, Infinity),
  text: fc.oneof(
    fc.constantFrom('', '\0', '"', ';', '\r\n', '\r\n\r\n', '--', 'x'.repeat(100_000)),
    fc.constantFrom(`; filename*=utf-8''%00%ff`, '\r\nContent-Type: text/plain; charset=none'),
  ),
});

export async function corruptBody(
  request: Request,
  corruption: { lineIndex: number; offset: number; deletedLength: number; text: string },
): Promise<Request> {
  const { lineIndex, offset, deletedLength, text } = corruption;
  const source = Buffer.from(await request.arrayBuffer()).toString('latin1');
  const lines = source.split('\r\n');
  const startIndex = lines.slice(0, lineIndex % lines.length).join('\r\n').length + offset;
  const body = source.slice(0, startIndex) + text + source.slice(startIndex + deletedLength);
  const { url, method, headers } = request;
  return new Request(url, { method, headers, body: Buffer.from(body, 'latin1') });
}
