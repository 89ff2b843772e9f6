import { queryString, type QueryValues } from '@toeboard/domain/admin';
import { useEffect } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { z } from 'zod';

const lastSearches = new Map<string, string>();

/** A list's address as it was left, for the way back from one of its rows. */
export const withLastFilters = (path: string) => path + (lastSearches.get(path) ?? '');

/** An address can be mistyped or out of date, so a value that is not valid is passed over. */
function readFilters(schema: z.ZodObject, search: string) {
  const given = new URLSearchParams(search);
  return Object.fromEntries(
    Object.entries<z.ZodType>(schema.shape)
      .map(([key, rule]) => [key, z.safeParse(rule, given.get(key) ?? undefined).data])
      .filter(([, value]) => value !== undefined),
  ) as QueryValues;
}

export interface Filtering {
  active: boolean;
  clear: () => void;
}

/** Filters that live in the address, so that a view can be bookmarked and sent. */
export function useFilters<Schema extends z.ZodObject>(schema: Schema) {
  const { pathname, search } = useLocation();
  const navigate = useNavigate();
  useEffect(() => void lastSearches.set(pathname, search), [pathname, search]);

  const show = (values: QueryValues) =>
    void navigate(
      { search: queryString(values) },
      { replace: true, preventScrollReset: true, flushSync: true },
    );
  const values = readFilters(schema, search);
  return {
    values: values as Partial<z.output<Schema>>,
    set: (changes: Partial<z.output<Schema>>) =>
      show({ ...readFilters(schema, location.search), ...changes }),
    active: Object.keys(values).length > 0,
    clear: () => show({}),
  };
}
