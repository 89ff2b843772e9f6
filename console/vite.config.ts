import path from 'node:path';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  css: { postcss: { plugins: [tailwind(path.join(import.meta.dirname, 'tailwind.config.js'))] } },
  build: {
    // The usual name, assets, is the address of the asset register.
    assetsDir: 'static',
    // The content security policy admits no data: addresses.
    assetsInlineLimit: 0,
    rolldownOptions: {
      output: {
        // Libraries change less often than the console, so browsers keep them across upgrades.
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ },
            { name: 'libraries', test: /node_modules/, tags: ['$initial'] },
          ],
        },
      },
    },
  },
});
