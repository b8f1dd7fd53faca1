import { pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './columnTypes';

/** The latest completed run of each scheduled job. */
export const jobRuns = pgTable('job_runs', {
  jobName: text().primaryKey(),
  scheduledAt: isoTimestamp().notNull(),
});
