import { searchable } from '@toeboard/domain';
import { statement, type Db } from '../database/statements';
import { sha256 } from '../hashing';

/** Someone to look for in the work. A visitor's id matches nothing. */
export interface Sought {
  id: string;
  org_id: string;
  name_hashes: string[];
  /** The `Signings` that an admin ticked. Null for a visitor, who is anyone of that name. */
  signings: string[] | null;
  /** In a record that was started after this, the name is someone else's. */
  begun_at: Date;
}

// The phone drops the commas from a name that it lists as an operative.
export const nameHash = (orgId: string, name: string) =>
  sha256([orgId, ...(searchable(name).match(/[^\s,]+/g) ?? [])].join(' '));

const selectNames = statement<{ id: string; name: string }>(
  'select id, unnest(former_names || name) as name from users where org_id = $1',
);

/** Without a name, it takes those of the account. One that anyone else has had is left out. */
export async function seek(
  db: Db,
  person: Omit<Sought, 'name_hashes'>,
  name?: string,
): Promise<Sought> {
  const hashOf = (named: { name: string }) => nameHash(person.org_id, named.name);
  const everyone = await selectNames(db, person.org_id);
  const own = name ? [{ name }] : everyone.filter(({ id }) => id === person.id);
  const others = new Set(everyone.filter(({ id }) => id !== person.id).map(hashOf));
  return { ...person, name_hashes: own.map(hashOf).filter((hash) => !others.has(hash)) };
}
