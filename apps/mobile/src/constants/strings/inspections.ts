import { COMMON_STRINGS } from './common';

export const INSPECTION_STRINGS = {
  unknownSite: 'Unknown site',
  unknownArea: 'Unknown area',
  synced: 'Synced',
  unsent: 'Waiting to sync',
  staleDraftTitle: 'Continue your earlier draft?',
  formatStaleDraft: (startedAt: string, progress: string) =>
    `Started ${startedAt}, with ${progress}. Starting again deletes it.`,
  continueDraft: 'Continue',
  startAgain: 'Start again',
  startErrors: {
    not_allowed: "Your account can't start inspections. Ask your admin.",
    unavailable: 'That site, area or template is no longer in use. Choose another.',
    storage_failed: COMMON_STRINGS.saveFailed,
  },
};
