/** Reads `1.5` or `1,5`. Returns NaN for anything else, the ambiguous `1,000` included. */
export function parseDecimal(text: string): number {
  const digits = text.trim();
  const isDecimal = /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits) && !/^[1-9]\d*,\d{3}$/.test(digits);
  return isDecimal ? Number(digits.replace(',', '.')) : NaN;
}
