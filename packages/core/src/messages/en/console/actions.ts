export const actions = {
  save: 'Save',
  cancel: 'Cancel',
  close: 'Close',
  edit: 'Edit',
  archive: 'Archive',
  restore: 'Restore',
  retry: 'Try again',
  togglePasswordVisibility: 'Toggle password visibility',
} as const;
