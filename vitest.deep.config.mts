import { defineConfig } from 'vitest/config';
import quick from './vitest.config.mts';

export default defineConfig({
  resolve: quick.resolve,
  test: { include: ['test/deep/**/*.test.ts'], testTimeout: 300_000, hookTimeout: 300_000 },
});
