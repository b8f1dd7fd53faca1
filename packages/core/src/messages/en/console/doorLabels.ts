export const doorLabels = {
  print: 'Print labels',
  printOne: 'Print label',
  download: 'Download PDF',
  purpose:
    'Stick one on each door. An inspector scans it with the phone’s camera to open that area.',
  selection: 'Labels for',
  allAreas: 'All areas ({{areaCount, number}})',
  chosenAreas: 'Chosen areas',
  areaRequired: 'Choose at least one area',
  sheet: 'Label sheet',
  sheets: {
    a4: 'A4, {{labelCount}} labels ({{productName}})',
    'us-letter': 'Letter, {{labelCount}} labels ({{productName}})',
  },
  usedCount: 'Labels already used',
  usedCountHint: 'For a part-used first sheet. Count from the top, row by row.',
  summary_one: 'You need {{count, number}} sheet. Print at actual size (100%).',
  summary_other: 'You need {{count, number}} sheets. Print at actual size (100%).',
  replace: {
    action: 'Replace label',
    title: 'Replace the label of {{name}}?',
    text: 'The label on the door stops working, and so does any photo of it. Do this if it is being misused. For a lost or worn label, just print it again.',
    done: 'The old label no longer works. Print the new one.',
  },
} as const;
