import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorReplySchema, hasPermission, ROLES } from '@tallywalk/core';
import type { FastifyContextConfig, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { App, AppContext } from '../../context';
import { getSessionCookieName } from '../../http/sessionCookie';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Documents a multipart body, which the handler streams and validates itself. */
    formSchema?: z.ZodType;
  }
}

function describeAccess({ access = 'public' }: FastifyContextConfig): FastifySchema {
  if (access === 'public') return { security: [] };
  const roles = ROLES.filter((role) => access === 'member' || hasPermission(role, access));
  return { description: `Roles: ${roles.join(', ')}.` };
}

/** Adds what a route declares in `config`, and the error reply that all routes share. */
const transformRoute: SwaggerTransform = (input) => {
  const config: FastifyContextConfig = input.route.config ?? {};
  return jsonSchemaTransform({
    ...input,
    schema: {
      ...describeAccess(config),
      ...input.schema,
      ...(config.formSchema && { consumes: ['multipart/form-data'], body: config.formSchema }),
      response: Object.assign({}, input.schema?.response, {
        default: errorReplySchema.describe('An error'),
      }),
    },
  });
};

/** Must be registered before the routes that the document describes. */
export async function registerOpenApiRoutes(app: App, { settings }: AppContext): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tallywalk API', version: '1' },
      servers: [{ url: settings.publicUrl }],
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          sessionCookie: {
            type: 'apiKey',
            in: 'cookie',
            name: getSessionCookieName(settings.publicUrl),
          },
        },
      },
      security: [{ accessToken: [] }, { sessionCookie: [] }],
    },
    transform: transformRoute,
  });

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
