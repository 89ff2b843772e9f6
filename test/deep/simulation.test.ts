import { execa } from 'execa';
import { expect, test } from 'vitest';

const simulate = (...args: string[]) =>
  execa('npm', ['run', '--silent', 'simulate', '--', ...args], { reject: false });

test('forty more seeds keep all eight promises', { timeout: 900_000 }, async () => {
  const { exitCode, stdout, stderr } = await simulate('--seeds', '40', '--from', '5');
  expect(exitCode, stderr).toBe(0);
  expect(stdout).toContain('40 of 40 seeds');
});

test('a seed replays alone as it ran after others', async () => {
  const [third, alone] = await Promise.all([
    simulate('--seeds', '3', '--from', '45', '--jobs', '1', '--trace'),
    simulate('--seeds', '1', '--from', '47', '--trace'),
  ]);
  const traceOf = ({ stdout }) => stdout.split('\n').filter((line) => line.startsWith('2027'));
  expect(traceOf(alone).length).toBeGreaterThan(300);
  expect(traceOf(third).slice(-traceOf(alone).length)).toEqual(traceOf(alone));
});

test('a bad option is refused with the usage', async () => {
  const { exitCode, stderr } = await simulate('--seeds', 'many');
  expect([exitCode, stderr]).toEqual([2, expect.stringMatching(/seeds[^]*Usage/)]);
});
