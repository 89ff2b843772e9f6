import { expect, test } from 'vitest';
import { pickLocale } from '../src';

test.each([
  ['', null, 'en-GB'],
  ['*', null, 'en-GB'],
  ['en-US', null, 'en-US'],
  ['es-MX en-US', null, 'es-MX'],
  ['es', null, 'es-ES'],
  ['es es-419', null, 'es-419'],
  ['ES_mx', null, 'es-MX'],
  ['es-Latn-AR-u-ca-buddhist', null, 'es-AR'],
  ['es-u-nu-arab', null, 'es-ES'],
  ['ca-ES es-ES en', null, 'es-ES'],
  ['pl-PL est', null, 'en-GB'],
  ['en-GB es-CO', 'es', 'es-CO'],
  ['en-US', 'es', 'es-US'],
  ['es-MX', 'en', 'en-GB'],
])('the tags “%s” with the choice %s give %s', (tags, chosen, tag) => {
  expect(pickLocale(tags.split(' '), chosen)).toEqual({ language: tag.slice(0, 2), tag });
});
