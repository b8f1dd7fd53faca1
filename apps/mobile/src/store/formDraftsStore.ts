import isEqual from 'lodash/isEqual.js';
import { getFormDraftId } from '../database/formDraft';
import type { FormDraft, FormDraftsState } from './formDraftsState';
import {
  createDerivedStore,
  memoiseByDependencies,
  runWrite,
  type StoreContext,
} from './storeContext';
import type { WorkOrdersState } from './workOrdersState';

/** Returns an empty string for a new order that has no title yet. */
export function getFormDraftTitle(draft: FormDraft, { workOrderById }: WorkOrdersState): string {
  const fallback = draft.kind === 'action' ? draft.workOrder : draft.values;
  return (workOrderById.get(draft.workOrderId) ?? fallback).title?.trim() ?? '';
}

export function createFormDraftsStore(context: StoreContext) {
  const { formDrafts, releasePhotos } = context.work;
  const getFormDraftById = memoiseByDependencies(
    () => [formDrafts.getRevision()],
    () => new Map(formDrafts.getRecords().map((draft) => [getFormDraftId(draft), draft])),
  );

  // The id includes the kind, so the record has the type of `draft`.
  const findFormDraft = <Draft extends FormDraft>(draft: Draft) =>
    formDrafts.getRecord(getFormDraftId(draft)) as Draft | undefined;

  const actions: Omit<FormDraftsState, 'formDraftById'> = {
    findFormDraft,
    saveFormDraft: (draft) => {
      if (isEqual(draft, findFormDraft(draft))) return { ok: true };
      return runWrite(context, () => {
        formDrafts.putRecord(getFormDraftId(draft), draft);
        return { ok: true };
      });
    },
    deleteFormDraft: (draft) => {
      const storedDraft = findFormDraft(draft);
      if (!storedDraft) return;
      runWrite(context, () => {
        formDrafts.deleteRecord(getFormDraftId(draft));
        releasePhotos(storedDraft.values.photoIds ?? []);
        return { ok: true };
      });
    },
  };

  return createDerivedStore<FormDraftsState>(context, () => ({
    ...actions,
    formDraftById: getFormDraftById(),
  }));
}
