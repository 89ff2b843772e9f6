import type { PullPage, User } from '@toeboard/domain';
import { assetFeed } from '../assets/sql';
import { clockEventFeed } from '../clock/feed';
import type { Db } from '../database/statements';
import { defectFeed } from '../defects/feed';
import { documentFeed } from '../documents/sql';
import { genesisHash } from '../journal/journal';
import { findPlaces } from '../journal/places';
import { onceAnonymised } from '../privacy/sql';
import { removalFeed } from '../projects/removals';
import { selectProjectsJson } from '../projects/sql';
import { recordFeed } from '../records/feed';
import { templateFeed } from '../templates/feed';
import { correctionFeed } from '../timesheets/feed';
import { encodeCursor, fingerprintOf, grantBits, type Cursor, type Mark } from './cursor';
import type { Head, Heads } from './heads';
import { Room, stage, type Lists } from './stage';

const PAGE_BYTES = 1024 * 1024;
// Few enough that their rows usually fit a page, which would otherwise leave out the newest.
const LATEST_ENTRIES = 400;

const LIST_NAMES = [
  'projects',
  'templates',
  'assets',
  'documents',
  'records',
  'defects',
  'clockEvents',
  'shiftCorrections',
  'removals',
] as const;

// Set-up comes first, for every project, so that capture works while history loads.
const stages = [
  { of: 'organisation', moves: 'trailing', read: stage(templateFeed) },
  { of: 'projects', moves: 'position', read: stage(assetFeed, documentFeed, removalFeed) },
  {
    of: 'projects',
    moves: 'trailing',
    read: stage(
      recordFeed,
      defectFeed,
      clockEventFeed,
      correctionFeed,
      onceAnonymised(clockEventFeed, 'clockEvent'),
      onceAnonymised(correctionFeed, 'correction'),
    ),
  },
] as const;

/** One journal's end, and how far the phone has read it. */
interface Reading<Of extends Head = Head> {
  head: Of;
  mark: Mark;
  fromNothing: boolean;
}

function readingOf<Of extends Head>(head: Of, earlier: Mark | undefined): Reading<Of> {
  const grants = grantBits(head.grants);
  if (earlier?.grants === grants) return { head, mark: { ...earlier }, fromNothing: false };
  const mark = {
    number: head.number,
    grants,
    position: 0,
    trailing: 0,
    hash: genesisHash(head.id),
  };
  return { head, mark, fromNothing: true };
}

/** One page of a pull. It starts empty, at the cursor's place, and `fill` moves it on. */
export class Page {
  private readonly user: User;
  private readonly fingerprint: string;
  private readonly organisation: [Reading];
  private readonly projects: Reading<Heads['projects'][number]>[];
  private readonly readings: Reading[];
  private readonly lists: Lists = {};

  constructor({ user, organisation, projects }: Heads & { user: User }, cursor: Cursor | null) {
    this.user = user;
    this.fingerprint = fingerprintOf(user);
    const marks = new Map(cursor?.marks.map((mark) => [mark.number, mark]));
    this.organisation = [readingOf(organisation, marks.get(organisation.number))];
    if (cursor?.fingerprint !== this.fingerprint) marks.clear();
    this.projects = projects.map((head) => readingOf(head, marks.get(head.number)));
    this.readings = [...this.organisation, ...this.projects];
  }

  /** Every mark is at its journal's end, so there is nothing to send and nothing to verify. */
  get upToDate() {
    return this.readings.every(
      ({ head, mark, fromNothing }) =>
        !fromNothing && mark.trailing === head.position && head.hash.startsWith(mark.hash),
    );
  }

  get remaining() {
    return this.readings.reduce((sum, { head, mark }) => sum + head.position - mark.trailing, 0);
  }

  /** `db` must be the snapshot that the heads were read in. */
  async fill(db: Db, items: number, latestOf?: string) {
    const room = new Room(items, PAGE_BYTES);
    await this.addProjects(db, room);
    for (const { of, moves, read } of stages) {
      if (latestOf && of === 'projects' && moves === 'trailing') {
        // No mark moves, so these rows come again in their turn.
        const latest = this.latestSpans(latestOf, Math.min(items, LATEST_ENTRIES));
        Object.assign(this.lists, (await read(db, this.user, latest, room)).lists);
        break;
      }
      const wanted = this[of].map(({ head, mark }) => ({
        journalId: head.id,
        after: mark[moves],
        through: head.position,
      }));
      const { lists, spans, finished } = await read(db, this.user, wanted, room);
      const reached = new Map(spans.map(({ journalId, through }) => [journalId, through]));
      for (const { head, mark } of this[of]) mark[moves] = reached.get(head.id) ?? mark[moves];
      Object.assign(this.lists, lists);
      if (!finished) break;
    }
    await this.rehashMarks(db);
  }

  private latestSpans(projectId: string, entries: number) {
    return this.projects
      .filter(({ head }) => head.id === projectId)
      .map(({ head, mark }) => ({
        journalId: head.id,
        after: Math.max(mark.trailing, head.position - entries),
        through: head.position,
      }));
  }

  private async addProjects(db: Db, room: Room) {
    const [{ head, mark }] = this.organisation;
    const changed = this.projects
      .filter((project) => project.fromNothing || project.head.changedAt > mark.position)
      .map((project) => project.head.id);
    mark.position = head.position;
    if (changed.length === 0) return;
    const rows = await selectProjectsJson(db, changed, this.user.id);
    this.lists.projects = rows.map(({ json }) => json);
    for (const { json } of rows) room.take(json.length);
  }

  private async rehashMarks(db: Db) {
    const midway = this.readings.filter(({ head, mark }) => mark.position < head.position);
    const points = midway.map(({ mark }) => mark);
    const places = await findPlaces(db, this.user.orgId, points);
    const hashes = new Map(places.map(({ number, hash }) => [number, hash]));
    for (const { head, mark } of this.readings) {
      mark.hash =
        mark.position < head.position ? (hashes.get(mark.number) ?? mark.hash) : head.hash;
    }
  }

  /** The text of a `PullPage`. Entities go out as PostgreSQL wrote them. */
  toText(restored: boolean, nowMs: number): string {
    const { user, fingerprint, readings, projects, remaining } = this;
    const summary: Omit<PullPage, (typeof LIST_NAMES)[number]> = {
      cursor: encodeCursor({ fingerprint, marks: readings.map(({ mark }) => mark) }),
      more: remaining > 0,
      remaining,
      serverTime: new Date(nowMs).toISOString(),
      restored,
      user,
      projectIds: projects.map(({ head }) => head.id),
      resetProjectIds: projects.filter((each) => each.fromNothing).map(({ head }) => head.id),
    };
    const lists = LIST_NAMES.map((name) => `"${name}":[${this.lists[name]?.join() ?? ''}]`);
    return `${JSON.stringify(summary).slice(0, -1)},${lists.join()}}`;
  }
}
