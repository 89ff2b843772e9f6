import { limits } from '@toeboard/domain';
import fc from 'fast-check';
import type { RouteOptions } from 'fastify';
import { z } from 'zod';
import { placesIn, withValueAt } from '../access/places';
import type { Request } from '../access/routes';
import { oneOf } from './support';

const UNUSED_ID = '00000000-0000-0000-0000-000000000000';
const FAR_OFFSET = '2027-01-01T00:00:00+23:59';

const listCursor = (place: unknown) => Buffer.from(JSON.stringify(place)).toString('base64url');
const lengths = [limits.nameCharacters, limits.labelCharacters, limits.textCharacters];

const ODD_VALUES = [
  ...[undefined, null, true, [], [[]], [null], {}, { toString: 1, length: 1e9 }],
  ...[0, -1, 0.5, 5e-324, 2 ** 31 - 1, 2 ** 31, 2 ** 53, Number.MAX_VALUE],
  ...['', ' ', '\0', '\ud800', '\u202e\r\nX: y', `'"& !:* \\ %_ {a,}`, '../..', '#99999999999'],
  ...['__proto__', 'constructor', 'NaN', UNUSED_ID, UNUSED_ID.replaceAll('0', 'F'), 'f'.repeat(64)],
  ...['0000-01-01', '1000-01-01', '2027-02-30', '9998-12-31', FAR_OFFSET, '+23:59'],
  ...['1000-01-01T00:00:00+23:59', '9998-12-31T23:59:59.999999999-23:59'],
  // This letter becomes three when a search normalises it.
  ...lengths.flatMap((length) => ['\ufb2c'.repeat(length), 'x'.repeat(length + 1)]),
  ...[{}, ['\0', UNUSED_ID], [null, null, null], [FAR_OFFSET, UNUSED_ID, 1]].map(listCursor),
  listCursor(['2027-01-01', FAR_OFFSET, UNUSED_ID]),
];

/** Every place that a JSON schema describes, optional ones too. */
const placesOf = (schema): string[][] => [
  [],
  ...[schema.anyOf, schema.oneOf, schema.allOf].flatMap((each = []) => each.flatMap(placesOf)),
  ...Object.entries({ ...schema.properties, ...(schema.items && { 0: schema.items }) }).flatMap(
    ([key, inner]) => placesOf(inner).map((rest) => [key, ...rest]),
  ),
];

/**
 * An odd value for a place that the request fills or the route declares. Those that get past the
 * schema are favoured, since they are few and reach the most code.
 */
export function oddChanges({ schema = {} }: RouteOptions, request: Request) {
  const schemas = {
    params: schema.params,
    query: schema.querystring,
    body: request.body && schema.body,
  };
  const declared = Object.entries(schemas).flatMap(([part, zod]) =>
    zod
      ? placesOf(z.toJSONSchema(zod, { io: 'input', unrepresentable: 'any' })).map((at) => [
          part,
          ...at,
        ])
      : [],
  );
  const places = new Map([...declared, ...placesIn(request)].map((at) => [at.join('.'), at]));
  const changes = [...places.values()]
    .filter((place) => place.length > 1 || place[0] === 'body')
    .flatMap((place) => ODD_VALUES.map((value) => ({ place, value })));
  if (changes.length === 0) return null;

  const isWellFormed = ({ place: [part, ...rest], value }) =>
    !schemas[part] || z.validate(schemas[part], withValueAt(request[part], rest, value));
  const wellFormed = fc
    .array(oneOf(changes), { minLength: 60, maxLength: 60 })
    .map((some) => some.find(isWellFormed) ?? some[0]);
  return fc.noBias(fc.oneof(oneOf(changes), { arbitrary: wellFormed, weight: 3 }));
}
