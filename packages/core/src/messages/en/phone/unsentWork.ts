export const unsentWork = {
  types: {
    inspection: 'Inspection',
    workOrder: 'Work order',
    draft: 'Draft inspection',
    formDraft: 'Work order draft',
    unsavedDraft: "Draft inspection. Its latest changes aren't saved, and won't be kept.",
  },
  pendingCount_one: '{{count, number}} unsynced item',
  pendingCount_other: '{{count, number}} unsynced items',
  draftCount_one: '{{count}} draft',
  draftCount_other: '{{count}} drafts',
  hiddenCount_one: 'and {{count}} more',
  hiddenCount_other: 'and {{count}} more',
  signOutTitle: 'Sign out with {{counts}}?',
  signOutMessage: 'This work stays on this phone. Nobody gets it until you sign in here again.',
  switchUserTitle: 'Sign in as someone else?',
  switchUserMessage:
    'This work stays on this phone. Nobody gets it until {{userName}} signs in here again.',
  deactivatedDrafts: "Drafts that you haven't submitted by then stay on this phone, unsent.",
  deactivatedCounts: 'Not sent: {{counts}}.',
  deactivatedMessage:
    'This work was not sent. It stays on this phone, and you can send it if your admin reactivates your account.',
  retainedTitle: 'Unsent work on this phone',
  retainedMessage: 'Only its owner can open or send it, by signing in here.',
  uncounted: "{{userName}} may have some. This phone couldn't check.",
  ownDrafts_one: "You have {{count}} draft. A draft isn't sent until you finish it.",
  ownDrafts_other: "You have {{count}} drafts. A draft isn't sent until you finish it.",
} as const;
