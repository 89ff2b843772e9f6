import { idSchema, sha256Schema } from '@toeboard/domain';
import { z } from 'zod';
import { statement, type Db } from '../database/statements';
import { snapshot } from '../database/transactions';
import { genesisHash } from '../journal/journal';
import type { FileBackend } from '../services';
import { verifyFiles } from './files';
import { verifyJournal } from './journals';
import { counted } from './words';

/** Reads what `anchorOf` writes. */
export const anchorSchema = z
  .string()
  .transform((text) => text.split(':'))
  .pipe(
    z.tuple([
      idSchema,
      z
        .string()
        .regex(/^\d{1,9}$/)
        .transform(Number),
      sha256Schema,
    ]),
  );
type Anchor = z.output<typeof anchorSchema>;

const FAULTS_SHOWN = 100;

const selectJournals = statement<{ id: string; name: string; kept: boolean }>(`
  select id, name, exists (select from journals where id = owner.id) as kept from (
    select id, name from organisations union all
    select p.id, o.name || ', ' || p.code from projects p join organisations o on o.id = p.org_id
  ) owner order by name`);

const selectHash = statement<{ hash: string }>(
  'select hash from journal_entries where journal_id = $1 and position = $2',
);

// These explain every change to stored work, so the operator should know of each.
const selectAnonymisings = statement<{ line: string }>(`
  select format('Anonymised on %s, as %s. Entries: %s.', left(iso_instant(begun_at), 10), label,
    (select count(*) from redactions where anonymisation_id = id)) as line
  from anonymisations order by begun_at`);

async function passesThrough(db: Db, [id, position, hash]: Anchor) {
  return (
    hash === (position === 0 ? genesisHash(id) : (await selectHash(db, id, position))[0]?.hash)
  );
}

/** Gives what to print when all is well, and throws the faults when it is not. It changes nothing. */
export async function verify(backend: FileBackend, anchor?: Anchor) {
  const { pool } = backend;
  const shown: string[] = [];
  let [faults, entries, files] = [0, 0, 0];
  function note(fault: string) {
    if ((faults += 1) <= FAULTS_SHOWN) shown.push(fault);
  }

  if (anchor && !(await passesThrough(pool, anchor)))
    note('The journal no longer holds the anchor’s history.');
  const journals = await selectJournals(pool);
  for (const { id, name, kept } of journals) {
    const report = (fault: string) => note(`${name}: ${fault}.`);
    if (kept) entries += await snapshot(pool, (db) => verifyJournal(db, id, report));
    else report('its journal is gone');
    files += await verifyFiles(backend, id, report);
  }

  const checked = `Journals: ${journals.length}. Entries: ${entries}. Files: ${files}.`;
  if (faults > 0)
    throw new Error([...shown, '', checked, `Found ${counted(faults, 'fault')}.`].join('\n'));
  const history = anchor
    ? 'The journal still holds the anchor’s history.'
    : 'A journal that was rebuilt whole would pass too. To rule that out, give --anchor from an earlier audit pack.';
  const anonymised = (await selectAnonymisings(pool)).map(({ line }) => line);
  const verdict = 'The stored work and files agree with the journals.';
  return [...anonymised, checked, verdict, history].join('\n');
}
