import { saveErrors } from './saveErrors';

export const inspections = {
  unknownSite: 'Unknown site',
  unknownArea: 'Unknown area',
  noSites: 'No sites yet. Ask your admin, then sync.',
  noRecipients: 'No recipients are set for this site',
  createWorkOrder: 'Create work order',
  createWorkOrderLabel: 'Create work order for {{itemLabel}}',
  workOrderStatuses: {
    open: 'Work order open',
    in_progress: 'Work order in progress',
    completed: 'Work order completed',
    closed: 'Work order closed',
    cancelled: 'Work order cancelled',
  },
  resultFlags: { critical: 'Critical', partial: 'Partial' },
  passMark: 'Pass mark {{passThreshold}}',
  notApplicableCount_one: '{{count}} of {{itemCount}} marked N/A',
  notApplicableCount_other: '{{count}} of {{itemCount}} marked N/A',
  noteCount_one: '{{count}} note',
  noteCount_other: '{{count}} notes',
  staleDraftTitle: 'Continue your earlier draft?',
  staleDraftMessage: 'You last changed it {{time}}.',
  continueDraft: 'Continue',
  startAgain: 'Start again',
  restartTitle: 'Delete this draft and start again?',
  restartMessage:
    "What you entered in it can't be brought back. Work orders made from it are kept.",
  confirmRestart: 'Delete draft',
  startErrors: {
    not_allowed: "Your account can't start inspections. Ask your admin.",
    unavailable: 'That site, area or template is no longer in use. Choose another.',
    ...saveErrors,
  },
} as const;
