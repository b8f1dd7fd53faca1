import {
  createSiteCell,
  getAreaLabel,
  getCalendarDay,
  getEnclosingRange,
  indexById,
  sortInWalkingOrder,
  type Area,
} from '@tallywalk/core';
import { and } from 'drizzle-orm';
import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { users } from '../../db/schema';
import { createReaderI18n, type ServerI18n } from '../../i18n';
import { matchUser } from '../users/userQueries';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { getOrganisation, listAreas, listSites } from '../setup/setupQueries';
import { MORNING_RECIPIENT_CONDITION } from './morningEmailJob';
import { loadMorningEntries, type MorningEntry } from './morningSummary';

const LISTED_ENTRY_COUNT = 25;
const LISTED_AREA_COUNT = 5;

type LabelledEntry = MorningEntry & { label: string };

function describeMisses(
  { t, formatDateRange, formatList }: ServerI18n,
  { periods, missedCountByAreaId }: MorningEntry,
  areaById: ReadonlyMap<string, Area>,
): string {
  const missedTallies = periods.filter((tally) => createSiteCell(tally)?.state === 'missed');
  const range = getEnclosingRange(missedTallies.map(({ period }) => period));
  const areas = [...missedCountByAreaId.keys()].flatMap((areaId) => areaById.get(areaId) ?? []);
  const labels = sortInWalkingOrder(areas).slice(0, LISTED_AREA_COUNT).map(getAreaLabel);
  const count = areas.length - labels.length;
  return compact([
    range && formatDateRange(range),
    count > 0
      ? t('server.morningEmail.areasAndMore', { labels: labels.join(', '), count })
      : formatList(labels),
  ]).join('\n');
}

function createEntryList(
  { t, formatNumber }: ServerI18n,
  entries: LabelledEntry[],
  state: 'missed' | 'due',
  describeEntry: (entry: MorningEntry) => string,
): EmailBlock[] {
  const getCount = (entry: MorningEntry) => entry[`${state}Count`];
  const matches = sortBy(entries.filter(getCount), (entry) => -getCount(entry), 'label');
  const omittedCount = matches.length - LISTED_ENTRY_COUNT;
  return compact([
    matches.length > 0 && {
      type: 'list',
      title: t(`server.morningEmail.titles.${state}`),
      valueColour: state === 'missed' ? 'error' : 'text',
      items: matches.slice(0, LISTED_ENTRY_COUNT).map((entry) => ({
        label: entry.label,
        value: formatNumber(getCount(entry)),
        text: describeEntry(entry),
      })),
    },
    omittedCount > 0 && {
      type: 'paragraph',
      text: t('server.morningEmail.omitted', { count: omittedCount }),
    },
  ]);
}

/** Counts again when it is sent, so that it leaves out what a late sync has cleared. */
export const renderMorningEmail: EmailRenderer = async ({ db, clock, settings }, delivery) => {
  const { orgId, userId, morningRange } = delivery;
  const organisation = await getOrganisation(db, orgId);
  const { timeZone } = organisation;
  const today = getCalendarDay(clock.getTimeMs(), timeZone);
  if (!userId || morningRange?.to !== today) return 'obsolete';
  const [user] = await db
    .select()
    .from(users)
    .where(and(matchUser({ orgId, id: userId }), MORNING_RECIPIENT_CONDITION));
  if (!user?.email) return 'obsolete';

  const siteById = indexById(await listSites(db, user));
  const entries = (await loadMorningEntries(db, { ...user, timeZone }, morningRange)).map(
    (entry) => ({
      ...entry,
      label: `${siteById.get(entry.siteId)?.name} · ${entry.schedule.name}`,
    }),
  );
  if (entries.length === 0) return 'obsolete';
  const missedAreaIds = entries.flatMap((entry) => [...entry.missedCountByAreaId.keys()]);
  const areaById = indexById(await listAreas(db, user, missedAreaIds));

  const i18n = createReaderI18n(organisation, { readerLocale: user.locale });
  const { t, formatDate } = i18n;
  const missedCount = sumBy(entries, 'missedCount');
  const dueCount = sumBy(entries, 'dueCount');
  return renderEmail(i18n, {
    to: user.email,
    subject: compact([
      missedCount > 0 && t('server.morningEmail.missed', { count: missedCount }),
      dueCount > 0 && t('server.morningEmail.dueToday', { count: dueCount }),
    ]).join(' · '),
    organisationName: organisation.name,
    heading: t('server.morningEmail.heading', { date: formatDate(today) }),
    blocks: [
      ...createEntryList(i18n, entries, 'missed', (entry) => describeMisses(i18n, entry, areaById)),
      ...createEntryList(i18n, entries, 'due', ({ runningCompletedCount, dueCount: leftCount }) =>
        t('server.morningEmail.progress', {
          completedCount: runningCompletedCount,
          requiredCount: runningCompletedCount + leftCount,
        }),
      ),
      { type: 'paragraph', text: t('server.morningEmail.lateSync') },
      {
        type: 'button',
        label: t('server.morningEmail.open'),
        url: `${settings.publicUrl}/console/coverage`,
      },
    ],
    footer: t('server.morningEmail.footer'),
    accountUrl: `${settings.publicUrl}/console/account`,
  });
};
