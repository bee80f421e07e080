import type { RouteConfig } from '@hono/zod-openapi';
import { errorResponseSchema } from '@sivitas/contract';
import type { z } from 'zod';

interface JsonContent<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

function describeJson<Schema>(description: string, schema: Schema): JsonContent<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

const errorResponses = { default: describeJson('Error', errorResponseSchema) };

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & { required: true } {
  // Without `required`, a request with no body skips validation.
  return { ...describeJson('Request', schema), required: true };
}

export function describeOkResponse<Schema extends z.ZodType>(
  schema: Schema,
): { 200: JsonContent<Schema> } {
  return { 200: describeJson('OK', schema), ...errorResponses };
}

export function describeCreatedResponse<Schema extends z.ZodType>(
  schema: Schema,
): { 201: JsonContent<Schema> } {
  return { 201: describeJson('Created', schema), ...errorResponses };
}

export function describeEmptyResponse(): { 204: { description: string } } {
  return { 204: { description: 'No content' }, ...errorResponses };
}

/** For a download or an HTML page. */
export function describeFileResponse(...mimeTypes: string[]): { 200: { description: string } } {
  const response = {
    description: 'OK',
    content: Object.fromEntries(mimeTypes.map(type => [type, { schema: { type: 'string' } }])),
  };
  return { 200: response, ...errorResponses };
}

type RequestBody = NonNullable<NonNullable<RouteConfig['request']>['body']>;

/**
 * Documents a multipart body with a `file` part and the text parts of `fieldsSchema`. It emits
 * JSON Schema, because the router would buffer the whole body to validate a zod schema.
 */
export function describeUploadBody(fieldsSchema: z.ZodObject): RequestBody {
  const fieldNames = Object.keys(fieldsSchema.shape);
  const requiredNames = fieldNames.filter(
    name => !fieldsSchema.shape[name].safeParse(undefined).success,
  );
  const textProperties = Object.fromEntries(
    [...fieldNames, 'fileName'].map(name => [name, { type: 'string' } as const]),
  );
  return {
    required: true,
    content: {
      'multipart/form-data': {
        schema: {
          type: 'object',
          properties: { ...textProperties, file: { type: 'string', format: 'binary' } },
          required: [...requiredNames, 'file'],
        },
      },
    },
  };
}
