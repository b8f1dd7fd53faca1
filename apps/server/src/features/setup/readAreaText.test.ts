import { randomUUID } from 'node:crypto';
import { planAreaImport } from '@tallywalk/core/importing';
import fc from 'fast-check';
import partition from 'lodash/partition.js';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { API_I18N } from '../../i18n';
import { readAreaText } from './readAreaText';

const TABLE = [
  ['Site', 'Area', 'Code'],
  ['Harbour Office', 'Kitchen, level 2', '001'],
  ['Harbour Office', 'Café; "North"', '1.10'],
  ['Depot', 'Yard', ''],
];
const EXPECTED_VALUES = TABLE.slice(1).map(([site, area, code]) => [site, area, code || null]);

const formatTable = (table, options = {}) => Papa.unparse(table, { newline: '\n', ...options });

const listValues = ({ values }) => [values.site, values.area, values.code ?? null];

function parseAreaRows(text) {
  const table = readAreaText(text);
  if (!table.records) return { rows: [], issues: [table] };
  const rows = table.records.filter(({ exclusion, problem }) => !exclusion && !problem);
  // Each row is planned alone, since these tests are not about rows that contradict each other.
  const issues = table.records
    .slice(0, 100)
    .flatMap(
      (record) =>
        planAreaImport({ ...table, records: [record] }, { sites: [], areas: [] }, randomUUID).rows,
    )
    .filter(({ outcome }) => outcome === 'problem');
  return { rows, issues };
}

function parseValues(text) {
  const { rows, issues } = parseAreaRows(text);
  expect(issues).toEqual([]);
  return rows.map(listValues);
}

