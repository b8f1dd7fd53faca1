import type { BrowserContext } from '@playwright/test';

const CLIENT_ERROR_PATTERN = /^Failed to load resource: the server responded with a status of 4/;
const ASSET_URL_PATTERN = /\.(css|js|png|svg|ttf|woff2?)$/;

/** Collects uncaught exceptions and console errors. */
export function createBrowserErrorLog() {
  const messages: string[] = [];
  const allowedPatterns: RegExp[] = [];
  return {
    watchContext(context: BrowserContext) {
      context.on('weberror', (event) => messages.push(event.error().stack ?? `${event.error()}`));
      context.on('console', (message) => {
        const { url } = message.location();
        // Chromium logs each 4xx reply, also those of the API, which the apps handle.
        const isApiReply =
          CLIENT_ERROR_PATTERN.test(message.text()) && !ASSET_URL_PATTERN.test(url);
        if (message.type() === 'error' && !isApiReply) messages.push(`${message.text()} (${url})`);
      });
    },
    /** For an error that the test causes on purpose. */
    allowError: (pattern: RegExp) => void allowedPatterns.push(pattern),
    listUnexpectedErrors: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
