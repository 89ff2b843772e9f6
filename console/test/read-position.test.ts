import { expect, test } from 'vitest';
import { readPosition } from '../src/projects/read-position';

test.each([
  '53.4794, -2.2453',
  '53.4794,-2.2453',
  ' (53.4794 −2.2453) ',
  '53.4794\t-2.2453',
  '53,4794; -2,2453',
  '53,4794, -2,2453',
  '53.4794° N, 2.2453° W',
  `53°28'45.8"N 2°14'43.1"w`,
])('reads %j', (pasted) => {
  expect(readPosition(pasted)).toEqual({
    lat: expect.closeTo(53.4794, 4),
    lng: expect.closeTo(-2.2453, 4),
  });
});

test.each([
  '',
  '53.4794',
  '53,47',
  '1,2,3',
  '91, 0',
  '0, 181',
  '-53 S, 2 W',
  `53°61'N 2°W`,
  '2.2 W, 53.4 N',
  'Manchester',
])('refuses %j', (pasted) => {
  expect(readPosition(pasted)).toBeUndefined();
});
