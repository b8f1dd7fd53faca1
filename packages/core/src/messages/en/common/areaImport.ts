export const areaImport = {
  noHeader: 'No header found. Add a row that names the columns Site and Area',
  noRows: 'There are no rows below the header',
  ambiguousTotal:
    'This looks like a total, so delete the row. If it is a real area, add it on its site’s page',
  unclosedQuote: 'A quotation mark is not closed',
  strayQuote:
    'A cell has both tabs and line breaks. Look for a stray quotation mark, which joins rows',
  tooManyCells:
    'More cells than the header has. Put a name with a comma or semicolon in quotation marks',
  differentHeadings:
    'These headings differ from those in row {{row}}. Paste one table, starting at its headings',
  repeatedCode: 'Code {{code}} is also used for {{name}}, in row {{row}}',
  ambiguousSite: 'More than one site is named {{name}}. Rename one of them first',
  site: {
    empty: 'Site is empty',
    formulaError: 'Site shows the spreadsheet error {{value}}',
    tooLong: 'Site is longer than {{maxLength}} characters',
    repeatedColumn: 'More than one column is named Site',
  },
  area: {
    empty: 'Area is empty',
    formulaError: 'Area shows the spreadsheet error {{value}}',
    tooLong: 'Area is longer than {{maxLength}} characters',
    repeatedColumn: 'More than one column is named Area',
  },
  code: {
    formulaError: 'Code shows the spreadsheet error {{value}}',
    tooLong: 'Code is longer than {{maxLength}} characters',
    repeatedColumn: 'More than one column is named Code',
  },
  summary_one: 'text has {{count}} invalid row.',
  summary_other: 'text has {{count}} invalid rows.',
} as const;
