import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

/** Bundles the server with core, which is TypeScript source. Its other dependencies stay external. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    entryPoints: ['src/main.ts', 'src/cli.ts', 'src/pdf/typstWorker.js'],
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(manifest.dependencies).filter((name) => name !== '@tallywalk/core'),
  });
}
