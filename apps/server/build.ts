import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { bundleServer } from './bundle';

const outputDirectory = fileURLToPath(new URL('dist', import.meta.url));
await rm(outputDirectory, { recursive: true, force: true });
await bundleServer(outputDirectory);
