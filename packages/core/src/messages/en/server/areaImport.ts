export const areaImport = {
  noHeader: 'No header found. Add a row that names the columns Site and Area',
  noRows: 'There are no rows below the header',
  summary_one: 'text has {{count}} invalid row.',
  summary_other: 'text has {{count}} invalid rows.',
} as const;
