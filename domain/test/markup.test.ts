import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankMarkup, markNear, markOfStroke, markupPaths, markupSchema } from '../src';

const sheet = blankMarkup({ width: 1600, height: 1200 });

test('any stroke, on or off a photo of any shape, makes a small mark that can be sent and drawn', () => {
  const side = fc.integer({ min: 1, max: 9000 });
  const unit = fc.double({ min: -3000, max: 3000, noNaN: true });
  const stroke = fc.array(fc.tuple(unit, unit), { minLength: 1 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.constantFrom('arrow', 'circle'),
      stroke,
      (width, height, shape, points) => {
        const blank = blankMarkup({ width, height });
        const markup = markupSchema.parse({
          ...blank,
          marks: [markOfStroke(shape, points, blank)],
        });
        expect(JSON.stringify(markup.marks).length).toBeLessThan(70);
        for (const { d } of markupPaths(markup)) expect(d).toMatch(/^M[MLAZ\d -]+$/);
      },
    ),
    { seed: 20270301, numRuns: 400 },
  );
});

test('a ring, a line across and a tap all circle the same spot', () => {
  const ring = [
    [300, 200],
    [400, 300],
    [300, 400],
    [200, 300],
    [290, 205],
  ];
  const circle = { shape: 'circle', x: 300, y: 300, radius: 100 };
  expect(markOfStroke('circle', ring, sheet)).toEqual(circle);
  expect(
    markOfStroke(
      'circle',
      [
        [240, 220],
        [360, 380],
      ],
      sheet,
    ),
  ).toEqual(circle);
  expect(markOfStroke('circle', [[300, 300]], sheet)).toEqual({ ...circle, radius: 110 });
});

test('a tap in a corner is pointed at from inside the photo', () => {
  expect(markOfStroke('arrow', [[990, 5]], sheet)).toEqual({
    shape: 'arrow',
    x: 990,
    y: 5,
    tailX: 834,
    tailY: 161,
  });
});

test('a touch finds the nearest mark, an arrow inside a circle too, and none from far away', () => {
  const circle = { shape: 'circle', x: 400, y: 400, radius: 300 };
  const arrow = { shape: 'arrow', x: 400, y: 400, tailX: 500, tailY: 400 };
  const touching = (...point) => markNear([circle, arrow], point);
  expect([touching(450, 440), touching(280, 330), touching(740, 400), touching(950, 50)]).toEqual([
    arrow,
    circle,
    circle,
    undefined,
  ]);
});
