import {
  documentRefusal,
  limits,
  mayView,
  pullPageSchema,
  seesCrewClockEvents,
  type PullPage,
  type PullQuery,
  type User,
} from '@toeboard/domain';
import { accessTo, isInHistory, latestReceipt, type Tables } from './tables';

interface Cursor {
  /** The end of the journal when the page was read. */
  receipt?: string;
  setUp: number;
  projects: Record<string, { position: number; access: string }>;
}

const seesHoursOf = (access, { userId }) =>
  userId === access.userId ? mayView(access, 'clock') : seesCrewClockEvents(access);

const mayPull = {
  assets: (access) => mayView(access, 'assetCheck'),
  documents: (access) => !documentRefusal(access),
  records: (access, record) => mayView(access, record.kind),
  defects: (access) => mayView(access, 'defect'),
  clockEvents: seesHoursOf,
  shiftCorrections: seesHoursOf,
  removals: () => true,
};

export function pull(tables: Tables, user: User, query: PullQuery, serverTime: string): PullPage {
  const start: Cursor = { setUp: 0, projects: {} };
  const given: Cursor = query.since ? JSON.parse(query.since) : start;
  const receipts = [given.receipt, ...(query.receipts?.split(',') ?? [])];
  const restored = receipts.some((receipt) => receipt && !isInHistory(tables, receipt));
  const from = restored ? start : given;

  const projects = [...tables.projects.values()].filter(({ members }) => members.has(user.id));
  const fingerprint = (id: string) => JSON.stringify(accessTo(tables, user, id));
  const isReset = (id: string) => from.projects[id]?.access !== fingerprint(id);
  const readUpTo = new Map(
    projects.map(({ id }) => [id, isReset(id) ? 0 : from.projects[id].position]),
  );

  const changes = Object.entries(mayPull)
    .flatMap(([list, isVisible]) =>
      [...tables[list].values()]
        .filter((row) => row.position > (readUpTo.get(row.projectId) ?? Infinity))
        .filter((row) => isVisible(accessTo(tables, user, row.projectId), row))
        .map((row) => ({ list, row })),
    )
    .sort((a, b) => a.row.position - b.row.position);
  const { limit = limits.pullPageItems, latestOf } = query;
  const page = latestOf
    ? changes.filter(({ row }) => row.projectId === latestOf).slice(-limit)
    : changes.splice(0, limit);
  const reached = changes.length > 0 ? changes[0].row.position - 1 : tables.journal.length;

  const lists = Object.keys(mayPull).map((name) => [
    name,
    page
      .filter(({ list }) => list === name)
      .map(({ row }) => (row.authorId === user.id ? row : { ...row, conflicts: undefined })),
  ]);
  const positions = [...readUpTo].map(([id, position]) => [
    id,
    { position: Math.max(position, reached), access: fingerprint(id) },
  ]);
  return pullPageSchema.parse({
    ...Object.fromEntries(lists),
    cursor: JSON.stringify({
      receipt: latestReceipt(tables),
      setUp: tables.journal.length,
      projects: Object.fromEntries(positions),
    } satisfies Cursor),
    more: changes.length > 0,
    remaining: changes.length,
    serverTime,
    restored,
    user,
    projectIds: [...readUpTo.keys()],
    resetProjectIds: [...readUpTo.keys()].filter(isReset),
    templates: [...tables.templates.values()].filter(({ position }) => position > from.setUp),
    projects: projects
      .filter(({ id, position }) => position > from.setUp || isReset(id))
      .map(({ members, ...project }) => ({
        ...project,
        ...members.get(user.id),
        memberIds: [...members.keys()],
        schedules: [...tables.schedules.values()].filter(
          ({ projectId }) => !projectId || projectId === project.id,
        ),
        roster: [...tables.users.values()].filter(({ id, active }) => active && members.has(id)),
      })),
  });
}
