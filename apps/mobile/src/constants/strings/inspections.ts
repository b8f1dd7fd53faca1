import { COMMON_STRINGS } from './common';

export const INSPECTION_STRINGS = {
  unknownSite: 'Unknown site',
  unknownArea: 'Unknown area',
  synced: 'Synced',
  noSites: 'No sites yet. Ask your admin, then sync.',
  noRecipients: 'No recipients are set for this site',
  createWorkOrder: 'Create work order',
  formatCreateWorkOrderLabel: (itemLabel: string) => `Create work order for ${itemLabel}`,
  formatWorkOrderStatus: (statusLabel: string) => `Work order ${statusLabel.toLowerCase()}`,
  formatPassMark: (passThreshold: number) => `Pass mark ${passThreshold}`,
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
