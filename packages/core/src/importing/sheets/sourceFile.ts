import type { Sheet } from './sheet';

export const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;

/** What spreadsheets on Windows and macOS save CSV in, where it is not Unicode. */
export const TEXT_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export type FileErrorCode = 'tooLarge' | 'damaged' | 'unsupported' | 'empty' | 'timeout';

export interface SourceFile {
  /** The sheets that have rows. */
  sheets: Sheet[];
  /** The file is text with bytes that its encoding does not define. */
  hasEncodingErrors: boolean;
}

export type FileResult = SourceFile | { errorCode: FileErrorCode };
