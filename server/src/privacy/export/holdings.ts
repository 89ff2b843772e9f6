import type { Printable } from '@toeboard/domain';
import { statement, type Db } from '../../database/statements';
import { wallClock } from '../../exports/wall-clock';
import { partsOf } from '../details';
import type { Sought } from '../names';
import { findWork, type Work } from '../work';

/** A record or a defect that the person has a part in. */
export interface Folder extends Printable {
  authored: boolean;
  /** Of their own writes. */
  positions: number[];
  signatureIds: string[];
}

interface Site {
  id: string;
  number: number;
  code: string;
  name: string;
  timeZone: string;
  end: number;
}

/** Where one project holds something of a person's. It has no content, so it stays small. */
export interface Holding extends Site {
  onSite: ReturnType<typeof wallClock>;
  positions: Partial<Record<Work['type'], number[]>>;
  folders: Map<number, Folder>;
}

const selectSites = statement<Site>(`
  select id, number, code, name, time_zone as "timeZone", j.position as end
  from projects p join journals j using (id) where p.org_id = $1 order by number`);

function note({ positions, folders }: Holding, person: Sought, work: Work) {
  const { type, position, reference, owner_id: id } = work;
  (positions[type] ??= []).push(position);
  if (reference === null || type === 'review') return;

  const kind = type === 'record' ? work.body.kind : 'defect';
  const empty: Folder = { id, kind, reference, authored: false, positions: [], signatureIds: [] };
  const folder = folders.get(reference) ?? empty;
  folders.set(reference, folder);
  if (type === 'record') folder.signatureIds.push(...partsOf(person, work).signatureIds);
  if (work.author_id !== person.id) return;
  folder.positions.push(position);
  folder.authored ||= type !== 'defectEvent';
}

export async function findHoldings(db: Db, person: Sought, signal: AbortSignal) {
  const holdings = (await selectSites(db, person.org_id)).map((site): Holding => ({
    ...site,
    onSite: wallClock(site.timeZone),
    positions: {},
    folders: new Map(),
  }));
  for (const holding of holdings) {
    for await (const page of findWork(db, person, holding.id, holding.end)) {
      signal.throwIfAborted();
      for (const work of page) note(holding, person, work);
    }
  }
  return holdings;
}
