import type { Setup } from '~/models/cache';
import type { Draft, OutboxItem } from '~/models/outbox';
import type { SyncLogEntry } from '~/models/sync-log';
import { syncStateOf, type OutboxItems } from '~/services/outbox/delivery';

type Heading = 'attention' | 'stranded' | 'waiting' | 'activity';

export type LogRow = { key: string } & (
  | { type: 'heading'; heading: Heading }
  | { type: 'item'; item: OutboxItem }
  | { type: 'draft'; item: OutboxItem; draft: Draft }
  | { type: 'entry'; entry: SyncLogEntry }
);

const under = (heading: Heading, rows: LogRow[]): LogRow[] =>
  rows.length > 0 ? [{ type: 'heading', key: heading, heading }, ...rows] : [];

const placeInQueue = ({ writes }: OutboxItem) => writes[0]?.order ?? 0;

/** What needs the person, then what waits in the order it will go, then what has happened. */
export function logRows(
  items: OutboxItems,
  entries: readonly SyncLogEntry[],
  projects: Setup['projects'],
): LogRow[] {
  const queued = [...items.values()].sort((a, b) => placeInQueue(a) - placeInQueue(b));
  const inState = (state: ReturnType<typeof syncStateOf>) =>
    queued
      .filter(({ writes }) => syncStateOf(writes) === state)
      .map((item): LogRow => ({ type: 'item', key: item.id, item }));
  const stranded = queued.flatMap((item): LogRow[] =>
    item.draft && projects?.every(({ id }) => id !== item.projectId)
      ? [{ type: 'draft', key: item.draft.editId, item, draft: item.draft }]
      : [],
  );
  return [
    ...under('attention', [...inState('refused'), ...inState('conflict')]),
    ...under('stranded', stranded),
    ...under('waiting', inState('pending')),
    ...under(
      'activity',
      entries.map((entry, index) => ({
        type: 'entry',
        key: String(entries.length - index),
        entry,
      })),
    ),
  ];
}
