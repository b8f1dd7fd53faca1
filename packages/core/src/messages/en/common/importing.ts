export const importing = {
  unclosedQuote: 'A quotation mark is not closed',
  strayQuote:
    'A cell has both tabs and line breaks. Look for a stray quotation mark, which joins rows',
  tooManyCells:
    'More cells than the header has. Put a name with a comma or semicolon in quotation marks',
  differentHeadings:
    'This table’s headings differ from those in row {{row}}. Import one table at a time',
  repeatedHeading: 'More than one column is named {{column}}',
  empty: '{{column}} is empty',
  formulaError: '{{column}} shows the spreadsheet error {{value}}',
  tooLong: '{{column}} is longer than {{maxLength}} characters',
  unreadable: '{{column}} has characters that can’t be read',
  invalidEmail: '“{{value}}” isn’t an address like name@example.org',
  repeatedCode: 'Code {{code}} is also used for {{name}}, in row {{row}}',
  differentName: '{{code}} is {{storedName}} here and {{name}} in the list. Correct one of them',
  differentCode: '{{name}} is {{code}} here, and the list gives that code to another area',
  differentClient: 'An earlier row gives this site the client {{name}}',
  ambiguousSite: 'More than one site is named {{name}}. Rename one of them first',
  ambiguousArea:
    'More than one area of this site is named {{name}}. Give the row its code and floor',
  repeatedArea:
    'The same area as row {{row}}. If it is another, give it its own name, code or floor',
  archived: 'It is archived, and stays so',
  similarSite:
    'The new site {{name}} has much the same areas as {{storedName}}, which isn’t in the list. Was it renamed?',
  numericNames:
    'Most of these areas would be named by a number. Check that the column holds names, not sizes.',
  exclusions: {
    aboveHeader: 'Above the headings',
    repeatedHeader: 'Repeats the headings',
    total: 'A total',
    noValues: 'Nothing in the chosen columns',
    chosen: 'Your choice',
  },
} as const;
