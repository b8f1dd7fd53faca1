import {
  areaSchema,
  DAY_MS,
  isEmptyResult,
  organisationSchema,
  type PreferencesBody,
  siteSchema,
  userSchema,
} from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import { z } from 'zod';
import type { DocumentFiles, KeyValueStore } from '../platform/storage';
import { createDraftRepository } from './draftRepository';
import { type FormDraft, getFormDraftId, isSavedByWrite } from './formDraft';
import { migrateStore, WORK_MIGRATIONS } from './migrations';
import { createPhotoRepository } from './photoRepository';
import { createPhotoRetention } from './photoRetention';
import { createRecordStore } from './recordStore';
import { createSyncQueue } from './syncQueue';

const SENT_ITEM_RETENTION_MS = 30 * DAY_MS;

const accountSchema = z.object({ user: userSchema, organisation: organisationSchema });
export type Account = z.infer<typeof accountSchema>;

const locationsSchema = z.object({ sites: z.array(siteSchema), areas: z.array(areaSchema) });
const NO_LOCATIONS: z.infer<typeof locationsSchema> = { sites: [], areas: [] };

/** The last comparison of the device's clock with the server's. */
interface ClockCheck {
  /** The server's time minus the device's. */
  offsetMs: number;
  /** The server's time at the check. */
  timeMs: number;
}

/** The inspection item or the form that a photo is taken for. */
export type CaptureTarget = { draftId: string; itemId: string } | { formDraftId: string };

/** Stored while the camera is open. `hasPhoto` is set once a recovery has attached the photo. */
type PendingCapture = CaptureTarget & { hasPhoto?: boolean };

/** One pass through the due areas of a schedule at a site. */
export interface RoundRecord {
  scheduleId: string;
  siteId: string;
  templateId: string;
  /** The area that is open, or was last. */
  areaId: string;
  /** Each is added before its draft is submitted, so only those in the queue count. */
  inspectionIds: string[];
  skippedAreaIds: string[];
  updatedAt: string;
}

export type WorkDatabase = ReturnType<typeof openWorkDatabase>;

/** Opens the user's own work. Throws, and changes no record, when any of it is unreadable. */
export function openWorkDatabase(store: KeyValueStore, files: DocumentFiles, directory: string) {
  migrateStore(store, WORK_MIGRATIONS);
  const records = createRecordStore(store, (error) => {
    throw error;
  });
  const drafts = createDraftRepository(records);
  const formDrafts = records.openTable<FormDraft>('formDraft');
  const queue = createSyncQueue(records);
  const photos = createPhotoRepository(records, files, directory);
  const account = records.openValue<Account | null>('account', null, accountSchema);
  const locations = records.openValue('locations', NO_LOCATIONS, locationsSchema);
  const epoch = records.openValue<string | null>('epoch', null);
  const clockCheck = records.openValue<ClockCheck | null>('clockCheck', null);
  const pendingCapture = records.openValue<PendingCapture | null>('pendingCapture', null);
  const pendingPreferences = records.openValue<PreferencesBody | null>('pendingPreferences', null);
  const pendingSeenTimes = records.openValue<Record<string, string>>('pendingSeenTimes', {});
  const round = records.openValue<RoundRecord | null>('round', null);

  const photoRetention = createPhotoRetention(photos, queue, () => [
    ...drafts.getDrafts().flatMap((draft) => draft.results),
    ...formDrafts.getRecords().map((draft) => draft.values),
  ]);

  function isFormDraftSaved(draft: FormDraft): boolean {
    const items = queue.getAllItems().filter((item) => item.entityId === draft.workOrderId);
    return items.some(({ id }) => {
      const payload = attempt(() => queue.getPayload(id));
      return (
        !(payload instanceof Error) &&
        payload.entity === 'workOrder' &&
        isSavedByWrite(draft, payload.body)
      );
    });
  }

  /** Completes what a crash interrupted, and deletes expired sent items. For start-up only. */
  function deleteObsoleteRecords(nowMs: number, expiryTimeMs: number): void {
    const capture = pendingCapture.getValue();
    const captureDraftId = capture && 'draftId' in capture ? capture.draftId : null;
    for (const { id, results } of drafts.getDrafts()) {
      const isAbandoned = results.every(isEmptyResult) && id !== captureDraftId;
      if (isAbandoned || queue.getItem(id)) drafts.deleteDraft(id);
    }
    for (const draft of formDrafts.getRecords().filter(isFormDraftSaved)) {
      formDrafts.deleteRecord(getFormDraftId(draft));
    }
    for (const item of queue.getAllItems()) {
      const ageMs = item.sentAt === null ? 0 : expiryTimeMs - Date.parse(item.sentAt);
      if (ageMs > SENT_ITEM_RETENTION_MS) queue.deleteItem(item);
    }
    queue.deleteOrphanPayloads();
    photoRetention.expireOrphanPhotos(nowMs, expiryTimeMs);
  }

  // These reads throw for a damaged record, so it is reported before any screen relies on it.
  for (const photoId of photoRetention.getReferencedIds()) photos.getPhoto(photoId);
  for (const value of [
    account,
    locations,
    epoch,
    clockCheck,
    pendingCapture,
    pendingPreferences,
    pendingSeenTimes,
    round,
  ]) {
    value.getValue();
  }

  return {
    drafts,
    formDrafts,
    queue,
    photos,
    account,
    /** The names of the sites and areas of unsent work, as of the last `saveWorkLocations`. */
    locations,
    epoch,
    clockCheck,
    pendingCapture,
    pendingPreferences,
    /** When the user first opened each of their orders, until the server has been told. */
    pendingSeenTimes,
    round,
    releasePhotos: photoRetention.releasePhotos,
    evictSentPhotos: photoRetention.evictSentPhotos,
    deleteObsoleteRecords,
    closeStore: records.closeStore,
  };
}
