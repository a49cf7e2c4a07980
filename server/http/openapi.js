import { readFile } from 'node:fs/promises';
import Fastify from 'fastify';
import * as z from 'zod';
import { errorShape } from './shapes.js';

const withFile = (form) => z.object({ ...form.shape, file: z.file() });

function describedSchema({ config, schema: { form: formFields, response, ...schema } }) {
  const form = formFields && withFile(formFields);
  return {
    ...schema,
    ...(form && {
      consumes: [...(schema.body ? ['application/json'] : []), 'multipart/form-data'],
      body: schema.body ? z.union([schema.body, form]) : form,
    }),
    ...(config?.public && { security: [] }),
    response: { 200: z.unknown(), ...response, default: errorShape },
  };
}

/** The routes are declared again on a server that never listens, so that these libraries load only when asked for. */
async function describe(routes) {
  const { default: swagger } = await import('@fastify/swagger');
  const { jsonSchemaTransform } = await import('fastify-type-provider-zod');
  const { version, description } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
  const model = Fastify()
    .setValidatorCompiler(() => () => true)
    .setSerializerCompiler(() => JSON.stringify);
  await model.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Jobsite', version, description },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });
  for (const route of routes.filter(({ method, schema }) => method !== 'HEAD' && schema?.summary)) {
    model.route({ method: route.method, url: route.url, schema: describedSchema(route), handler() {} });
  }
  await model.ready();
  return model.swagger();
}

export async function openApiRoutes(app) {
  let description;
  app.get('/openapi.json', { config: { public: true } }, () => (description ??= describe(app.routeList)));
}
