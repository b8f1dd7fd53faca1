import type { Inspection } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import type { InspectionHeader } from '../database/syncItem';
import type { SyncQueue } from '../database/syncQueue';

/** Returns the inspections submitted on this phone, the last one first. */
export function getOwnInspections(queue: SyncQueue): InspectionHeader[] {
  return queue
    .getAllItems()
    .sort((left, right) => right.sequence - left.sequence)
    .flatMap((item) => item.inspection ?? []);
}

/** The reader returns the same object until the inspection changes, so selectors can call it. */
export function createOwnInspectionReader(queue: SyncQueue) {
  const inspectionByHeader = new WeakMap<InspectionHeader, Inspection>();

  return (inspectionId: string): Inspection | undefined => {
    const header = queue.getItem(inspectionId)?.inspection;
    if (!header) return undefined;
    if (!inspectionByHeader.has(header)) {
      // Start-up checks unsent payloads only. For a damaged sent one, the server's copy is shown.
      const payload = attempt(() => queue.getPayload(inspectionId));
      if (payload instanceof Error || payload.entity !== 'inspection') return undefined;
      const { body, items, passThreshold } = payload;
      inspectionByHeader.set(header, { ...header, results: body.results, items, passThreshold });
    }
    return inspectionByHeader.get(header);
  };
}
