import { formatCount } from '@tallywalk/core';
import type { UnsentWork } from '../../store/syncState';
import { SYNC_STRINGS } from './sync';

type WorkCounts = Pick<UnsentWork, 'pendingCount' | 'draftCount'>;

function formatCounts({ pendingCount, draftCount }: WorkCounts): string {
  return [
    pendingCount > 0 && formatCount(pendingCount, 'unsynced item'),
    draftCount > 0 && formatCount(draftCount, 'draft'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export const UNSENT_WORK_STRINGS = {
  types: {
    ...SYNC_STRINGS.entity,
    draft: 'Draft inspection',
    formDraft: 'Work order draft',
    unsavedDraft: "Draft inspection. Its latest changes aren't saved, and won't be kept.",
  } satisfies Record<UnsentWork['entries'][number]['type'], string>,
  signOutMessage: 'This work stays on this phone. Nobody gets it until you sign in here again.',
  switchUserTitle: 'Sign in as someone else?',
  deactivatedDrafts: "Drafts that you haven't submitted by then stay on this phone, unsent.",
  deactivatedMessage:
    'This work was not sent. It stays on this phone, and you can send it if your admin reactivates your account.',
  retainedTitle: 'Unsent work on this phone',
  retainedMessage: 'Only its owner can open or send it, by signing in here.',
  formatSignOutTitle: (counts: WorkCounts) => `Sign out with ${formatCounts(counts)}?`,
  formatSwitchUserMessage: (userName: string) =>
    `This work stays on this phone. Nobody gets it until ${userName} signs in here again.`,
  formatRetainedWork: (userName: string, counts: WorkCounts) =>
    `${userName}: ${formatCounts(counts)}`,
  formatOwnDrafts: (draftCount: number) =>
    `You have ${formatCount(draftCount, 'draft')}. A draft isn't sent until you finish it.`,
  formatMoreCount: (count: number) => `and ${count} more`,
};
