import { read, utils } from '@e965/xlsx';

/** Reads the first sheet of a workbook, with another library than the one that wrote it. */
export function readSheet(bytes: Buffer) {
  const workbook = read(bytes, { cellNF: true, bookFiles: true });
  const sheet = workbook.Sheets[workbook.SheetNames[0]];
  return {
    /** A date has the sheet's time in its UTC fields. */
    rows: utils.sheet_to_json(sheet, { UTC: true }),
    displayedRows: utils.sheet_to_json(sheet, { raw: false }),
    xml: Buffer.from(workbook.files['xl/worksheets/sheet1.xml'].content).toString(),
  };
}
