import { type EditableWorkOrderField, formatCount } from '@tallywalk/core';

export const DISCARD_STRINGS = {
  inspectionMessage:
    "This inspection will be deleted from your phone, and nobody will get it. You can't undo this.",
  workOrderMessage:
    "This work order will be deleted from your phone, with all that you added to it. You can't undo this.",
  changeMessage: "This change will be deleted from your phone. You can't undo this.",
  note: 'Note',
  fields: {
    title: 'title',
    description: 'description',
    siteId: 'site',
    areaId: 'area',
    priority: 'priority',
    assigneeId: 'assignee',
    dueAt: 'due time',
  } satisfies Record<EditableWorkOrderField, string>,
  formatRecordTitle: (name: string) => `Discard “${name}”?`,
  formatChangeTitle: (name: string) => `Discard one change to “${name}”?`,
  formatLaterChanges: (count: number) =>
    `Your ${count === 1 ? 'later change' : `${count} later changes`} will then be sent, with the usual e-mails.`,
  formatStatus: (statusLabel: string) => `Marked ${statusLabel.toLowerCase()}`,
  formatEdit: (fieldLabels: string[]) => `Changed ${fieldLabels.join(', ')}`,
  formatPhotoCount: (count: number) => formatCount(count, 'photo'),
};
