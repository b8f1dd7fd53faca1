import { useEffect, useRef } from 'react';
import { useSnackbar } from '../../components';
import { useI18n, useUserStores } from '../../hooks';
import type { FormDraft } from '../../store/formDraftsState';
import { describeSaveFailure } from '../../components/sync/saveErrorText';

/** Stores `draft` after every change while `hasInput`, so that it survives a kill of the app. */
export function useFormDraft(draft: FormDraft, hasInput: boolean) {
  const i18n = useI18n();
  const { t } = i18n;
  const { formDrafts, photos } = useUserStores();
  const { saveFormDraft, deleteFormDraft } = formDrafts.getState();
  const showSnackbar = useSnackbar();
  // The form can render again while it closes, which must not store a deleted draft again.
  const isDeletedRef = useRef(false);
  // While the camera is open the draft is the capture's target, also without any input.
  const isCapturingRef = useRef(false);

  function storeDraft() {
    if (isDeletedRef.current || isCapturingRef.current) return;
    if (hasInput) saveFormDraft(draft);
    else deleteFormDraft(draft);
  }
  useEffect(storeDraft);

  return {
    /** Returns whether the draft is stored, and tells the user either way. */
    keepDraft: () => {
      const result = saveFormDraft(draft);
      if (result.ok) showSnackbar({ message: t('phone.workOrderDrafts.kept') });
      else showSnackbar({ tone: 'error', message: describeSaveFailure(result, i18n) });
      return result.ok;
    },
    deleteDraft: () => {
      isDeletedRef.current = true;
      deleteFormDraft(draft);
    },
    capturePhoto: async (onCapture: (photoId: string) => void) => {
      isCapturingRef.current = true;
      const result = await photos.getState().capturePhoto(draft);
      isCapturingRef.current = false;
      if (result.ok) onCapture(result.photoId);
      else storeDraft();
      return result;
    },
  };
}
