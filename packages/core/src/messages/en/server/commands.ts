export const commands = {
  escalated_one: 'Escalated {{count}} work order.',
  escalated_other: 'Escalated {{count}} work orders.',
  epochReset_one: 'Reset the sync epoch of {{count}} organisation.',
  epochReset_other: 'Reset the sync epoch of {{count}} organisations.',
} as const;
