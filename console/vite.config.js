import { resolve } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const root = import.meta.dirname;

export default defineConfig({
  root,
  plugins: [react()],
  // The server puts a fresh nonce in place of this word for each response.
  html: { cspNonce: 'CSP_NONCE' },
  build: {
    // The content security policy allows no data: fonts.
    assetsInlineLimit: 0,
    rolldownOptions: {
      input: [resolve(root, 'console.html'), resolve(root, 'desk.html')],
      output: {
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/]react(-dom)?[\\/]/ },
          ],
        },
      },
    },
  },
});
