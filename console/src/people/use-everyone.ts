import { useQuery } from '@tanstack/react-query';
import { limits } from '@toeboard/domain';
import type { Person, QueryOf } from '@toeboard/domain/admin';
import { call } from '../api/client';

async function readAll(query: QueryOf<'listPeople'>): Promise<Person[]> {
  const { items, next } = await call('listPeople', {
    query: { ...query, limit: limits.pullPageItems },
  });
  return next ? [...items, ...(await readAll({ ...query, after: next }))] : items;
}

/** Every page at once, for choosing from. */
export const useEveryone = (query: QueryOf<'listPeople'> = {}) =>
  useQuery({ queryKey: ['everyone', query], queryFn: () => readAll(query) });
