import type { Inspection, InspectionBody, WorkOrderBody } from '@tallywalk/core';

export interface SyncFailure {
  kind:
    | 'network'
    | 'timeout'
    /** Not the API's JSON: a captive portal, a proxy's page or half a body. */
    | 'invalid_reply'
    /** 5xx, 408 or 429. */
    | 'server_error'
    /** Any other 4xx; `code` has the API's error code. */
    | 'refused'
    | 'unauthenticated'
    | 'photo_file_missing'
    /** The phone's disk is full. */
    | 'storage'
    | 'unexpected';
  code: string | null;
  /** Technical text, for "Details" only. */
  detail: string;
  /** The photos that the failure is about. */
  photoIds?: string[];
  /** The API's `details.reason`. */
  reason?: string;
}

/** The part of an inspection that changes after it is submitted. */
export type InspectionHeader = Omit<Inspection, 'results' | 'items' | 'passThreshold'>;

export interface InspectionPayload extends Pick<Inspection, 'items' | 'passThreshold'> {
  entity: 'inspection';
  body: InspectionBody;
}

interface WorkOrderPayload {
  entity: 'workOrder';
  body: WorkOrderBody;
}

export type SyncPayload = InspectionPayload | WorkOrderPayload;

/** The small, changing state of one upsert. Its payload is stored apart. */
export interface SyncItem {
  /** An inspection's item has the inspection's id. */
  id: string;
  /** The queue's order, which no clock affects. */
  sequence: number;
  entity: SyncPayload['entity'];
  entityId: string;
  /** The area's name or the order's title. */
  name: string;
  photoIds: string[];
  createdAt: string;
  /** Set until a clock check has confirmed or corrected the item's times, or the item is sent. */
  isTimeUnchecked?: true;
  attempts: number;
  lastError: SyncFailure | null;
  /** `null` until the server has acknowledged the item. */
  sentAt: string | null;
  /**
   * Set on a status change that the server ignored, until the user has seen that. It is `unreadable`
   * if the user may no longer read the order. `unlinked` is set on a finding whose order had ended.
   */
  conflict?: 'ignored' | 'unreadable' | 'unlinked';
  /** For an inspection: the phone's own score and status, then the server's latest. */
  inspection: InspectionHeader | null;
}

export function getPayloadPhotoIds(payload: SyncPayload): string[] {
  return payload.entity === 'inspection'
    ? payload.body.results.flatMap((result) => result.photoIds)
    : payload.body.photoIds;
}

export function omitPayloadPhotos(payload: SyncPayload, photoIds: readonly string[]): SyncPayload {
  const omitPhotos = <Owner extends { photoIds: string[] }>(owner: Owner): Owner => ({
    ...owner,
    photoIds: owner.photoIds.filter((photoId) => !photoIds.includes(photoId)),
  });
  return payload.entity === 'inspection'
    ? { ...payload, body: { ...payload.body, results: payload.body.results.map(omitPhotos) } }
    : { ...payload, body: omitPhotos(payload.body) };
}

export function toInspectionHeader(inspection: Inspection): InspectionHeader {
  const { results, items, passThreshold, ...header } = inspection;
  return header;
}
