import {
  coverageMetricsSchema,
  excusalBodySchema,
  idParamsSchema,
  idSchema,
  scheduleProgressReplySchema,
  scheduleSchema,
  scheduleWriteSchema,
} from '@tallywalk/core';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { loadReportScope } from '../inspections/inspectionFilters';
import { addPrecondition } from '../setup/preconditions';
import { addExcusal, removeExcusal } from './excusalWrites';
import { loadScheduleProgress } from './scheduleQueries';
import { deleteSchedule, previewSchedule, saveSchedule } from './scheduleWrites';

const tags = ['Schedules'];

export function registerScheduleRoutes(app: App, context: AppContext): void {
  const { db } = context;

  app.put(
    '/schedules/:id',
    {
      config: { access: 'manageSchedules' },
      schema: {
        tags,
        summary: 'Create or edit a schedule',
        params: idParamsSchema,
        body: addPrecondition(scheduleWriteSchema, scheduleSchema),
        response: { 200: scheduleSchema },
      },
    },
    ({ user, params, body }) => saveSchedule(context, user, { ...body, ...params }),
  );

  app.post(
    '/schedules/preview',
    {
      config: { access: 'manageSchedules', isReport: true },
      schema: {
        tags,
        summary: 'Count what a new schedule would already have missed',
        body: scheduleWriteSchema,
        response: { 200: coverageMetricsSchema },
      },
    },
    async ({ user, body }) => previewSchedule(context, await loadReportScope(db, user), body),
  );

  app.delete(
    '/schedules/:id',
    {
      config: { access: 'manageSetup' },
      schema: {
        tags,
        summary: 'Delete a schedule, and remove its periods from every report',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ user, params }, reply) => {
      await deleteSchedule(db, user, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/schedules/:id/excusals',
    {
      config: { access: 'manageSetup' },
      schema: {
        tags,
        summary: 'Excuse what was missed in the periods that ended in a date range',
        params: idParamsSchema,
        body: excusalBodySchema,
        response: { 200: scheduleSchema },
      },
    },
    ({ user, params, body }) => addExcusal(context, user, params.id, body),
  );

  app.delete(
    '/schedules/:id/excusals/:excusalId',
    {
      config: { access: 'manageSetup' },
      schema: {
        tags,
        summary: 'Withdraw an excusal',
        params: idParamsSchema.extend({ excusalId: idSchema }),
        response: { 200: scheduleSchema },
      },
    },
    ({ user, params }) => removeExcusal(context, user, params.id, params.excusalId),
  );

  app.get(
    '/schedules/:id/progress',
    {
      config: { access: 'usePhone' },
      schema: {
        tags,
        summary: "Get each area's newest inspections, from which a phone calculates what is due",
        params: idParamsSchema,
        response: { 200: scheduleProgressReplySchema },
      },
    },
    async ({ user, params }) =>
      loadScheduleProgress(context, await loadReportScope(db, user), params.id),
  );
}
