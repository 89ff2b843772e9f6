import { defectStatusSchema, recordStatusSchema } from '@toeboard/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { listedKinds, type RecordFilter } from '~/services/records/filters';

const PARAMS = ['type', 'status', 'mine', 'assignedToMe', 'asset'] as const;
type Link = Partial<Record<(typeof PARAMS)[number], string>>;

const among = <Option extends string>(options: readonly Option[], list: string | undefined) =>
  options.filter((option) => String(list).split(',').includes(option));

const filterOf = (link: Link): RecordFilter => ({
  kinds: among(listedKinds, link.type),
  statuses: among([...recordStatusSchema.options, ...defectStatusSchema.options], link.status),
  mine: Boolean(link.mine),
  assignedToMe: Boolean(link.assignedToMe),
  assetId: link.asset,
});

/** The search and the filters. A link to Records replaces all of them. */
export function useFilter() {
  const link = useLocalSearchParams<Link>();
  const linkKey = PARAMS.flatMap((name) => (link[name] ? `${name}=${link[name]}` : [])).join();
  const [followedKey, setFollowedKey] = useState('');
  const [filter, setFilter] = useState<RecordFilter>({});

  if (linkKey !== followedKey) {
    setFollowedKey(linkKey);
    if (linkKey) setFilter(filterOf(link));
  }

  function change(next: RecordFilter) {
    setFilter(next);
    // Forgetting the link lets the same one be followed again.
    if (linkKey) router.setParams(Object.fromEntries(PARAMS.map((name) => [name, undefined])));
  }

  return [filter, change] as const;
}
