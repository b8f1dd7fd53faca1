import { createMessage, LIMITS, truncateText } from '../../common';
import { createSpellingResolver, getMatchKey } from '../../setup';
import { collapseWhiteSpace, hasWord, isMajority } from '../sheets/cellText';
import type { SourceRecord, SourceTable } from '../sheets/records';
import { parseBoolean } from './itemValues';
import {
  AMBIGUOUS_NUMBERING,
  LIST_MARKER,
  MARKDOWN_EMPHASIS,
  MARKDOWN_HEADING,
  removeFormatting,
} from './labelText';
import { findSequenceIndexes } from './numbering';

const LEADING_NUMBER = /^(\d+(?:\.\d+)*)[.)]?(?: |$)/;
const LEADING_CAPITAL = /^(?:[A-Z]|[IVX]+)[.)] /;
/** `KITCHEN`, or `FACILITY: Reception`. */
const UPPER_CASE_START = /^[^\p{Ll}\p{Lo}:]*\p{Lu}{4}[^\p{Ll}\p{Lo}:]*(?::|$)/u;
const ITEM_ONLY_FIELDS = ['scale', 'weight', 'critical'] as const;
/** Blank cells mark a heading only where at least this share of the other rows fills them. */
const MIN_FILLED_ROW_RATIO = 0.8;

export interface OutlineRecord extends SourceRecord {
  /** The row names the section in `values.section`, and is no item. */
  isHeading: boolean;
}

interface Line {
  record: SourceRecord;
  /** Without numbering, bullets, tick boxes or Markdown. */
  text: string;
  number: string | undefined;
  hasBullet: boolean;
  /** The row has no text in any other cell. */
  isAlone: boolean;
  /** The row has numbering, a bullet or a tick box. */
  isListEntry: boolean;
  /** The row has another cell, apart from those that an item often leaves blank. */
  isFilled: boolean;
  isMarkdownHeading: boolean;
  isEmphasised: boolean;
}

function readLines(
  records: SourceRecord[],
  { layout: { columns, headerRow } }: SourceTable,
): Line[] {
  const labelIndex = columns.label ?? 0;
  // Where no row says No under Critical, a blank cell there means No.
  const hasExplicitFlags = records.some(
    ({ values }) => parseBoolean(values.critical ?? '') === false,
  );
  const optionalIndexes = [columns.guidance, hasExplicitFlags ? undefined : columns.critical];
  const sources = records.map((record) => {
    const { cells, values } = record;
    const otherCells = cells.filter(
      (cell, index) => cell && index !== labelIndex && index !== columns.template,
    );
    const otherTexts = otherCells.filter(hasWord);
    const otherText = otherTexts.length === 1 ? collapseWhiteSpace(otherTexts.join('')) : '';
    // A word processor puts a tab between a bullet and its text, and copies `◦` as `o`.
    const marker = values.label === 'o' ? '◦' : values.label;
    const isSplit = headerRow === 0 && marker?.replace(LIST_MARKER, '') === '';
    const sourceText = isSplit ? `${marker} ${otherText}` : (values.label ?? otherText);
    return { record, otherCells, otherTexts, sourceText };
  });
  const sourceTexts = sources.map(({ sourceText }) => sourceText);
  const sequenceIndexes = findSequenceIndexes(sourceTexts);
  const isNumberedList =
    records.length > 1 && isMajority(sourceTexts, (text) => AMBIGUOUS_NUMBERING.test(text));

  return sources.map(({ record, otherCells, otherTexts, sourceText }, lineIndex) => {
    const { cells, values } = record;
    const unmarkedText = sourceText.replace(MARKDOWN_HEADING, '').replace(LIST_MARKER, '');
    const isBare = unmarkedText === sourceText;
    const isInSequence = sequenceIndexes.has(lineIndex);
    const text =
      isNumberedList && isBare && isInSequence
        ? sourceText.replace(AMBIGUOUS_NUMBERING, '')
        : unmarkedText;
    const numberedCell = [
      ...cells.slice(0, labelIndex),
      isBare && !isInSequence ? '' : sourceText,
    ].find((cell) => LEADING_NUMBER.test(cell));
    const plainText = removeFormatting(text);
    const isEmphasised = MARKDOWN_EMPHASIS.test(text);
    const hasItemField = ITEM_ONLY_FIELDS.some(
      (field) => columns[field] !== undefined && values[field],
    );
    return {
      record,
      text: plainText,
      number: LEADING_NUMBER.exec(numberedCell ?? '')?.[1],
      hasBullet: LIST_MARKER.test(sourceText) && !LEADING_NUMBER.test(sourceText),
      isAlone: otherTexts.length === (values.label ? 0 : 1) && !hasItemField,
      isListEntry:
        (isEmphasised ? text : plainText) !== sourceText ||
        (numberedCell ?? sourceText) !== sourceText,
      isFilled: otherCells.length > optionalIndexes.filter((index) => cells[index ?? -1]).length,
      isMarkdownHeading: MARKDOWN_HEADING.test(sourceText),
      isEmphasised: isEmphasised || text.endsWith(':'),
    };
  });
}

