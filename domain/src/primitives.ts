import { z } from 'zod';
import { limits } from './limits';

export const idSchema = z.guid().toLowerCase();
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

// PostgreSQL has no year 0, and an offset can carry the first or last year out of range.
const inStorableYears = (text: string) => text >= '1000' && text < '9999';

export const instantSchema = z.iso.datetime({ offset: true }).max(40).refine(inStorableYears);

/** A date with no time, as YYYY-MM-DD. It is never turned into an instant. */
export const daySchema = z.iso.date().refine(inStorableYears);

/** A date and a time as the site's clocks showed them, as YYYY-MM-DDTHH:MM. It is never shifted. */
export const wallTimeSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .length(16)
  .refine(inStorableYears);

// NUL and half a surrogate pair can be pasted, but PostgreSQL stores neither.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

export const storableText = (text: string) => text.replace(UNSTORABLE, '\ufffd');

export const textSchema = (max: number = limits.textCharacters) =>
  z.string().max(max).overwrite(storableText);

export const nameSchema = textSchema(limits.nameCharacters).trim().min(1);
