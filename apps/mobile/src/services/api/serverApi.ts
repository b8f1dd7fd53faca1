import {
  acknowledgementSchema,
  type InspectionPutBody,
  inspectionSchema,
  photoUploadReplySchema,
  type PasswordChangeBody,
  type PreferencesBody,
  scheduleProgressReplySchema,
  timeReplySchema,
  userSchema,
  workOrderAcknowledgementSchema,
  type WorkOrderBody,
  workOrderSchema,
} from '@tallywalk/core';
import { z } from 'zod';
import { partialBootstrapSchema, partialChangesSchema } from './feedSchemas';
import type { HttpClient } from './httpClient';
import { getFailure, SyncError } from './syncError';

const healthReplySchema = z.object({ status: z.literal('ok') });
/** The phone has the rest already, and it is most of the reply. */
const inspectionHeaderSchema = inspectionSchema.omit({
  results: true,
  items: true,
  passThreshold: true,
});
const inspectionReplySchema = z.union([inspectionHeaderSchema, acknowledgementSchema]);
const workOrderReplySchema = z.union([workOrderSchema, workOrderAcknowledgementSchema]);

export type PhotoSize = 'thumbnail' | 'full';

/** Runs `sendCall` with a valid access token. */
export type Authoriser = <Reply>(
  sendCall: (accessToken: string) => Promise<Reply>,
) => Promise<Reply>;

interface PhotoUpload {
  id: string;
  fileUri: string;
  takenAt: string;
  sha256: string;
}

export type ServerApi = ReturnType<typeof createServerApi>;

function assertAcknowledged(field: string, actual: string, expected: string): void {
  if (actual === expected) return;
  throw new SyncError('invalid_reply', `the reply's ${field} must be ${expected}, got ${actual}`);
}

/** An upload resolves only when the server has acknowledged that very record. */
export function createServerApi(client: HttpClient, authoriseCall: Authoriser) {
  const getJson = <Reply>(path: string, schema: z.ZodType<Reply>) =>
    authoriseCall((accessToken) => client.sendJson({ method: 'GET', path, accessToken }, schema));

  async function putRecord<Reply extends { id: string }>(
    collectionPath: string,
    id: string,
    body: object,
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const path = `${collectionPath}/${id}`;
    const reply = await authoriseCall((accessToken) =>
      client.sendJson({ method: 'PUT', path, accessToken, body }, schema),
    );
    assertAcknowledged('id', reply.id, id);
    return reply;
  }

  /** After a change of role the server refuses a repeat too, so its stored copy acknowledges that. */
  async function putInspection(
    id: string,
    body: InspectionPutBody,
  ): Promise<z.infer<typeof inspectionReplySchema>> {
    try {
      return await putRecord('/inspections', id, body, inspectionReplySchema);
    } catch (error) {
      if (getFailure(error).code !== 'forbidden') throw error;
      return getJson(`/inspections/${id}`, inspectionHeaderSchema).catch((lookupError: unknown) => {
        throw getFailure(lookupError).kind === 'refused' ? error : lookupError;
      });
    }
  }

  return {
    getServerTime: () => client.sendJson({ method: 'GET', path: '/sync/time' }, timeReplySchema),
    getBootstrap: () => getJson('/sync/bootstrap', partialBootstrapSchema),
    getChanges: (cursor: string, pendingCount: number) =>
      getJson(
        `/sync/changes?since=${encodeURIComponent(cursor)}&pendingCount=${pendingCount}`,
        partialChangesSchema,
      ),
    getScheduleProgress: (id: string) =>
      getJson(`/schedules/${id}/progress`, scheduleProgressReplySchema),
    getInspection: (id: string) => getJson(`/inspections/${id}`, inspectionSchema),
    putInspection,
    putWorkOrder: (id: string, body: WorkOrderBody) =>
      putRecord('/workorders', id, { ...body, includesOutcome: true }, workOrderReplySchema),
    markWorkOrderSeen: (id: string, seenAt: string) =>
      authoriseCall((accessToken) =>
        client.sendJson(
          { method: 'POST', path: `/workorders/${id}/seen`, accessToken, body: { seenAt } },
          workOrderSchema,
        ),
      ),

    changePassword: (body: PasswordChangeBody) =>
      authoriseCall((accessToken) =>
        client.sendJson(
          { method: 'POST', path: '/account/password', accessToken, body },
          z.undefined(),
        ),
      ),
    putPreferences: (body: PreferencesBody) =>
      authoriseCall((accessToken) =>
        client.sendJson(
          { method: 'PUT', path: '/account/preferences', accessToken, body },
          userSchema,
        ),
      ),

    /** Resolves to whether the server and its database answer. */
    checkHealth: () =>
      client.sendJson({ method: 'GET', path: '/health' }, healthReplySchema).then(
        () => true,
        () => false,
      ),

    async uploadPhoto({ id, fileUri, takenAt, sha256 }: PhotoUpload): Promise<void> {
      const call = { path: `/photos/${id}`, fileUri, fields: { takenAt } };
      const reply = await authoriseCall((accessToken) =>
        client.uploadFile({ ...call, accessToken }, photoUploadReplySchema),
      );
      assertAcknowledged('id', reply.id, id);
      assertAcknowledged('sha256', reply.sha256, sha256);
    },

    downloadPhoto(id: string, size: PhotoSize): Promise<string> {
      const path = `/photos/${id}${size === 'thumbnail' ? '?size=thumbnail' : ''}`;
      return authoriseCall((accessToken) => client.downloadImage({ path, accessToken }));
    },
  };
}
