import { applyItemDefaults, applyResultDefaults, templateSchema } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import type { KeyValueStore } from '../platform/storage';
import type { SyncPayload } from './syncItem';

function convertDraftHeader(text: string): object {
  const header = JSON.parse(text) as { template: unknown };
  return { ...header, template: templateSchema.parse(header.template) };
}

function convertPayload(text: string): SyncPayload {
  const payload = JSON.parse(text) as SyncPayload;
  if (payload.entity !== 'inspection') return payload;
  const body = { ...payload.body, results: payload.body.results.map(applyResultDefaults) };
  return { ...payload, body, items: payload.items.map(applyItemDefaults) };
}

/** Gives the items and results that version 1.0.0 stored the default of each later field. */
export function migrateItemTypes(store: KeyValueStore): void {
  const converterByPrefix = { 'draft/': convertDraftHeader, 'payload/': convertPayload };
  for (const [prefix, convertRecord] of Object.entries(converterByPrefix)) {
    for (const key of store.listKeys().filter((key) => key.startsWith(prefix))) {
      const record = attempt(convertRecord, store.getString(key));
      if (!(record instanceof Error)) store.setString(key, JSON.stringify(record));
    }
  }
}
