import { fileURLToPath } from 'node:url';

// src/ and dist/ have the same depth, so these resolve alike in the source and in the bundle.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const PDF_TEMPLATES_DIRECTORY = fileURLToPath(new URL('../pdf-templates', import.meta.url));
export const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../console/dist', import.meta.url));
