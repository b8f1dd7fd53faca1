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
  areaTypes: 'Area types',
  everyArea: 'Every area',
  starters: {
    open: 'Use a starter',
    title: 'Starter templates',
    label: 'Choose one to edit and save',
    hint: 'Check its items and limits against your contract and local rules.',
    submit: 'Use this one',
    itemCount_one: '{{count, number}} item',
    itemCount_other: '{{count, number}} items',
  },
} as const;
