import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** These load a binary from their own directory. */
const NATIVE_PACKAGES = ['@myriaddreamin/typst-ts-node-compiler', '@node-rs/argon2', 'sharp'];
/** Fastify requires these only where `SCHEMA_CONTROLLER` is not set. */
const UNUSED_PACKAGES = ['@fastify/ajv-compiler', '@fastify/fast-json-stringify-compiler'];
/** Bundled CommonJS packages call `require` for Node's own modules. */
const REQUIRE_DEFINITION =
  "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);";

/**
 * Bundles the server with its JavaScript dependencies, since resolving and reading their files took
 * most of a start. What the source imports on demand goes into a file of its own.
 */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    entryPoints: ['src/main.ts', 'src/cli.ts', 'src/pdf/typstWorker.js'],
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    // Less text compiles sooner. Stack traces keep their function names.
    minifyWhitespace: true,
    lineLimit: 200,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: [...NATIVE_PACKAGES, ...UNUSED_PACKAGES],
    banner: { js: REQUIRE_DEFINITION },
  });
}
