import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/operate.ts', { in: 'src/threads/tasks.ts', out: 'thread' }],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain is TypeScript source, so it is bundled. The rest load from node_modules.
  external: Object.keys(dependencies).filter((name) => name !== '@toeboard/domain'),
  logLevel: 'info',
});
