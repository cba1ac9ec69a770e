import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { once } from 'es-toolkit';
import type { RequestHandler } from 'express';
import * as z from 'zod';

import {
  type Access,
  BRAND,
  type Endpoint,
  type EndpointName,
  endpoints,
  problemSchema,
  WORKBOOK_TYPE,
} from '@stowshot/data';

import { version } from '../../package.json';
import type { Handlers } from './handler';
import { keyHeader, preferHeader, waitingWorkHeaders } from './headers';
import { ROUTE_NOTES } from './route-notes';
import { successStatus } from './router';

const ADMITTED: Record<Access, string> = {
  anyone: 'Needs no sign-in.',
  account: 'For any person who is signed in, with or without an organisation.',
  device: 'For shared devices.',
  viewer: 'For every member and API key.',
  operator: 'For operators, admins and API keys with an operator’s rights.',
  admin: 'For admins.',
};

const binary = z.string().meta({ format: 'binary' });

function requestOf(
  endpoint: Endpoint,
  handler: Handlers[EndpointName],
): RouteConfig['request'] {
  const fieldsWhere = (inPath: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(
        Object.entries<z.ZodType>(endpoint.input.shape).filter(
          ([name]) => endpoint.path.includes(`:${name}`) === inPath,
        ),
      ),
    );
  const params = fieldsWhere(true);
  const rest = fieldsWhere(false);

  if (endpoint.method === 'get') return { params, query: rest };
  const takesKey =
    endpoint.access !== 'anyone' && !('ownTransaction' in handler);
  const headers = z.object({
    ...(takesKey && keyHeader.shape),
    ...(endpoint.forColleagues && waitingWorkHeaders.shape),
    ...(endpoint.repliesOnRequest && preferHeader.shape),
  });
  if (endpoint.takesCsv) {
    const content = {
      'text/csv': { schema: z.string() },
      [WORKBOOK_TYPE]: { schema: binary },
    };
    return { params, headers, query: rest, body: { required: true, content } };
  }
  if (endpoint.takesImage) {
    const schema = rest.extend({ image: binary });
    const content = { 'multipart/form-data': { schema } };
    return { params, headers, body: { required: true, content } };
  }
  const body = {
    required: !rest.safeParse({}).success,
    content: { 'application/json': { schema: rest } },
  };
  return {
    params,
    headers,
    ...(Object.keys(rest.shape).length > 0 && { body }),
  };
}

function successOf({ reply, fileType }: Endpoint): ResponseConfig {
  return {
    description: 'Success',
    ...(reply && { content: { 'application/json': { schema: reply } } }),
    ...(fileType && { content: { [fileType]: { schema: binary } } }),
  };
}

function describeApi(handlers: Handlers): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    description: 'An access token from signing in, or an API key.',
  });
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    registry.registerPath({
      operationId: name,
      method: endpoint.method,
      path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
      tags: endpoint.path.split('/').slice(1, 2),
      summary: endpoint.summary,
      description: [
        ADMITTED[endpoint.access],
        ...(ROUTE_NOTES[name as EndpointName] ?? []),
      ].join('\n\n'),
      security: endpoint.access === 'anyone' ? [] : [{ accessToken: [] }],
      request: requestOf(endpoint, handlers[name as EndpointName]),
      responses: {
        [successStatus(endpoint)]: successOf(endpoint),
        ...(endpoint.repliesOnRequest && {
          204: { description: 'Success, with no reply asked for' },
        }),
        default: {
          description: 'A refusal',
          content: { 'application/problem+json': { schema: problemSchema } },
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: `${BRAND.name} API`, version },
    servers: [{ url: '/api' }],
  });
}

/** Serves the endpoint table as an OpenAPI 3.1 document, which is made when it is first asked for. */
export function serveOpenApi(handlers: Handlers): RequestHandler {
  const describe = once(() => describeApi(handlers));
  return (_request, response) => {
    response.json(describe());
  };
}
