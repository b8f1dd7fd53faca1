export const areas = {
  title: 'Areas',
  search: 'Search areas',
  add: 'Add area',
  empty: {
    title: 'No areas yet',
    description: 'This site can be inspected once it has an area, such as a room or a floor.',
  },
  edit: 'Edit area',
  code: 'Code (optional)',
  codeHint: 'A room number that inspectors can search for',
  duplicate: {
    name: {
      active: 'Another area of this site has this name',
      archived: 'An archived area of this site has this name',
    },
    code: {
      active: 'Another area of this site has this code',
      archived: 'An archived area of this site has this code',
    },
  },
  groupName: {
    heading: 'Floor or group',
    label: 'Floor or group (optional)',
    hint: 'Lists and reports keep its areas together',
  },
  typeName: {
    heading: 'Type',
    label: 'Type (optional)',
    hint: 'Such as Washroom. A template can be for certain types',
  },
} as const;
