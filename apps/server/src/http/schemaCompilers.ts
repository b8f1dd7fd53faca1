import type { FastifyServerOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import once from 'lodash/once.js';
import { z } from 'zod';
import type { App } from '../context';

function rejectJsonSchema(): never {
  throw new Error('setSchemaCompilers must be called before the first route is added');
}

/** Without factories of its own, Fastify loads Ajv and fast-json-stringify, which no route uses. */
export const SCHEMA_CONTROLLER: FastifyServerOptions['schemaController'] = {
  compilersFactory: { buildValidator: rejectJsonSchema, buildSerializer: rejectJsonSchema },
};

/** A zod schema is compiled at its first use. Compiling all of them would delay the start. */
export function setSchemaCompilers(app: App): void {
  app.setValidatorCompiler<z.ZodType>((route) => {
    const getValidator = once(() =>
      validatorCompiler({ ...route, schema: z.compile(route.schema) }),
    );
    return (input) => getValidator()(input);
  });
  // The type provider's serialiser encodes, and zod compiles only the parsing direction.
  app.setSerializerCompiler<z.ZodType>((route) => {
    const getSchema = once(() => z.compile(route.schema));
    return (payload) => JSON.stringify(getSchema().parse(payload));
  });
}