describe.each(['\t', ',', ';'])('with the delimiter %j', (delimiter) => {
  const text = formatTable(TABLE, { delimiter });

  it.each([
    ['clean text', text],
    ['a byte order mark and CRLF', `\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`],
    ['an upper-case header', text.replace(/.*/, (header) => header.toUpperCase())],
    ['longer headings', text.replace('Site', 'Site name').replace('Code', 'Area code')],
    ['Spanish headings', text.replace(/.*/, ['Sitio', 'ÁREA', 'Código'].join(delimiter))],
    ['empty rows', text.replaceAll('\n', `\n\n${delimiter}${delimiter}\n \n`)],
    ['a title with other delimiters', `Sites, areas; codes\tMarch, 2027\n\n${text}`],
    ['a title that starts with a quote', `"Final" list\n${text}`],
    ['a repeated header', `${text}\n${TABLE[0].join(delimiter)}`],
    ['a dash in place of a code', `${text}–`],
    [
      'extra and reordered columns',
      formatTable(
        TABLE.map(([site, area, code]) => [code, 'Notes', area, '', site]),
        { delimiter },
      ),
    ],
    [
      'spaces around quoted fields',
      TABLE.map((cells) =>
        cells.map((cell) => ` \u00A0" ${cell.replaceAll('"', '""')} "  `).join(delimiter),
      ).join('\n'),
    ],
  ])('reads %s', (_, variant) => {
    expect(parseValues(variant)).toEqual(EXPECTED_VALUES);
  });

  it.each([
    'Total',
    'Total|3',
    'TOTALS:|3|2',
    'Grand total|1,200|',
    'Grand Total|see above',
    'Total: 42 areas',
    'Total|42 areas',
    'Total (2 sites)|3 rooms',
    'Total|#REF!',
    'Total|n/a',
    'Total locations|3',
    '|Total|3',
    'Total|Total|3',
    'Subtotal|2',
    'Sub-total|Harbour Office|2',
    'Harbour Office|Subtotal|2',
    'Harbour Office|Total: 2 areas',
    'Total number of areas|3',
    'Total|All sites',
    'Harbour Office Total|2',
    'Total for Depot|1',
    'Total general|3',
    'Suma total|3',
    'Total de áreas|3',
    'Totales|2 sitios',
  ])('omits the total row %j, between the rows and below them', (row) => {
    const cells = row.split('|');
    const table = [...TABLE.toSpliced(3, 0, cells), cells];
    expect(parseValues(formatTable(table, { delimiter }))).toEqual(EXPECTED_VALUES);
  });

  it('reads any name that a CSV writer has quoted, unless it looks like joined rows', () => {
    const name = fc
      .string({ unit: fc.constantFrom('a', '"', ',', ';', ' ', '\n', '\t'), maxLength: 12 })
      .filter((value) => value.trim() !== '');
    fc.assert(
      fc.property(fc.array(fc.tuple(name, name, name), { minLength: 1 }), (table) => {
        const [ambiguousRows, readableRows] = partition(table, (cells) =>
          cells.some((cell) => delimiter === '\t' && cell.includes('\t') && cell.includes('\n')),
        );
        const { rows, issues } = parseAreaRows(formatTable([TABLE[0], ...table], { delimiter }));
        expect(issues).toHaveLength(ambiguousRows.length);
        expect(rows.map(listValues)).toEqual(
          readableRows.map((cells) => cells.map((cell) => cell.replace(/\s+/g, ' ').trim())),
        );
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});

it('keeps the quotes that a spreadsheet copies unescaped', () => {
  expect(parseValues('Site\tArea\nSchool\t"A" Block\nSchool\t6" pipe room')).toEqual([
    ['School', '"A" Block', null],
    ['School', '6" pipe room', null],
  ]);
});

it('reads copied rows below a header that was typed with commas', () => {
  expect(parseValues('Site, Area, Code\nDepot, Leeds\tYard\t\nDepot, Leeds\tGate\t')).toEqual([
    ['Depot, Leeds', 'Yard', null],
    ['Depot, Leeds', 'Gate', null],
  ]);
});

it('does not take the values of other columns for headings', () => {
  expect(parseValues('Site,Area,Parent,Type\nDepot,Yard,Site,Area')).toEqual([
    ['Depot', 'Yard', null],
  ]);
});

it.each([
  'Depot total,1',
  'Total for Depot,1',
  'Total Depot,',
  'Depot,Depot total',
  'Total,1200 m²',
])('omits the subtotal %j below its site', (row) => {
  expect(parseValues(`Site,Area\nDepot,Yard\n${row}`)).toEqual([['Depot', 'Yard', null]]);
});

it('reads the table below a title block that has the same words', () => {
  expect(parseValues('Site:\tDepot\tArea:\tNorth\nSite\tArea\tCode\nDepot\tYard\t1')).toEqual([
    ['Depot', 'Yard', '1'],
  ]);
});

it('omits a total row whose label is in another column', () => {
  expect(parseValues('No,Site,Area\n1,Depot,Yard\nTotal,1,1')).toEqual([['Depot', 'Yard', null]]);
});

it.each([
  ['Total Fitness', 'Gym', null],
  ['Total Fitness', '101', null],
  ['Total Building', '201', null],
  ['Total', 'Forecourt', null],
  ['Total', 'Room 12', null],
  ['Fitness Total', 'Gym', null],
  ['TotalEnergies', '12', null],
  ['Depot', 'Total body studio', null],
  ['Depot', 'Count room', '12'],
  ['Depot', 'Total', 'T-1'],
])('reads the site %j with the area %j', (...values) => {
  expect(parseValues(formatTable([...TABLE, values]))).toEqual([...EXPECTED_VALUES, values]);
});

it.each([
  ['Site,Area\nTotal Fitness,', 2, 'Area is empty'],
  ['Site,Area\nSubtotal,"1\nDepot,Yard', 2, 'quotation mark is not closed'],
  ['Depot,Yard', 1, 'No header found'],
  ['Title\nSite,Area', 2, 'no rows below the header'],
  ['Site,Area,area\nDepot,Yard,120', 1, 'More than one column is named Area'],
  ['Title\n\nSite,Area\n\n,Yard', 5, 'Site is empty'],
  ['Site,Area\nDepot', 2, 'Area is empty'],
  [`Site,Area,Code\nDepot,Yard,${'9'.repeat(121)}`, 2, 'Code is longer than 120'],
  ['Site,Area\nDepot,Yard, north', 2, 'More cells than the header'],
  ['Site,Area\nDepot,"Yard\nDepot,Gate', 2, 'quotation mark is not closed'],
  ['Site\tArea\nDepot\tYard\n"\tGate\n"\tStore', 3, 'stray quotation mark'],
  ['Site\tArea\tFloor\nDepot\tYard\t"\nDepot\tGate\t"', 2, 'stray quotation mark'],
  ['Site,Area\nDepot,Yard\n\nArea,Site\nHall,School', 4, 'headings differ from those in row 1'],
  ['Site\tArea\nDepot\tYard\nSite\tArea\tCode\nSchool\tHall\t1', 3, 'headings differ'],
  ['Sitio,Área\nDepot,#¡REF!', 2, 'Área shows the spreadsheet error #¡REF!'],
  ['Site,Area\n#N/A,Yard', 2, 'Site shows the spreadsheet error #N/A'],
  ['Site,Area,Code\nDepot,Yard,#REF!', 2, 'Code shows the spreadsheet error #REF!'],
])('names the row and the cause for %j', (text, row, cause) => {
  const { issues } = parseAreaRows(text);
  expect(issues[0].row).toBe(row);
  expect(API_I18N.formatMessage(issues[0].note)).toContain(cause);
});

it('accepts 50,000 rows and refuses one more', () => {
  const text = `Title\nSite,Area\n${'a,b\n'.repeat(50_000)}`;
  expect(parseAreaRows(text).rows).toHaveLength(50_000);
  expect(() => parseAreaRows(`${text}a,b`)).toThrow('at most 50,000 rows');
});
