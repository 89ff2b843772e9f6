import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { AddressOf, CallOf, EndpointName, Page, ReplyOf } from '@toeboard/domain/admin';
import { call } from './client';
import { queryClient } from './query-client';

export const readOf = <Name extends EndpointName>(name: Name, address: AddressOf<Name>) =>
  queryOptions({
    queryKey: [name, address],
    queryFn: ({ signal }) => call(name, address as CallOf<Name, Blob>, { signal }),
  });

export const useRead = <Name extends EndpointName>(name: Name, address: AddressOf<Name>) =>
  useQuery(readOf(name, address));

type PagedName = {
  [Name in EndpointName]: ReplyOf<Name> extends Page<unknown> ? Name : never;
}[EndpointName];

type ItemOf<Name extends PagedName> = ReplyOf<Name> extends Page<infer Item> ? Item : never;

export interface Pages<Item> {
  items: Item[];
  total?: number;
}

/** A list's pages so far, joined. The old rows stay in view while a new filter loads. */
export const usePages = <Name extends PagedName>(name: Name, address: AddressOf<Name>) =>
  useInfiniteQuery({
    queryKey: [name, address, 'pages'],
    initialPageParam: '',
    async queryFn({ pageParam, signal }) {
      const given = { ...address, query: { ...(address.query as object), after: pageParam } };
      const page: unknown = await call(name, given as CallOf<Name, Blob>, { signal });
      return page as Page<ItemOf<Name>> & { total?: number };
    },
    getNextPageParam: (page) => page.next,
    select: ({ pages }): Pages<ItemOf<Name>> => ({
      items: pages.flatMap((page) => page.items),
      total: pages[0]?.total,
    }),
    placeholderData: keepPreviousData,
  });

/** A change on the server. Everything in view is read again after it, even after a refusal. */
export const useChange = <Reply, Input = void>(
  action: (input: Input) => Promise<Reply>,
  onDone?: (reply: Reply, input: Input) => void,
) =>
  useMutation({
    mutationFn: (input: Input) => action(input),
    onSuccess: onDone,
    onSettled: () => void queryClient.invalidateQueries(),
  });
