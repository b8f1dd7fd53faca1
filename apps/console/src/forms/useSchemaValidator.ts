import { schemaResolver } from '@mantine/form';
import mapValues from 'lodash/mapValues.js';
import type { z } from 'zod';
import { useI18n } from '../hooks/useI18n';

/** Returns a form's `validate`, which words each issue of `schema` in the user's language. */
export function useSchemaValidator(schema: z.ZodType) {
  const { formatIssue } = useI18n();
  const findIssues = schemaResolver(schema, { sync: true });
  return (values: object) =>
    mapValues(findIssues({ ...values }) as Record<string, string>, formatIssue);
}
