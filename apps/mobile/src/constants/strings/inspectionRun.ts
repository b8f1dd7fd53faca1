import { formatCount } from '@tallywalk/core';
import { SAVE_ERROR_STRINGS } from './common';

const LISTED_RECIPIENT_COUNT = 3;

export const RUN_STRINGS = {
  title: 'Inspection',
  draftGone: 'This draft was submitted or deleted.',
  saved: 'Saved',
  saveErrors: {
    storage_full: "Your latest changes aren't saved. Free up some space on this phone.",
    unexpected: "Your latest changes aren't saved, because something went wrong in the app.",
  },
  failedLastVisit: 'Failed at the last visit',
  notApplicable: 'N/A',
  notePlaceholder: 'Add a note',
  formatRatingLabel: (itemLabel: string, rating: number | null, maxRating: number) =>
    `${itemLabel}, ${rating === null ? 'N/A' : `${rating} of ${maxRating}`}`,
  formatClearLabel: (itemLabel: string) => `Clear the answer for ${itemLabel}`,
  formatNoteLabel: (itemLabel: string) => `Note for ${itemLabel}`,
  formatCameraLabel: (itemLabel: string) => `Take a photo of ${itemLabel}`,
  formatFullMarks: (untouchedCount: number) => `Full marks for ${untouchedCount} left`,
  undoFullMarks: 'Undo full marks',
  submit: 'Submit',

  filter: 'Filter items',
  closeFilter: 'Close the filter',
  filterLabels: { all: 'All', unrated: 'Unrated', failing: 'Failing' },
  noUnratedItems: 'Every item has a rating or N/A.',
  noFailingItems: 'No item is failing.',
  showAll: 'Show all items',

  changeTemplate: 'Change template',
  deleteDraft: 'Delete draft',
  deleteTitle: 'Delete this draft?',
  deleteMessage:
    'Its ratings, notes and photos will be deleted. Work orders made from it are kept.',
  confirmDelete: 'Delete',

  submitTitle: 'Submit this inspection?',
  formatFailingCount: (failingCount: number) => `${failingCount} failing`,
  formatUnratedCount: (unratedCount: number) => `${unratedCount} not rated`,
  goToUnrated: 'Go to the first unrated item',
  formatRecipients: (emails: readonly string[]) => {
    const unlistedCount = emails.length - LISTED_RECIPIENT_COUNT;
    const others = unlistedCount > 0 ? ` and ${formatCount(unlistedCount, 'other')}` : '';
    return `The score, notes and photos go to ${emails.slice(0, LISTED_RECIPIENT_COUNT).join(', ')}${others}.`;
  },
  noRecipients:
    'No recipients are set for this site. Your team can see the score, notes and photos.',
  readOnlyWarning: "You can't change it afterwards.",
  submitErrors: {
    no_rated_items: 'Rate at least one item',
    note_too_long: 'Shorten the note marked in red, then submit again.',
    unavailable: "This draft can't be submitted any more.",
    ...SAVE_ERROR_STRINGS,
  },
};
