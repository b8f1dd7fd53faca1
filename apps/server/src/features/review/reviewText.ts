import { getAreaLabel, truncateText } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import type { ReviewData } from './reviewData';

/** Returns `text` on one line, cut to `maxLength` with an ellipsis. */
export function abbreviateText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const start = truncateText(line, maxLength);
  return start === line ? line : `${start.trimEnd()}…`;
}

/** Names the site too, where the review has several. */
export function formatLocation({ siteById, areaById }: ReviewData, areaId: string): string {
  const area = areaById.get(areaId);
  if (!area) return '';
  const siteName = siteById.size > 1 && siteById.get(area.siteId)?.name;
  return compact([siteName, !area.code && area.groupName, getAreaLabel(area)]).join(' · ');
}
