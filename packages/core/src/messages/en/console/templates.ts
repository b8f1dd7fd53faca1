export const templates = {
  subtitle: 'What inspectors rate, and the score that passes',
  search: 'Search templates',
  add: 'Add template',
  items: 'Items',
  passMark: 'Pass mark',
  version: 'Version',
  copy: 'Make a copy',
  empty: {
    title: 'No templates yet',
    description:
      'A template is the checklist for one kind of inspection. Type its items, or paste a list that you already have.',
  },
} as const;
