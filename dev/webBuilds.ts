import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@tallywalk/core';
import { glob } from 'tinyglobby';
import { getExpoCommand, getViteCommand, runCommand } from './commands';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from './paths';

const CACHE_DIRECTORY = join(ROOT_DIRECTORY, '.cache', 'web-builds');
const MAX_UNUSED_AGE_MS = DAY_MS;
const SHARED_SOURCES = ['package-lock.json', 'dev/webBuilds.ts', 'packages/core/src'];

async function hashSources(patterns: string[]): Promise<string> {
  const paths = await glob([...SHARED_SOURCES, ...patterns], {
    cwd: ROOT_DIRECTORY,
    ignore: ['**/*.test.*', '**/*.tsbuildinfo', '**/{dist,node_modules}/**'],
  });
  const hash = createHash('sha256');
  for (const path of paths.sort()) {
    hash.update(path).update(await readFile(join(ROOT_DIRECTORY, path)));
  }
  return hash.digest('hex').slice(0, 16);
}

async function deleteUnusedBuilds(): Promise<void> {
  for (const name of await readdir(CACHE_DIRECTORY)) {
    const directory = join(CACHE_DIRECTORY, name);
    // A concurrent run may rename its directory meanwhile.
    const stats = await stat(directory).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > MAX_UNUSED_AGE_MS) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}

/** A build is named by the hash of its sources and never changes, so concurrent runs can share it. */
async function getCachedBuild(
  name: string,
  sourcePatterns: string[],
  writeBuild: (outputDirectory: string) => Promise<unknown>,
): Promise<string> {
  const directory = join(CACHE_DIRECTORY, `${name}-${await hashSources(sourcePatterns)}`);
  if (existsSync(directory)) {
    await utimes(directory, new Date(), new Date());
    return directory;
  }
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await deleteUnusedBuilds();
  const partialDirectory = await mkdtemp(join(CACHE_DIRECTORY, 'partial-'));
  try {
    await writeBuild(partialDirectory);
    if (!existsSync(directory)) await rename(partialDirectory, directory);
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
  return directory;
}

/** Resolves to a directory with the web export of the current sources. */
export function getPhoneBuild(): Promise<string> {
  const sourcePatterns = ['apps/mobile/src', 'dev/phone', 'dev/app.json'];
  return getCachedBuild('phone', sourcePatterns, (outputDirectory) =>
    runCommand(
      getExpoCommand(DEV_DIRECTORY, [
        'export',
        '--platform=web',
        '--no-minify',
        `--output-dir=${outputDirectory}`,
      ]),
    ),
  );
}

/** Resolves to a directory with the production build of the current sources. */
export function getConsoleBuild(): Promise<string> {
  return getCachedBuild('console', ['apps/console'], (outputDirectory) =>
    runCommand(getViteCommand(['build', '--outDir', outputDirectory])),
  );
}
