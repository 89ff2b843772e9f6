import { sha256OfText, statusOf } from '@toeboard/domain';
import { anyErrorBodySchema } from '@toeboard/domain/admin';
import fc from 'fast-check';
import { expect } from 'vitest';

const { FUZZ_SEED = '5', FUZZ_TIMES = '1' } = process.env;

const seedOfTest = () =>
  parseInt(sha256OfText(FUZZ_SEED + expect.getState().currentTestName).slice(0, 7), 16);

/** Each test has a fixed seed of its own. FUZZ_TIMES multiplies the runs, and FUZZ_SEED picks others. */
export const forAll = <Input>(
  inputs: fc.Arbitrary<Input>,
  runs: number,
  check: (input: Input) => Promise<unknown>,
) =>
  fc.assert(
    fc.asyncProperty(inputs, async (input) => void (await check(input))),
    { seed: seedOfTest(), numRuns: runs * Number(FUZZ_TIMES), endOnFailure: true },
  );

/** Unlike `constantFrom`, it does not favour the first and the last. */
export const oneOf = (values: unknown[]) =>
  fc.noBias(fc.nat(values.length - 1)).map((at) => values[at]);

const LONGEST_MESSAGE = 1_500;

/** A success, or a 4xx with a code from the catalogue and a message that can be shown. */
export function expectClearAnswer(reply) {
  const { statusCode, body, headers } = reply;
  expect(statusCode, body.slice(0, 200)).toBeLessThan(500);
  // The pages that a link opens explain a refusal in their own words.
  if (statusCode < 400 || headers['content-type'].startsWith('text/html')) return reply;
  const { code, message } = anyErrorBodySchema.parse(reply.json());
  expect(statusOf(code)).toBe(statusCode);
  expect(message.length).toBeGreaterThan(0);
  expect(message.length).toBeLessThan(LONGEST_MESSAGE);
  return reply;
}

const SYNTAX = [
  ...'"\'\\,;:=&%{}[]<>/\0\r\n\t',
  '\r\n\r\n',
  '--',
  '\\u',
  '\\ud800',
  '1e999',
  '\ufeff',
];

const splices = fc.array(
  fc.record({
    at: fc.noBias(fc.nat(9_999)),
    cut: fc.constantFrom(0, 1, 1, 2, 8, 40, Infinity),
    put: fc.oneof(fc.constantFrom(...SYNTAX), fc.uint8Array({ maxLength: 4 })),
  }),
  { minLength: 1, maxLength: 3 },
);

/** Ways to damage bytes. */
export const damages = splices.map((edits) =>
  Object.assign(
    (whole: Uint8Array | string) =>
      edits.reduce((bytes, { at, cut, put }) => {
        const start = Math.floor((bytes.length * at) / 10_000);
        return Buffer.concat([
          bytes.subarray(0, start),
          Buffer.from(put),
          bytes.subarray(start + cut),
        ]);
      }, Buffer.from(whole)),
    { toString: () => fc.stringify(edits) },
  ),
);