/** A list marks its headings in one way, so the first of these styles that it uses decides. */
function findStyledHeadings(lines: Line[]): Line[] {
  const isUpperCase = ({ text }: Line) => UPPER_CASE_START.test(text.slice(0, LIMITS.nameLength));
  const isLettered = ({ record }: Line) => LEADING_CAPITAL.test(record.values.label ?? '');
  const filledCount = lines.filter(({ isFilled }) => isFilled).length;
  const itemCount = lines.filter(
    (line, index) => line.isFilled || !lines[index + 1]?.isFilled,
  ).length;
  const areItemsFilled = filledCount >= itemCount * MIN_FILLED_ROW_RATIO;
  const isMarked = (line?: Line) =>
    !!line && (line.isListEntry || (areItemsFilled && line.isFilled));
  const styles: ((line: Line, next: Line | undefined) => boolean)[] = [
    ({ number }, next) =>
      number !== undefined && next?.number?.startsWith(`${number.replace(/\.0$/, '')}.`) === true,
    (line, next) => isLettered(line) && next?.isListEntry === true && !isLettered(next),
    isUpperCase,
    ({ isEmphasised }) => isEmphasised,
    (line, next) => !isMarked(lines[0]) && !isMarked(line) && isMarked(next),
  ];
  for (const hasStyle of styles) {
    const styledLines = lines.filter((line, index) => hasStyle(line, lines[index + 1]));
    const headings = styledLines.filter(({ isAlone, hasBullet }) => isAlone && !hasBullet);
    // One such row in the middle of a list is an item, such as `HVAC`.
    const isPattern = headings.length > 1 || (headings.length === 1 && headings[0] === lines[0]);
    if (isPattern && styledLines.length <= Math.ceil(lines.length / 2) && lines.length > 1)
      return headings;
  }
  return [];
}

function findHeadings(lines: Line[], { layout: { columns } }: SourceTable): Set<Line> {
  const labelledLines = lines.filter(({ record }) => record.values.label);
  const markdownHeadings = lines.filter(({ isMarkdownHeading }) => isMarkdownHeading);
  const hasExplicitSections = markdownHeadings.length > 0 || columns.section !== undefined;
  return new Set([
    ...lines.filter(({ record, text, isAlone }) => !record.values.label && text && isAlone),
    ...(hasExplicitSections ? markdownHeadings : findStyledHeadings(labelledLines)),
  ]);
}

/** Whether the row is below the header, and is neither a total nor the header again. */
function isBodyRecord({ exclusion }: SourceRecord): boolean {
  return !exclusion || /\.(?:noValues|chosen)$/.test(exclusion.code);
}

/**
 * Gives each record its template, section and bare label. A row that the admin left out still
 * passes its section on. `headingByRow` has the rows that the admin made a heading or an item.
 */
export function readOutline(
  table: SourceTable,
  headingByRow: ReadonlyMap<number, boolean>,
): OutlineRecord[] {
  const { isVerbatim, layout } = table;
  const lines = readLines(
    table.records.filter(
      (record) => isBodyRecord(record) && (record.isForced || record.row > layout.headerRow),
    ),
    table,
  );
  const headings = isVerbatim ? new Set<Line>() : findHeadings(lines, table);
  const isMarkdownList =
    lines.some((line) => line.isMarkdownHeading && headings.has(line)) &&
    isMajority(
      lines.filter((line) => !headings.has(line)),
      ({ isListEntry, isFilled }) => isListEntry || isFilled,
    );
  const resolveSection = isVerbatim ? (name: string) => name : createSpellingResolver([]);
  const outlineByRow = new Map<number, OutlineRecord>();
  const emptyHeadings = new Set<OutlineRecord>();
  let template: string | undefined;
  let section: string | undefined;
  let heading: OutlineRecord | undefined;
  /** The text of the latest heading that has items, and how many times in a row it occurred. */
  let sequence = { key: '', count: 0 };

  for (const line of lines) {
    const { record, text } = line;
    const isHeading = text !== '' && (headingByRow.get(record.row) ?? headings.has(line));
    const outline: OutlineRecord = { ...record, isHeading };
    outlineByRow.set(record.row, outline);
    if (
      record.values.template &&
      getMatchKey(record.values.template) !== getMatchKey(template ?? '')
    ) {
      [template, section, heading, sequence] = [
        record.values.template,
        undefined,
        undefined,
        { key: '', count: 0 },
      ];
    }

    if (isHeading) {
      section = truncateText(text.replace(/\s*:$/, ''), LIMITS.nameLength - 5);
      heading = outline;
      emptyHeadings.add(outline);
      if (record.exclusion?.code.endsWith('noValues')) outline.exclusion = undefined;
      outline.values = { template, section, label: text };
      continue;
    }
    const isProse = isMarkdownList && !line.isListEntry && !line.isFilled;
    if (isProse && !record.isForced && !headingByRow.has(record.row)) {
      outline.exclusion ??= createMessage('console.templateImport.notInList');
      continue;
    }
    const label = isVerbatim
      ? record.values.label
      : (record.values.label || headingByRow.has(record.row)) && text;
    if (label && record.exclusion?.code.endsWith('noValues')) outline.exclusion = undefined;
    if (label && heading && emptyHeadings.delete(heading)) {
      // Consecutive items with one section name would form one section.
      const key = getMatchKey(section ?? '');
      sequence = { key, count: key === sequence.key ? sequence.count + 1 : 1 };
      if (sequence.count > 1) heading.values.section = section = `${section} (${sequence.count})`;
    }
    const ownSection = record.values.section && resolveSection(record.values.section);
    section = isVerbatim && !heading ? ownSection : (ownSection ?? section);
    outline.values = { ...record.values, template, section, label: label || undefined };
  }

  for (const outline of emptyHeadings) {
    if (outline.isForced) outline.isHeading = false;
    else outline.exclusion ??= createMessage('console.templateImport.emptyHeading');
  }
  return table.records.map(
    (record) => outlineByRow.get(record.row) ?? { ...record, isHeading: false },
  );
}
