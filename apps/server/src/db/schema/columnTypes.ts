import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written in the API's form: ISO 8601 in UTC. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
