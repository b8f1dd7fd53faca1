import { test as setup } from '@playwright/test';
import { getConsoleBuild } from '../../../dev/webBuilds';

setup('build the console', async () => {
  process.env.CONSOLE_BUILD_DIRECTORY ??= await getConsoleBuild();
});
