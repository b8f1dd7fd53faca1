import type { ConsoleI18n } from '../../../hooks/useI18n';

/** Formats `A, B and 3 more`, with at most `maxCount` entries. */
export function formatNameSample(
  { t, formatList }: ConsoleI18n,
  names: string[],
  maxCount: number,
): string {
  if (names.length <= maxCount) return formatList(names);
  const listedNames = names.slice(0, maxCount - 1);
  const count = names.length - listedNames.length;
  return formatList([...listedNames, t('console.siteAccess.moreNames', { count })]);
}
