const DECIMAL = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS = /^[-+]?[1-9]\d{0,2},\d{3}$/;
/** A hyphen, a minus sign, or the dash that a keyboard or a paste puts in its place. */
const LEADING_MINUS = /^[-\u2010-\u2015\u2212]\s*/;

/** Reads `1.5`, `1,5` or `−18`. Returns NaN for anything else, the ambiguous `1,000` included. */
export function parseDecimal(text: string): number {
  const digits = text.trim().replace(LEADING_MINUS, '-');
  if (!DECIMAL.test(digits) || GROUPED_THOUSANDS.test(digits)) return NaN;
  // Adding 0 turns -0 into 0, as JSON would.
  const value = Number(digits.replace(',', '.')) + 0;
  return Number.isFinite(value) ? value : NaN;
}
