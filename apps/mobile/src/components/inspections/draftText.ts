import { formatProgress, type Translate } from '@tallywalk/core';
import type { DraftProgress } from '../../store/draftProgress';
import { joinDetails } from '../common/joinDetails';

export function formatDraftProgress(t: Translate<'phone'>, progress: DraftProgress): string {
  const { answeredCount, notApplicableCount, itemCount } = progress;
  return answeredCount > 0 && notApplicableCount === answeredCount
    ? t('phone.inspections.notApplicableCount', { count: notApplicableCount, itemCount })
    : formatProgress({ t }, answeredCount, itemCount);
}

/** Lists all that a draft holds: `0 of 5 answered · 2 notes · 1 photo`. */
export function formatDraftContents(t: Translate<'phone'>, progress: DraftProgress): string {
  const { noteCount, photoCount } = progress;
  return joinDetails(
    formatDraftProgress(t, progress),
    noteCount > 0 && t('phone.inspections.noteCount', { count: noteCount }),
    photoCount > 0 && t('phone.photos.photoCount', { count: photoCount }),
  );
}
