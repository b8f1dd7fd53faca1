import { countExcessCharacters, type Translate } from '@tallywalk/core';

/** Returns the error of a field whose `text` exceeds `maxLength`. No field truncates its text. */
export function describeExcessText(
  t: Translate<'phone'>,
  text: string,
  maxLength: number,
): string | undefined {
  const count = countExcessCharacters(text, maxLength);
  return count === 0 ? undefined : t('phone.fields.tooLong', { count, maxLength });
}
