export const unsavedChanges = {
  title: 'Leave without saving?',
  text: 'What you entered on this page will be lost.',
  leave: 'Leave',
  keepEditing: 'Keep editing',
} as const;
