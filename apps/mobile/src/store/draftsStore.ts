import {
  type Answer,
  getAreaLabel,
  hasPermission,
  type ItemResult,
  NOT_APPLICABLE,
  parseDecimal,
  UNANSWERED,
} from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import orderBy from 'lodash/orderBy.js';
import xor from 'lodash/xor.js';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DraftRecord } from '../database/draftRepository';
import { createId } from '../services/identifiers';
import { getTimestamp } from '../services/timestamps';
import { applyBulkAction, undoBulkAction } from './draftBulkActions';
import { type AddPhotoToOrder, createDraftPhotoActions } from './draftPhotos';
import { selectSections } from './draftProgress';
import {
  buildSubmission,
  changeAnswer,
  changeResult,
  createOpenDraft,
  findSubmitProblem,
  isStaleDraft,
} from './draftRules';
import type { Draft, DraftsState, InspectionTarget, StartDraftResult } from './draftsState';
import { memoiseByDependencies, runWrite, type StoreContext, tryWrite } from './storeContext';

/** Unlike the other stores this one owns its data, so that a failed write loses nothing entered. */
export function createDraftsStore(context: StoreContext, addPhotoToOrder: AddPhotoToOrder) {
  const { adapters, work, cache, engine, getAccount } = context;
  const drafts = new Map<string, Draft>();
  for (const record of work.drafts.getDrafts()) {
    if (!work.queue.getItem(record.id)) drafts.set(record.id, createOpenDraft(record));
  }

  function publishDrafts(): void {
    const resumableDrafts = [...drafts.values()].filter((draft) => draft.progress.hasEntries);
    const draftIds = orderBy(resumableDrafts, 'updatedAt', 'desc').map((draft) => draft.id);
    store.setState(({ resumableDraftIds }) => ({
      draftById: new Map(drafts),
      resumableDraftIds: shallow(resumableDraftIds, draftIds) ? resumableDraftIds : draftIds,
    }));
  }

  function updateDraft(draftId: string, applyChange: (draft: Draft) => DraftRecord) {
    const draft = drafts.get(draftId);
    if (!draft) return null;
    const record = applyChange(draft);
    if (record === draft && !draft.saveErrorCode) return null;
    const changed = { ...createOpenDraft(record), updatedAt: getTimestamp(adapters.clock) };
    const saveErrorCode = tryWrite(context, () => work.drafts.saveResults(changed));
    drafts.set(draftId, { ...changed, saveErrorCode });
    publishDrafts();
    return saveErrorCode;
  }

  const getResult = (draftId: string, itemId: string) =>
    drafts.get(draftId)?.results.find((result) => result.itemId === itemId);
  const updateResult = (draftId: string, itemId: string, changes: Partial<ItemResult>) =>
    updateDraft(draftId, (draft) => changeResult(draft, itemId, changes));
  const setAnswer = (draftId: string, itemId: string, answer: Answer, readingText?: string) =>
    void updateDraft(draftId, (draft) => changeAnswer(draft, itemId, answer, readingText));

  function createBulkAction(changeItems: typeof applyBulkAction): DraftsState['applyBulkAction'] {
    return (draftId, action, sectionIndex) =>
      void updateDraft(draftId, (draft) => {
        const sections = selectSections(draft.progress, sectionIndex);
        const itemIndexes = sections.flatMap((section) => section.itemIndexes);
        return changeItems(draft, action, itemIndexes);
      });
  }

  function removeDraft(draftId: string): void {
    const photoIds = drafts.get(draftId)?.results.flatMap((result) => result.photoIds) ?? [];
    work.drafts.deleteDraft(draftId);
    drafts.delete(draftId);
    publishDrafts();
    attempt(work.releasePhotos, photoIds);
  }

  function createDraft({ siteId, areaId, templateId }: InspectionTarget): StartDraftResult {
    const { user } = getAccount();
    if (!user.active || !hasPermission(user.role, 'runInspections')) {
      return { ok: false, errorCode: 'not_allowed' };
    }
    const template = cache.templates.getRecord(templateId);
    const area = cache.areas.getRecord(areaId);
    const isArchived = [template, area, cache.sites.getRecord(siteId)].some(
      (record) => record?.archived,
    );
    if (!template || area?.siteId !== siteId || isArchived) {
      return { ok: false, errorCode: 'unavailable' };
    }
    const id = createId(adapters);
    const startedAt = getTimestamp(adapters.clock);
    const record = work.drafts.createDraft({ id, siteId, areaId, template, startedAt });
    drafts.set(id, createOpenDraft(record));
    publishDrafts();
    return { ok: true, draftId: id, isStale: false };
  }

  function startDraft(target: InspectionTarget): StartDraftResult {
    const existing = [...drafts.values()].find(
      ({ areaId, template }) => areaId === target.areaId && template.id === target.templateId,
    );
    if (!existing) return runWrite(context, () => createDraft(target));
    const isStale = isStaleDraft(existing, adapters.clock.getTimeMs());
    return { ok: true, draftId: existing.id, isStale };
  }

  /** Removes the draft only once its replacement exists. */
  function replaceDraft(draftId: string, startReplacement: (draft: Draft) => StartDraftResult) {
    return runWrite<StartDraftResult>(context, () => {
      const draft = drafts.get(draftId);
      if (!draft) return { ok: false, errorCode: 'unavailable' };
      const result = startReplacement(draft);
      if (result.ok && result.draftId !== draftId) removeDraft(draftId);
      return result;
    });
  }

  function submitDraft(draftId: string): ReturnType<DraftsState['submitDraft']> {
    if (work.queue.getItem(draftId)) return { ok: true };
    const draft = drafts.get(draftId);
    if (!draft) return { ok: false, errorCode: 'unavailable' };
    const { score } = draft.progress;
    const problem = findSubmitProblem(draft);
    if (problem || !score) return { ok: false, errorCode: problem?.errorCode ?? 'no_rated_items' };

    const createdAt = getTimestamp(adapters.clock);
    const { header, payload } = buildSubmission(draft, {
      score,
      inspectorId: getAccount().user.id,
      site: cache.sites.getRecord(draft.siteId),
      submittedAt: createdAt,
    });
    const area = cache.areas.getRecord(draft.areaId);
    const name = area ? getAreaLabel(area) : draft.template.name;
    const item = { id: draftId, entityId: draftId, name, createdAt, inspection: header };
    work.queue.enqueueItem(item, payload);
    // The inspection is now saved. If this deletion fails, start-up repeats it.
    attempt(work.drafts.deleteDraft, draftId);
    drafts.delete(draftId);
    publishDrafts();
    void engine.requestRun();
    return { ok: true };
  }

  const deleteDraft = (draftId: string) =>
    runWrite(context, () => {
      removeDraft(draftId);
      return { ok: true };
    });

  const photoActions = createDraftPhotoActions(
    context,
    { getResult, updateResult },
    addPhotoToOrder,
  );

  const store = createStore<DraftsState>(() => ({
    draftById: new Map(),
    resumableDraftIds: [],
    ...photoActions,
    startDraft,
    deleteDraft,
    findSubmitProblem: (draftId) => {
      const draft = drafts.get(draftId);
      return draft ? findSubmitProblem(draft) : null;
    },
    submitDraft: (draftId) => runWrite(context, () => submitDraft(draftId)),
    restartDraft: (draftId) =>
      replaceDraft(draftId, (draft) => createDraft({ ...draft, templateId: draft.template.id })),
    changeTemplate: (draftId, templateId) =>
      replaceDraft(draftId, (draft) =>
        draft.progress.hasEntries
          ? { ok: false, errorCode: 'not_allowed' }
          : startDraft({ ...draft, templateId }),
      ),
    setAnswer,
    setRating: (draftId, itemId, rating) =>
      setAnswer(draftId, itemId, rating === null ? NOT_APPLICABLE : { type: 'rating', rating }),
    setReading: (draftId, itemId, text) => {
      const value = parseDecimal(text);
      const answer: Answer = Number.isNaN(value) ? UNANSWERED : { type: 'number', value };
      setAnswer(draftId, itemId, answer, text.trim());
    },
    clearAnswer: (draftId, itemId) => setAnswer(draftId, itemId, UNANSWERED),
    setNote: (draftId, itemId, note) => void updateResult(draftId, itemId, { note }),
    setStaffNote: (draftId, itemId, staffNote) => void updateResult(draftId, itemId, { staffNote }),
    toggleReason: (draftId, itemId, reason) => {
      const reasons = xor(getResult(draftId, itemId)?.reasons, [reason]);
      updateResult(draftId, itemId, { reasons });
    },
    applyBulkAction: createBulkAction(applyBulkAction),
    undoBulkAction: createBulkAction(undoBulkAction),
    retrySave: (draftId) => void updateDraft(draftId, (draft) => draft),
    discardDraftIfEmpty: (draftId) => {
      if (drafts.get(draftId)?.progress.hasEntries === false) deleteDraft(draftId);
    },
  }));

  // A change of the clock's offset corrects the stored drafts' times.
  context.onRefresh(
    memoiseByDependencies(
      () => [context.serverClock.getOffsetMs()],
      () => {
        for (const { id, startedAt, updatedAt } of work.drafts.getDrafts()) {
          const draft = drafts.get(id);
          if (draft) drafts.set(id, { ...draft, startedAt, updatedAt });
        }
        publishDrafts();
      },
    ),
  );

  publishDrafts();
  return store;
}
