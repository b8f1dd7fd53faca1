import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** Brotli's best level is too slow to run for each request, so the server sends these files. */
const brotliPlugin: Plugin = {
  name: 'brotli',
  async writeBundle({ dir = '' }, bundle) {
    if (this.meta.watchMode) return;
    const files = Object.values(bundle).filter(({ fileName }) => /\.(css|js)$/.test(fileName));
    await Promise.all(
      files.map(async (file) => {
        const content = file.type === 'chunk' ? file.code : file.source;
        await writeFile(join(dir, `${file.fileName}.br`), await promisify(brotliCompress)(content));
      }),
    );
  },
};

export default defineConfig({
  base: '/console/',
  plugins: [react(), brotliPlugin],
  // The server replaces this placeholder with a random value in each reply.
  html: { cspNonce: '__CSP_NONCE__' },
  build: {
    // The content security policy allows no data: URL for fonts.
    assetsInlineLimit: 0,
    // The entry chunk has React, Mantine and the time zones, which every page needs.
    chunkSizeWarningLimit: 1200,
  },
});
