import type { User } from '@toeboard/domain';
import { statement, type Db } from '../database/statements';
import { VIEWER_SQL, viewerValues, type Feed } from './feeds';

/** A stretch of one journal: past `after`, up to and including `through`. */
export interface Span {
  journalId: string;
  after: number;
  through: number;
}

/** What is left of a page. It always has room for a first item, however large. */
export class Room {
  private empty = true;

  constructor(
    public items: number,
    private bytes: number,
  ) {}

  fits(bytes: number) {
    return this.empty || (this.items > 0 && bytes <= this.bytes);
  }

  take(bytes: number) {
    this.empty = false;
    this.items = Math.max(0, this.items - 1);
    this.bytes -= bytes;
  }
}

/** The JSON of each entity, by the name of its list. */
export type Lists = Partial<Record<Feed['list'], string[]>>;

const SPANS_SQL = `${VIEWER_SQL},
  unnest($8::uuid[], $9::integer[], $10::integer[]) with ordinality span (id, after, through, turn)`;

const spanValues = (spans: readonly Span[]) => [
  spans.map(({ journalId }) => journalId),
  spans.map(({ after }) => after),
  spans.map(({ through }) => through),
];

const rowsOf = ({ table, journalColumn, visible }: Feed) => `
  from ${table} e where e.${journalColumn ?? 'project_id'} = span.id
    and e.position > span.after and e.position <= span.through and (${visible})
  order by e.position`;

const unread = ({ after, through }: Span) => through > after;

/**
 * Reads several feeds together, in journal order. It first sizes up what is there, and then builds
 * JSON only for what fits. It gives back the spans, each cut short where the page filled up.
 */
export function stage(...feeds: Feed[]) {
  const sizes = feeds.map(
    (feed, index) =>
      `(select ${index} as feed, e.position, ${feed.bytes} as bytes ${rowsOf(feed)} limit $11)`,
  );
  const selectSizes = statement<Record<'turn' | 'feed' | 'position' | 'bytes', number>>(`
    select span.turn::integer, change.* from ${SPANS_SQL},
      lateral (select * from (${sizes.join(' union all ')}) any_feed order by position limit $11) change
    order by span.turn, change.position limit $11`);
  const readers = feeds.map((feed) => ({
    list: feed.list,
    select: statement<{ json: string }>(`
      select entity.json from ${SPANS_SQL},
        lateral (select (${feed.json})::text as json ${rowsOf(feed)}) entity`),
  }));

  async function cutToFit(db: Db, viewer: unknown[], spans: Span[], room: Room) {
    const needed = new Set<number>();
    for (const change of await selectSizes(db, ...viewer, ...spanValues(spans), room.items + 1)) {
      if (!room.fits(change.bytes)) {
        spans.slice(change.turn - 1).forEach((span, index) => {
          span.through = index === 0 ? change.position - 1 : span.after;
        });
        return { needed, finished: false };
      }
      room.take(change.bytes);
      needed.add(change.feed);
    }
    return { needed, finished: true };
  }

  return async (db: Db, user: User, wanted: readonly Span[], room: Room) => {
    const spans = wanted.filter(unread).map((span) => ({ ...span }));
    const lists: Lists = {};
    if (spans.length === 0) return { lists, spans, finished: true };

    const viewer = viewerValues(user);
    const { needed, finished } = await cutToFit(db, viewer, spans, room);
    const values = [...viewer, ...spanValues(spans.filter(unread))];
    await Promise.all(
      readers
        .filter((_, feed) => needed.has(feed))
        .map(async ({ list, select }) => {
          // pg's result lingers until a full garbage collection, and would keep its rows until then.
          const rows = (await select(db, ...values)).splice(0);
          (lists[list] ??= []).push(...rows.map(({ json }) => json));
        }),
    );
    return { lists, spans, finished };
  };
}
