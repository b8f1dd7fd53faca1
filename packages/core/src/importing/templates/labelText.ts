const TICK_BOX = '(?:[□☐☑☒✓✔✅❏❐❑❒◻⬜\\uF0A8]\\uFE0F?|\\[[ x]?\\]|\\( \\))';

/** A bullet, a tick box, or numbering with its punctuation, so `2 exits are clear` stays whole. */
export const LIST_MARKER = new RegExp(
  String.raw`^(?:(?:[•◦▪●○■·►▶➢➤\uF0A7\uF0B7\uF0D8\uF0FC]|${TICK_BOX})\s*` +
    String.raw`|(?:[-–—*+]|_{2,}|\(?\d+(?:\.\d+)*[.)]|\(?(?:[a-z]|[ivx]+)\))(?:\s+|$))+`,
  'i',
);

/**
 * `1`, `1 -`, `1:`, `Q1.`, `a.` or `iv.`. It is numbering only as part of a sequence,
 * since `E. coli swab` and `1.5 m clearance` match too.
 */
export const AMBIGUOUS_NUMBERING =
  /^(?:[a-z#]?\d+(?:\.\d+)*(?:[.):](?=\p{L})|[.):]?(?: [-–—])?(?: |$))|(?:[a-z]|[ivx]+)\. )/iu;

export const MARKDOWN_HEADING = /^(?:# |#{2,6} ?(?=[^#]))/;
export const MARKDOWN_EMPHASIS = /^(\*\*|__)[^*_]+\1$/;

const MARKDOWN_SPAN = /\*\*([^*]+)\*\*|\b__([^_]+)__\b|`([^`]+)`|\[([^[\]]+)\]\([^()\s]+\)/g;
/** What a printed form has for the answer, as in `☐ Yes ☐ No` or `______`, and a heading's `##`. */
const TRAILING_MARKS = new RegExp(
  String.raw`(?: ?(?:${TICK_BOX}(?: ?ANSWER)?|\bANSWER ?${TICK_BOX})){1,6}$| ?(?<!_)_{3,}$| #{2,6}$`.replaceAll(
    'ANSWER',
    '(?:yes|no|n/?a|pass|fail|sí)',
  ),
  'i',
);

/** Removes inline Markdown, and the tick boxes or the blank line that follow a label. */
export function removeFormatting(text: string): string {
  return text.replace(TRAILING_MARKS, '').replace(MARKDOWN_SPAN, '$1$2$3$4');
}
