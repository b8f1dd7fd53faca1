export const printing = {
  print: 'Print',
  failed: 'Nothing was printed. {{reason}}',
  tooManyRows:
    'The list has over {{maxCount, number}} rows. Narrow the filters, and print it in parts.',
  noAreas:
    'This printout has areas only for the sites that you opened. The page’s Print button includes them all.',
  rowCount: {
    inspection_one: '{{count, number}} inspection',
    inspection_other: '{{count, number}} inspections',
    workOrder_one: '{{count, number}} work order',
    workOrder_other: '{{count, number}} work orders',
  },
  time: 'Printed {{time}}',
} as const;
