import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The server replaces this placeholder with a random value in each reply.
  html: { cspNonce: '__CSP_NONCE__' },
  build: {
    // The content security policy allows no data: URL for fonts.
    assetsInlineLimit: 0,
    // The largest chunk is the time zone database, which compresses to under a tenth.
    chunkSizeWarningLimit: 850,
  },
});
