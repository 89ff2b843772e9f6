import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '~': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{domain,server,console}/test/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: [...defaultExclude, 'test/deep/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
