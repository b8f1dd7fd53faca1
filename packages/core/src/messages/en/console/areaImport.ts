export const areaImport = {
  title: 'Paste from a spreadsheet',
  rows: 'Rows',
  rowsHint:
    'Copy the columns Site, Area and, if you have one, Code, with their headings. Other columns are ignored, and areas that you already have aren’t added again.',
  example: 'Site, Area, Code\nHead office, Reception, 001\nHead office, Kitchen, 1.10',
  excerpt:
    'Showing the first {{shownCount}} of {{lineCount, number}} lines. Paste again to replace them, or {{link}}.',
  clearLink: 'clear them',
  preview: 'Preview',
  row: 'Row',
  invalidRows: 'Nothing was added. Correct the rows listed below, then preview again.',
  tooLarge: 'Paste at most {{rowCount, number}} rows or {{megabyteCount}} MB at a time.',
  issues: {
    title: 'Rows to correct',
    description: 'Counted from the first row that you pasted',
    problem: 'Problem',
  },
  imported: 'Imported: {{summary}}',
  outcomes: {
    created: 'New',
    updated: 'New code',
    unchanged: 'Exists',
    repeated: 'Repeat',
  },
  summary: {
    createdSiteCount_one: '{{count, number}} new site',
    createdSiteCount_other: '{{count, number}} new sites',
    createdAreaCount_one: '{{count, number}} new area',
    createdAreaCount_other: '{{count, number}} new areas',
    updatedAreaCount_one: '{{count, number}} new code',
    updatedAreaCount_other: '{{count, number}} new codes',
    unchangedCount_one: '{{count, number}} row unchanged',
    unchangedCount_other: '{{count, number}} rows unchanged',
  },
  ready: 'Ready to import',
  nothingToAdd: 'Nothing to add',
  submit: 'Import',
  repeatedRows_one:
    '{{count, number}} row will add nothing, because an earlier row names the same area. If they are different areas, give each its own name or code.',
  repeatedRows_other:
    '{{count, number}} rows will add nothing, because an earlier row names the same area. If they are different areas, give each its own name or code.',
  omittedRows: 'and {{count, number}} more',
} as const;
