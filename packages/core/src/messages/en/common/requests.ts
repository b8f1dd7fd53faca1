export const requests = {
  assigneeRequired: 'Choose who gets this site’s requests',
} as const;
