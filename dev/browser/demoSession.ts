import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Role } from '@tallywalk/core';
import { createSystemClock } from '../../apps/server/src/clock';
import { createTestServer } from '../../test/support/testServer';
import { loadDemoData } from '../demo/loadDemoData';
import { getDemoLogin } from '../demo/users';
import { allowPhoneOrigins } from '../phoneCors';
import { getChromiumLaunchOptions } from './chromium';
import { CONSOLE_CONTEXT_OPTIONS, getPhoneUrl, PHONE_CONTEXT_OPTIONS, signIn } from './pageActions';
import { startPhoneHost } from './phoneHost';

const TIME_ZONE = 'Europe/London';

/** With `role: null`, the page stays on Sign-in. */
type OpenPage = (role: Role | null, options?: BrowserContextOptions) => Promise<Page>;

export interface DemoSession {
  serverUrl: string;
  openPhone: OpenPage;
  openConsole: OpenPage;
}

/** Runs `operation` in Chromium, against the demo data in a temporary database. */
export async function runDemoSession(
  { phoneDirectory, consoleDirectory }: { phoneDirectory?: string; consoleDirectory?: string },
  operation: (session: DemoSession) => Promise<void>,
): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const resources: { close(): Promise<void> }[] = [browser];

  async function openPage(url: string, role: Role | null, options: BrowserContextOptions) {
    const page = await browser.newPage({ locale: 'en-GB', timezoneId: TIME_ZONE, ...options });
    page.on('pageerror', console.error);
    await page.goto(url);
    if (role) await signIn(page, getDemoLogin(role));
    return page;
  }

  try {
    const phoneHost = phoneDirectory ? await startPhoneHost(phoneDirectory) : null;
    if (phoneHost) resources.push(phoneHost);
    const server = await createTestServer({
      clock: createSystemClock(),
      runJobs: true,
      consoleDirectory,
      configureApp: (app) => phoneHost && allowPhoneOrigins(app, [phoneHost.url]),
    });
    resources.push(server);
    await loadDemoData(server.database.url, TIME_ZONE);

    await operation({
      serverUrl: server.url,
      async openPhone(role, options) {
        if (!phoneHost) throw new Error('openPhone needs phoneDirectory');
        const url = getPhoneUrl(phoneHost.url, server.url);
        return openPage(url, role, { ...PHONE_CONTEXT_OPTIONS, ...options });
      },
      openConsole: (role, options) =>
        openPage(`${server.url}/console/`, role, { ...CONSOLE_CONTEXT_OPTIONS, ...options }),
    });
  } finally {
    for (const resource of resources) await resource.close();
  }
}
