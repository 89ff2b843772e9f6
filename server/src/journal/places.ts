import { lookup, type Db } from '../database/statements';
import type { Place } from './journal';

/** SQL for the `Place` of a row that has `project_id` and `position`. */
export const placeSql = (row: string) => `(
  select json_build_object('number', j.number, 'position', e.position, 'hash', e.hash)
  from journal_entries e join journals j on j.id = e.journal_id
  where e.journal_id = ${row}.project_id and e.position = ${row}.position)`;

type Point = Omit<Place, 'hash'>;

const selectPlaces = lookup<Point & { org_id: string }, Place>(
  'org_id uuid, number integer, position integer',
  `select wanted.number, e.position, e.hash from journal_entries e
   where e.position = wanted.position and e.journal_id =
     (select j.id from journals j where j.org_id = wanted.org_id and j.number = wanted.number)`,
);

export function findPlaces(db: Db, orgId: string, points: readonly Point[]) {
  const keys = points.map(({ number, position }) => ({ org_id: orgId, number, position }));
  return selectPlaces(db, keys);
}

/** Whether history passes through all of these. Their hashes may be shortened. */
export async function historyHolds(db: Db, orgId: string, places: readonly Place[]) {
  const keyOf = ({ number, position }: Point) => `${number}.${position}`;
  const started = places.filter(({ position }) => position > 0);
  const stored = await findPlaces(db, orgId, started);
  const hashes = new Map(stored.map((place) => [keyOf(place), place.hash]));
  return started.every((place) => hashes.get(keyOf(place))?.startsWith(place.hash));
}
