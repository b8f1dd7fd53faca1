import { randomBytes } from 'node:crypto';
import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { getHourOfDay } from '@tallywalk/core';
import { openMigratedDatabase } from '../../apps/server/src/db/migrate';
import { createLogger } from '../../apps/server/src/logger';
import { DISCARDING_MAILER } from '../demo/discardingMailer';
import { loadDemoData } from '../demo/loadDemoData';
import { getDemoLogin, type UserKey } from '../demo/users';
import { startDevServer } from '../devServer';
import { createEmptyDatabase, dropDatabase, findMaintenanceUrl } from '../postgres';
import { getChromiumLaunchOptions } from './chromium';
import { CONSOLE_CONTEXT_OPTIONS, getPhoneUrl, PHONE_CONTEXT_OPTIONS, signIn } from './pageActions';
import { startPhoneHost } from './phoneHost';

const CANDIDATE_TIME_ZONES = [
  'America/Vancouver',
  'America/Toronto',
  'Europe/London',
  'Asia/Dubai',
  'Asia/Singapore',
  'Australia/Brisbane',
  'Pacific/Auckland',
];

/** The demo's latest work is dated from the present, so it looks right in a zone's afternoon. */
const TIME_ZONE =
  CANDIDATE_TIME_ZONES.find((timeZone) => {
    const hour = getHourOfDay(Date.now(), timeZone);
    return hour >= 12 && hour < 17;
  }) ?? 'UTC';

/** With `userKey: null`, the page stays on Sign-in. */
type OpenPage = (userKey: UserKey | null, options?: BrowserContextOptions) => Promise<Page>;

export interface DemoSession {
  serverUrl: string;
  openPhone: OpenPage;
  openConsole: OpenPage;
}

async function openPage(
  browser: Browser,
  url: string,
  userKey: UserKey | null,
  options: BrowserContextOptions,
) {
  const page = await browser.newPage({ locale: 'en-GB', timezoneId: TIME_ZONE, ...options });
  page.on('pageerror', console.error);
  await page.goto(url);
  if (userKey) await signIn(page, getDemoLogin(userKey));
  return page;
}

/** Runs `operation` in Chromium, against the demo data in a temporary database. */
export async function runDemoSession(
  { phoneDirectory, consoleDirectory }: { phoneDirectory?: string; consoleDirectory?: string },
  operation: (session: DemoSession) => Promise<void>,
): Promise<void> {
  const launchOptions = getChromiumLaunchOptions();
  const maintenanceUrl = await findMaintenanceUrl();
  const databaseName = `tallywalk_demo_${randomBytes(8).toString('hex')}`;
  const databaseUrl = await createEmptyDatabase(maintenanceUrl, databaseName);
  const logger = createLogger('warn');
  const cleanupCallbacks: (() => Promise<unknown>)[] = [];

  try {
    const db = await openMigratedDatabase(databaseUrl, logger);
    cleanupCallbacks.push(() => db.$client.end());
    await loadDemoData(databaseUrl, TIME_ZONE);
    const phoneHost = phoneDirectory ? await startPhoneHost(phoneDirectory) : null;
    if (phoneHost) cleanupCallbacks.push(() => phoneHost.stopHost());
    const server = await startDevServer({
      db,
      logger,
      mailer: DISCARDING_MAILER,
      port: 0,
      consoleDirectory,
      phoneOrigins: phoneHost ? [phoneHost.url] : [],
    });
    cleanupCallbacks.push(server.stopServer);
    const browser = await chromium.launch(launchOptions);
    cleanupCallbacks.push(() => browser.close());

    await operation({
      serverUrl: server.url,
      async openPhone(userKey, options) {
        if (!phoneHost) throw new Error('openPhone needs phoneDirectory');
        const url = getPhoneUrl(phoneHost.url, server.url);
        return openPage(browser, url, userKey, { ...PHONE_CONTEXT_OPTIONS, ...options });
      },
      openConsole: (userKey, options) =>
        openPage(browser, `${server.url}/console/`, userKey, {
          ...CONSOLE_CONTEXT_OPTIONS,
          ...options,
        }),
    });
  } finally {
    for (const runCleanup of cleanupCallbacks.reverse()) await runCleanup();
    await dropDatabase(maintenanceUrl, databaseName);
  }
}
