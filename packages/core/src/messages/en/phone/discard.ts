export const discard = {
  recordTitle: 'Discard “{{name}}”?',
  inspectionMessage:
    "This inspection will be deleted from your phone, and nobody will get it. You can't undo this.",
  workOrderMessage:
    "This work order will be deleted from your phone, with all that you added to it. You can't undo this.",
  changeTitle: 'Discard one change to “{{name}}”?',
  changeMessage: "This change will be deleted from your phone. You can't undo this.",
  laterChanges_one: 'Your later change will then be sent, with the usual e-mails.',
  laterChanges_other: 'Your {{count}} later changes will then be sent, with the usual e-mails.',
  note: 'Note',
  statuses: {
    open: 'Marked open',
    in_progress: 'Marked in progress',
    completed: 'Marked completed',
    closed: 'Marked closed',
    cancelled: 'Marked cancelled',
  },
  edit: 'Changed {{fields}}',
  fields: {
    title: 'title',
    description: 'description',
    siteId: 'site',
    areaId: 'area',
    priority: 'priority',
    assigneeId: 'assignee',
    dueAt: 'due time',
  },
} as const;
