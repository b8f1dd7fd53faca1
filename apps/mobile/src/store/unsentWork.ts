import { getAreaLabel } from '@tallywalk/core';
import { getFormDraftTitle } from './formDraftsStore';
import type { UserStores } from './sessionState';
import type { UnsentWork } from './syncState';

/** Lists what the end of the session would leave on the phone: pending records, then drafts. */
export function getUnsentWork(stores: UserStores): UnsentWork {
  const { sync, drafts, formDrafts, setup, workOrders } = stores;
  const { draftById, resumableDraftIds } = drafts.getState();
  const { areaById } = setup.getState();
  const pendingEntries = sync
    .getState()
    .getPendingRecords()
    .map(({ id, entity, name }) => ({ id, type: entity, name }));
  const draftEntries = resumableDraftIds
    .flatMap((draftId) => draftById.get(draftId) ?? [])
    .map(({ id, areaId, template, saveErrorCode }) => {
      const area = areaById.get(areaId);
      const name = area ? getAreaLabel(area) : template.name;
      return { id, name, type: saveErrorCode ? 'unsavedDraft' : 'draft' } as const;
    });
  const formEntries = [...formDrafts.getState().formDraftById].map(([id, draft]) => ({
    id,
    type: 'formDraft' as const,
    name: getFormDraftTitle(draft, workOrders.getState()),
  }));
  return {
    entries: [...pendingEntries, ...draftEntries, ...formEntries],
    pendingCount: pendingEntries.length,
    draftCount: draftEntries.length + formEntries.length,
  };
}
