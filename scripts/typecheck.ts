import { execa } from 'execa';
import { expo, REPOSITORY } from '../dev/expo';

const PROJECTS = ['domain', 'server', '.', 'dev', 'dev/web', 'scripts'];

// This writes the types of the app's routes, which a clean checkout lacks.
await expo(['customize', 'tsconfig.json'], { cwd: REPOSITORY });

for (const project of PROJECTS) {
  const { failed } = await execa('tsc', ['--project', project], {
    cwd: REPOSITORY,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  if (failed) process.exitCode = 1;
}
