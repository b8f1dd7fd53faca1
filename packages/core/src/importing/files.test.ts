import { utils, write } from '@e965/xlsx';
import { expect, it } from 'vitest';
import { planImport } from '../../../../test/support/importPlans';
import { parseFile } from './files';
import { proposeSheetIndex } from './sheets/layout';

function createWorkbookBytes(worksheetByName, bookType = 'xlsx') {
  const workbook = utils.book_new();
  for (const [name, worksheet] of Object.entries(worksheetByName))
    utils.book_append_sheet(workbook, worksheet, name);
  return new Uint8Array(write(workbook, { type: 'array', bookType }));
}

function readAreas(bytes, encoding = undefined) {
  const { sheets } = parseFile('areas', bytes, encoding);
  return planImport('areas', sheets[proposeSheetIndex('areas', sheets)]);
}

it.each(['xlsx', 'xls', 'ods'])(
  'keeps codes as shown and fills merged cells, in %s',
  (bookType) => {
    const worksheet = utils.aoa_to_sheet([
      ['Room list'],
      [],
      ['Building', 'Room', 'Room no.'],
      ['Depot', 'Gate', '007'],
      ['', 'Yard', '1-02'],
      ['', 'Café', '2.10'],
      ['', 'Shed', { t: 'n', v: 8, z: '000', w: '008' }],
      ['', 'Store', 123456789012],
    ]);
    worksheet['!merges'] = [utils.decode_range('A4:A8')];
    const { sites, areas, rows } = readAreas(createWorkbookBytes({ List: worksheet }, bookType));
    expect(sites).toMatchObject([{ name: 'Depot' }]);
    expect(areas.map(({ name, code }) => `${name} ${code}`)).toEqual([
      'Gate 007',
      'Yard 1-02',
      'Café 2.10',
      'Shed 008',
      'Store 123456789012',
    ]);
    expect(rows.map(({ row }) => row)).toEqual([1, 4, 5, 6, 7, 8]);
  },
);

it('finds the sheet of rooms among others, and the names where Name holds codes', () => {
  const header = ['Name', 'Category', 'FloorName', 'Description', 'NetArea'];
  const bytes = createWorkbookBytes({
    Facility: utils.aoa_to_sheet([
      ['Name', 'Category', 'SiteName'],
      ['Flats', 'Housing', 'North'],
    ]),
    Space: utils.aoa_to_sheet([header, ['A104', 'Washroom', 'Level 1', 'Bathroom', 3.9]]),
    Component: utils.aoa_to_sheet([
      ['Name', 'Space', 'Description'],
      ...Array(200).fill(['Tap', 'A104', 'Mixer']),
    ]),
  });
  expect(readAreas(bytes).areas).toMatchObject([
    { name: 'Bathroom', code: 'A104', groupName: 'Level 1', typeName: 'Washroom' },
  ]);
});

it('reports text that is not UTF-8, and reads it in the chosen encoding or by its byte order mark', () => {
  const text = 'Site;Area\nDepot;Café';
  const bytes = Buffer.from(text, 'latin1');
  expect(parseFile('areas', bytes).hasEncodingErrors).toBe(true);
  expect(readAreas(bytes).lines).toEqual([
    expect.stringContaining('characters that can’t be read'),
  ]);
  expect(readAreas(bytes, 'windows-1252').lines).toEqual(['created: Café']);
  expect(readAreas(Buffer.from(`\uFEFF${text}`, 'utf16le')).lines).toEqual(['created: Café']);
});

it("reads Excel's Unicode text, and CSV with a stray NUL character", () => {
  const text = '\uFEFFSite\tArea\tCode\r\nDepot\t"Кухня, 厨房"\t007\r\n';
  expect(readAreas(Buffer.from(text, 'utf16le')).lines).toEqual(['created: Кухня, 厨房 (007)']);
  expect(readAreas(Buffer.from('Site,Area\nDepot,Ya\0rd')).lines).toEqual(['created: Yard']);
});

it.each([
  [
    'a truncated workbook',
    createWorkbookBytes({ List: utils.aoa_to_sheet([['Site']]) }).slice(0, 900),
    'damaged',
  ],
  ['a PDF', Buffer.from('%PDF-1.7\n1 0 obj'), 'unsupported'],
  ['a picture', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10]), 'unsupported'],
  ['a file of blank rows', Buffer.from(' \n\n'), 'empty'],
])('refuses %s', (_, bytes, errorCode) => {
  expect(parseFile('areas', bytes)).toEqual({ errorCode });
});
