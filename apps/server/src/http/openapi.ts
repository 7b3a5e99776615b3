import { Failure, fillPath, Id, paramNames, type Endpoint } from '@office/core/common';
import { z } from 'zod';

import { version } from '../../../../package.json';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** OpenAPI 3.1 takes JSON Schema as zod writes it. A schema's input side is what travels. */
function schemaOf(contract: z.ZodType): JsonSchema {
  const schema: JsonSchema = z.toJSONSchema(contract, { io: 'input' });
  return { ...schema, $schema: undefined };
}

function contentOf(contract: z.ZodType, type = 'application/json'): object {
  return { [type]: { schema: schemaOf(contract) } };
}

function parametersOf({ path, query }: Endpoint): object[] {
  const { properties = {}, required = [] } = query ? schemaOf(query) : {};
  return [
    ...paramNames(path).map((name) => ({ name, in: 'path', required: true, schema: schemaOf(Id) })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function requestBodyOf({ body, upload }: Endpoint): object | undefined {
  if (upload) return { required: true, content: { 'application/octet-stream': {} } };
  return body && { required: !body.safeParse({}).success, content: contentOf(body) };
}

function operationOf(endpoint: Endpoint): object {
  const { summary, access, reply, replyType } = endpoint;
  return {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    parameters: parametersOf(endpoint),
    requestBody: requestBodyOf(endpoint),
    responses: {
      [reply ? 200 : 204]: {
        description: 'Success',
        content: reply && contentOf(reply, replyType),
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(endpoints: Endpoint[]): object {
  const paths: Record<string, object> = {};
  for (const endpoint of endpoints) {
    const path = fillPath(endpoint.path, (name) => `{${name}}`);
    paths[path] = { ...paths[path], [endpoint.method]: operationOf(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Company Office Collaboration', version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'A refusal', content: contentOf(Failure) } },
    },
  };
}
