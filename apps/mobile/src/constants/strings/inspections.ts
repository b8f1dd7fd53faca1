import { formatCount, formatProgress } from '@tallywalk/core';
import type { DraftProgress } from '../../store/draftsState';
import { SAVE_ERROR_STRINGS, joinDetails } from './common';

export const INSPECTION_STRINGS = {
  unknownSite: 'Unknown site',
  unknownArea: 'Unknown area',
  noSites: 'No sites yet. Ask your admin, then sync.',
  noRecipients: 'No recipients are set for this site',
  createWorkOrder: 'Create work order',
  formatCreateWorkOrderLabel: (itemLabel: string) => `Create work order for ${itemLabel}`,
  formatWorkOrderStatus: (statusLabel: string) => `Work order ${statusLabel.toLowerCase()}`,
  formatPassMark: (passThreshold: number) => `Pass mark ${passThreshold}`,
  staleDraftTitle: 'Continue your earlier draft?',
  formatStaleDraft: (updatedAt: string) => `You last changed it ${updatedAt}.`,
  continueDraft: 'Continue',
  startAgain: 'Start again',
  restartTitle: 'Delete this draft and start again?',
  restartMessage:
    "What you entered in it can't be brought back. Work orders made from it are kept.",
  confirmRestart: 'Delete draft',
  startErrors: {
    not_allowed: "Your account can't start inspections. Ask your admin.",
    unavailable: 'That site, area or template is no longer in use. Choose another.',
    ...SAVE_ERROR_STRINGS,
  },
};

export function formatDraftProgress(progress: DraftProgress): string {
  const { answeredCount, notApplicableCount, itemCount } = progress;
  return answeredCount > 0 && notApplicableCount === answeredCount
    ? `${notApplicableCount} of ${itemCount} marked N/A`
    : formatProgress(answeredCount, itemCount);
}

/** Lists all that a draft holds: `0 of 5 answered · 2 notes · 1 photo`. */
export function formatDraftContents(progress: DraftProgress): string {
  const { noteCount, photoCount } = progress;
  return joinDetails(
    formatDraftProgress(progress),
    noteCount > 0 && formatCount(noteCount, 'note'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  );
}
