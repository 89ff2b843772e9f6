import { z } from 'zod';
import { limits } from '../limits';
import { storableText, textSchema } from '../primitives';

// A query schema reads the text of an address, and `queryString` writes its output back.

export type QueryValues = Record<string, string | number | boolean | readonly string[] | undefined>;

export const queryString = (values: QueryValues) =>
  Object.entries(values)
    .map(([key, value = '']) => [key, encodeURIComponent(storableText(String(value)))])
    .filter(([, text]) => text)
    .map((pair) => pair.join('='))
    .join('&');

export const commaList = <Item extends z.ZodType<string, string>>(item: Item) =>
  z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(item).max(limits.listItems))
    .optional();

export const flagSchema = z.stringbool().optional();

export const ordinalSchema = z.coerce.number().pipe(z.int32().positive());

export const searchSchema = textSchema(limits.nameCharacters).trim().optional();

export const DEFAULT_PAGE_ITEMS = 50;

export const pageQuerySchema = z.object({
  /** The `next` of the page before. */
  after: z.string().max(4_000).optional(),
  limit: z.coerce.number().int().min(1).max(limits.pullPageItems).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

/** For registers. Counting what grows every day would get slower every day. */
export const countedPageOf = <Item extends z.ZodType>(item: Item) =>
  pageOf(item).extend({ total: z.int() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
