import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '~': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{domain,server,console}/test/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: [...defaultExclude, 'test/deep/**'],
    // Loading the server again for each file would take longer than the tests do.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
