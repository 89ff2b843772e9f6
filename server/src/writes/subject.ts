import type { Access, Arrival, ErrorCode, Frozen, Media, WriteType } from '@toeboard/domain';
import type { z } from 'zod';
import type { Author } from '../auth/callers';
import type { Db } from '../database/statements';
import type { Journal, Journals } from '../journal/journal';
import type { Standing } from '../projects/sql';
import type { FirstStoring } from './vouchers';

export interface AnyBody {
  id: string;
  /** A record's. */
  kind?: string;
  media?: Media[] | null;
}

/** One well-formed write. */
export interface Item<Body extends AnyBody = AnyBody> {
  author: Author;
  body: Body;
  frozen: Frozen;
  arrival: Arrival;
  voucher: string | undefined;
}

/** A write that has passed the access checks and is no replay. */
export interface Admitted<Body extends AnyBody = AnyBody> extends Item<Body> {
  projectId: string;
  standing: Standing;
  journal: Journal;
  /** When the person acted, on the server's clock. */
  actedAt: Date;
  receivedAt: Date;
  takenIn: boolean;
  /** Set when it is resent after a restore lost it. */
  first: FirstStoring | null;
  takeReference(): number;
}

export interface Verdict {
  /** The record, defect, clock event or asset that the write belongs to. */
  ownerId: string;
  /** Why it is kept without taking effect. */
  conflict?: ErrorCode;
  /** Makes the change in memory, and gives the owner's reference. It cannot refuse. */
  apply(position: number, journals: Journals): number | null;
}

/** What a subject knows during one transaction. Each item sees the effects of those before it. */
export interface Batch<Body extends AnyBody> {
  refusal(body: Body, access: Access | null, replay: boolean): ErrorCode | null;
  /** Throws a `Refusal`, or says what to do. It changes nothing. */
  judge(item: Admitted<Body>): Verdict;
  /** Starts all of its statements at once, so that they share a round trip. */
  save(db: Db): Promise<unknown>;
}

/** What differs between the kinds of write. */
export interface Subject<Body extends AnyBody> {
  type: WriteType;
  schema: z.ZodType<Body>;
  /** Where an id can be used only once, the table that holds those used. */
  singleUseTable?: string;
  /** What the files that it names belong to. */
  filesOf?: 'record' | 'defect';
  deviceTime(body: Body): string | null | undefined;
  /** Each item's project, or nothing where what it follows is missing. Runs before any lock. */
  locate(db: Db, bodies: Body[]): Located | Promise<Located>;
  /** Reads all that these items need, with their journals locked. */
  open(db: Db, items: Item<Body>[]): Batch<Body> | Promise<Batch<Body>>;
}

interface Located {
  projectIds: (string | undefined)[];
  /** Other projects that these items may change. */
  alsoLock?: string[];
}

export const journalsOf = ({ projectIds, alsoLock = [] }: Located) =>
  [...new Set([...projectIds, ...alsoLock])].filter((id) => id !== undefined);

/** Each sender, with the project that their work was found to belong to. */
export const standingsNeeded = (sent: { author: Author }[], projectIds: Located['projectIds']) =>
  sent.flatMap(({ author }, index) => {
    const project_id = projectIds[index];
    return project_id ? { user_id: author.user.id, project_id } : [];
  });

export const inNamedProject = (_db: Db, bodies: { projectId: string }[]): Located => ({
  projectIds: bodies.map(({ projectId }) => projectId),
});

/** For writes that follow a record or a defect, and so belong to its project. */
export const inProjectOf =
  <Body>(
    find: (db: Db, ids: string[]) => Promise<Map<string, { project_id: string }>>,
    parentId: (body: Body) => string,
  ) =>
  async (db: Db, bodies: Body[]): Promise<Located> => {
    const ids = bodies.map(parentId);
    const parents = await find(db, ids);
    return { projectIds: ids.map((id) => parents.get(id)?.project_id) };
  };

// Room for the names, times and history that the server adds.
const ADDED_BYTES = 600;

/** How much a write adds to its owner in a pull. */
export const pulledBytes = ({ frozen }: Item) => frozen.bytes + ADDED_BYTES;

/** The columns with which a record and a defect both begin. It takes a reference. */
export const firstColumns = (item: Admitted, position: number) => ({
  id: item.body.id,
  org_id: item.author.user.orgId,
  project_id: item.projectId,
  reference: item.takeReference(),
  author_id: item.author.user.id,
  received_at: item.receivedAt,
  taken_in: item.takenIn,
  bytes: pulledBytes(item),
  position,
});

export type FirstColumns = ReturnType<typeof firstColumns>;
