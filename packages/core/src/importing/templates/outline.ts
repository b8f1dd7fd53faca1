import { createMessage, LIMITS, truncateText } from '../../common';
import { createSpellingResolver, getMatchKey } from '../../setup';
import { collapseWhiteSpace, hasWord, isMajority } from '../sheets/cellText';
import type { SourceRecord, SourceTable } from '../sheets/records';

// A number is a marker only with its punctuation, so `2 exits are clear` stays whole.
const LIST_MARKER =
  /^(?:(?:[•◦▪●○■□☐☑☒✓✔·\uF0A7\uF0B7]|\[[ x]?\])\s*|(?:[-–—*+]|\(?\d+(?:\.\d+)*[.)]|\(?[a-z]\))(?:\s+|$))+/i;
const LEADING_NUMBER = /^(\d+(?:\.\d+)*)[.)]?(?: |$)/;
const MARKDOWN_HEADING = /^#{1,6} /;
const EMPHASIS = /^(\*\*|__)(.+)\1$/;
/** `KITCHEN`, or `FACILITY: Reception`. */
const UPPER_CASE_START = /^[^\p{Ll}\p{Lo}:]*\p{Lu}{4}[^\p{Ll}\p{Lo}:]*(?::|$)/u;
const ITEM_ONLY_FIELDS = ['scale', 'weight', 'critical'] as const;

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
  /** The row has numbering, a bullet or another cell, apart from guidance. */
  isMarked: boolean;
  isMarkdownHeading: boolean;
  isEmphasised: boolean;
}

function readLines(
  records: SourceRecord[],
  { layout: { columns, headerRow } }: SourceTable,
): Line[] {
  const labelIndex = columns.label ?? 0;
  const isNumbered =
    records.length > 2 &&
    isMajority(records, ({ values }) => LEADING_NUMBER.test(values.label ?? ''));
  return records.map((record) => {
    const { cells, values } = record;
    const otherCells = cells.filter(
      (cell, index) => cell && index !== labelIndex && index !== columns.template,
    );
    const otherTexts = otherCells.filter(hasWord);
    const otherText = otherTexts.length === 1 ? collapseWhiteSpace(otherTexts.join('')) : '';
    // A word processor puts a tab between a bullet and its text.
    const isSplit = headerRow === 0 && values.label?.replace(LIST_MARKER, '') === '';
    const sourceText = isSplit ? `${values.label} ${otherText}` : (values.label ?? otherText);
    const numberedCell = [...cells.slice(0, labelIndex), sourceText].find((cell) =>
      LEADING_NUMBER.test(cell),
    );
    const unmarkedText = sourceText.replace(MARKDOWN_HEADING, '').replace(LIST_MARKER, '');
    const isBare = unmarkedText === sourceText;
    const text = isNumbered && isBare ? sourceText.replace(LEADING_NUMBER, '') : unmarkedText;
    const hasItemField = ITEM_ONLY_FIELDS.some(
      (field) => columns[field] !== undefined && values[field],
    );
    return {
      record,
      text: text.replace(EMPHASIS, '$2'),
      number: LEADING_NUMBER.exec(numberedCell ?? '')?.[1],
      hasBullet: LIST_MARKER.test(sourceText) && !LEADING_NUMBER.test(sourceText),
      isAlone: otherTexts.length === (values.label ? 0 : 1) && !hasItemField,
      isMarked: text !== sourceText || otherCells.length > (values.guidance ? 1 : 0),
      isMarkdownHeading: MARKDOWN_HEADING.test(sourceText),
      isEmphasised: EMPHASIS.test(text) || text.endsWith(':'),
    };
  });
}

/** A list marks its headings in one way, so the first of these styles that it uses decides. */
function findStyledHeadings(lines: Line[]): Line[] {
  const isUpperCase = ({ text }: Line) => UPPER_CASE_START.test(text.slice(0, LIMITS.nameLength));
  const startsUnmarked = lines[0]?.isMarked === false;
  const styles: ((line: Line, next: Line | undefined) => boolean)[] = [
    ({ number }, next) =>
      number !== undefined && next?.number?.startsWith(`${number.replace(/\.0$/, '')}.`) === true,
    isUpperCase,
    ({ isEmphasised }) => isEmphasised,
    ({ isMarked }, next) => startsUnmarked && !isMarked && next?.isMarked === true,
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
      ({ isMarked }) => isMarked,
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
    if (isMarkdownList && !line.isMarked && !record.isForced && !headingByRow.has(record.row)) {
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
