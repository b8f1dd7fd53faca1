import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The server replaces this placeholder with a random value in each reply.
  html: { cspNonce: '__CSP_NONCE__' },
  // The content security policy allows no data: URL for fonts.
  build: { assetsInlineLimit: 0 },
});
