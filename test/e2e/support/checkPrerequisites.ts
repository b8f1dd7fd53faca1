import { getChromiumLaunchOptions } from '../../../dev/browser/chromium';
import { findMaintenanceUrl } from '../../../dev/postgres';

/** Ends the run with one message, before any build, when Chromium or PostgreSQL is missing. */
export default async function checkPrerequisites() {
  getChromiumLaunchOptions();
  await findMaintenanceUrl();
}
