export const printing = {
  print: 'Print',
  failed: 'Nothing was printed. {{reason}}',
  tooManyRows:
    'The list has over {{maxCount, number}} rows. Narrow the filters, and print it in parts.',
  rowCount: {
    inspection_one: '{{count, number}} inspection',
    inspection_other: '{{count, number}} inspections',
    workOrder_one: '{{count, number}} work order',
    workOrder_other: '{{count, number}} work orders',
  },
  time: 'Printed {{time}}',
} as const;
