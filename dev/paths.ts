import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '..');
export const DEV_DIRECTORY = import.meta.dirname;
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
