import attempt from 'lodash/attempt.js';
import type { CaptureTarget } from '../database/workDatabase';
import type { FormDraft } from './formDraftsState';
import { importImage } from './photoCapture';
import type { RecoveredCapture } from './photosState';
import type { UserStores } from './sessionState';
import type { StoreContext } from './storeContext';

export type DraftStores = Pick<UserStores, 'drafts' | 'formDrafts'>;

interface PhotoOwner {
  location: RecoveredCapture['location'];
  attachPhoto: (photoId: string) => { ok: boolean };
}

function appendPhoto<Draft extends FormDraft>(draft: Draft, photoId: string): Draft {
  const photoIds = [...(draft.values.photoIds ?? []), photoId];
  return { ...draft, values: { ...draft.values, photoIds } };
}

function findPhotoOwner(stores: DraftStores, target: CaptureTarget): PhotoOwner | undefined {
  if ('formDraftId' in target) {
    const { formDraftById, saveFormDraft } = stores.formDrafts.getState();
    const formDraft = formDraftById.get(target.formDraftId);
    return (
      formDraft && {
        location: { formDraft },
        attachPhoto: (photoId) => saveFormDraft(appendPhoto(formDraft, photoId)),
      }
    );
  }
  const { draftId, itemId } = target;
  const { draftById, attachPhoto } = stores.drafts.getState();
  const results = draftById.get(draftId)?.results;
  return (
    results && {
      location: { draftId, itemIndex: results.findIndex((result) => result.itemId === itemId) },
      attachPhoto: (photoId) => attachPhoto(draftId, itemId, photoId),
    }
  );
}

export async function recoverCapture(
  context: StoreContext,
  stores: DraftStores,
): Promise<RecoveredCapture | null> {
  const { camera } = context.adapters;
  const { pendingCapture } = context.work;
  const target = pendingCapture.getValue();
  if (!target) return null;

  const capture = await importImage(context, () => camera.getPendingImage());
  const owner = findPhotoOwner(stores, target);
  const hasPhoto = !!target.hasPhoto || (capture.ok && !!owner?.attachPhoto(capture.photoId).ok);
  // `resetLauncher` can reload the app. The target stays stored, so the next call reopens its screen.
  attempt(pendingCapture.setValue, { ...target, hasPhoto });
  await camera.resetLauncher();
  attempt(pendingCapture.setValue, null);
  return owner ? { location: owner.location, hasPhoto } : null;
}
