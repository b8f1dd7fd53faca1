import { createHash } from 'node:crypto';
import { readPdf } from './reportFixtures';
import { readSheet } from './spreadsheets';

/** Returns the values of an OpenAPI schema's `enum`, at any depth. */
function findEnumValues(schema) {
  return schema.enum ?? schema.anyOf?.flatMap(findEnumValues) ?? [];
}

/**
 * Returns every GET route of the OpenAPI document, with the `paths` that try each value of each of
 * its parameters. `getValues(name)` gives the values of a parameter that is not an enumeration.
 */
export async function generateReads(server, getValues) {
  const { paths: operationsByPath } = (await server.request('GET', '/openapi.json')).body;
  return Object.entries(operationsByPath).flatMap(([route, { get: operation }]) => {
    if (!operation) return [];
    const parameters = (operation.parameters ?? []).map((parameter) => {
      const enumValues = findEnumValues(parameter.schema);
      return {
        ...parameter,
        values: enumValues.length > 0 ? enumValues : getValues(parameter.name),
      };
    });
    const defaults = Object.fromEntries(
      parameters.filter(({ required }) => required).map(({ name, values }) => [name, values[0]]),
    );
    const variants = parameters.flatMap(({ name, values }) =>
      values.map((value) => ({ ...defaults, [name]: value })),
    );
    const paths = [defaults, ...variants].map((values) => {
      const query = Object.entries(values).filter(([name]) => !route.includes(`{${name}}`));
      return `${route.replace(/{(\w+)}/g, (_, name) => values[name])}?${new URLSearchParams(query)}`;
    });
    return { route, isPublic: operation.security?.length === 0, paths: [...new Set(paths)] };
  });
}

/** Returns a reply's content in a form that can be searched and compared. */
export async function decodeReply({ headers, body, bytes }) {
  const contentType = headers.get('content-type');
  if (body !== undefined) return body;
  if (contentType.startsWith('text/')) return bytes.toString();
  if (contentType === 'application/pdf') return readPdf(bytes);
  if (contentType.includes('spreadsheetml')) return readSheet(bytes).xml;
  if (contentType.startsWith('image/')) return createHash('sha256').update(bytes).digest('hex');
  throw new Error(`decodeReply has no decoder for the content type ${contentType}`);
}
