export const newWorkOrder = {
  title: 'New work order',
  create: 'Create work order',
  description: 'Description (optional)',
  wholeSite: 'Whole site',
  requesterName: 'Requested by (optional)',
  requesterEmail: 'Their e-mail (optional)',
  created: 'Work order {{number}} created',
  findingAdded: 'Added to {{label}}',
} as const;
