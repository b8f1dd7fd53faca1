import {
  applyItemDefaults,
  applyResultDefaults,
  omitResultDefaults,
  type ItemResult,
  type StoredItemResult,
  type TemplateItem,
  type TemplateItemInput,
} from '@tallywalk/core';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written in the API's form: ISO 8601 in UTC. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A `jsonb` list of items. A field that is newer than the row reads as its default. */
export const templateItems = customType<{ data: TemplateItem[]; driverData: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (items) => JSON.stringify(items),
  fromDriver: (items) => (items as TemplateItemInput[]).map(applyItemDefaults),
});

/** A `jsonb` list of results, which leaves out the optional fields at their defaults. */
export const itemResults = customType<{ data: ItemResult[]; driverData: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (results) => JSON.stringify(results.map(omitResultDefaults)),
  fromDriver: (results) => (results as StoredItemResult[]).map(applyResultDefaults),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
