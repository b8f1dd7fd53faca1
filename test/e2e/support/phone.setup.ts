import { test as setup } from '@playwright/test';
import { getPhoneBuild } from '../../../dev/webBuilds';

setup('export the phone app for the browser', async () => {
  // Playwright passes the variable on to the projects that depend on this one.
  process.env.PHONE_BUILD_DIRECTORY ??= await getPhoneBuild();
});
