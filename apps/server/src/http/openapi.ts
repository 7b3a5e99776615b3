import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { Failure, fillPath, Id, paramNames, type Endpoint } from '@office/core/common';
import { z } from 'zod';

import { version } from '../../../../package.json';

function describe({
  method,
  path,
  summary,
  access,
  query,
  body,
  reply,
  replyType,
}: Endpoint): RouteConfig {
  const content = (
    schema: z.ZodType,
    type = 'application/json',
  ): Record<string, { schema: z.ZodType }> => ({
    [type]: { schema },
  });
  return {
    method,
    path: fillPath(path, (name) => `{${name}}`),
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    request: {
      params: z.object(Object.fromEntries(paramNames(path).map((name) => [name, Id]))),
      query,
      body: body && { required: true, content: content(body) },
    },
    responses: {
      [reply ? 200 : 204]: { description: 'Success', content: reply && content(reply, replyType) },
      default: { description: 'A refusal', content: content(Failure) },
    },
  };
}

export function describeApi(endpoints: Endpoint[]): object {
  const api = new OpenAPIHono();
  api.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const endpoint of endpoints) api.openAPIRegistry.registerPath(describe(endpoint));
  return api.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Company Office Collaboration', version },
    servers: [{ url: '/api' }],
  });
}
