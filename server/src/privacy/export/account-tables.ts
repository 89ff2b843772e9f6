import type { Grant, MailKind, Role } from '@toeboard/domain';
import type { AuditEntry, PersonStatus } from '@toeboard/domain/admin';
import type { QueryResultRow } from 'pg';
import { ENTRY_JSON } from '../../audit/entry-json';
import { lookup, statement, type Db } from '../../database/statements';
import { yesOrNo, type Cell, type Column, type Table } from '../../exports/table';
import { wallClock } from '../../exports/wall-clock';
import type { Words } from '../../locales/words';
import { STATUS_SQL } from '../../people/sql';
import { inPages } from '../work';

export const titled =
  (name: keyof Words['plain']['privacy']['columns']) =>
  ({ plain }: Words) =>
    plain.privacy.columns[name];

const inUtc = wallClock('UTC');
const UTC_COLUMN = { title: 'timeZone', value: (): Cell => 'UTC' } as const;

/** `select` takes the person's id. It names each column that it reads, so that no secret slips in. */
function tableOf<Row extends QueryResultRow>(select: string, columns: Column<Row>[]) {
  const read = statement<Row>(select);
  return async (db: Db, id: string): Promise<Table> => ({ columns, pages: [await read(db, id)] });
}

type Profile = Record<'id' | 'name' | 'email' | 'locale', string> & {
  former_names: string[] | null;
  role: Role;
  admin: boolean;
  status: PersonStatus;
  muted: MailKind[] | null;
};

const profile = tableOf<Profile>(
  `select id, name, former_names, email, role, admin, locale, ${STATUS_SQL} as status,
     (select muted from mail_settings where user_id = u.id)
   from users u where id = $1`,
  [
    { title: 'name', value: ({ name }) => name },
    { title: titled('formerNames'), value: (row) => row.former_names?.join('; ') },
    { title: 'email', value: ({ email }) => email },
    { title: titled('role'), value: ({ role }, { plain }) => plain.terms.role[role] },
    { title: titled('admin'), value: ({ admin }, words) => yesOrNo(words, admin) },
    { title: 'status', value: ({ status }, { plain }) => plain.privacy.status[status] },
    { title: titled('language'), value: ({ locale }) => locale },
    {
      title: titled('mutedMail'),
      value: ({ muted }, { plain }) => muted?.map((kind) => plain.terms.mailKind[kind]).join('; '),
    },
    { title: 'personId', value: ({ id }) => id },
  ],
);

const memberships = tableOf<{ code: string; name: string; grants: Grant[] }>(
  'select code, name, grants from members join projects on id = project_id where user_id = $1 order by code',
  [
    { title: 'projectCode', value: ({ code }) => code },
    { title: 'project', value: ({ name }) => name },
    {
      title: titled('grants'),
      value: ({ grants }, { plain }) =>
        grants.map((grant) => plain.privacy.grant[grant]).join('; '),
    },
  ],
);

type Phone = Record<'id' | 'name' | 'drafts' | 'unsent', Cell> & { last_sync_at: Date | null };

const phones = tableOf<Phone>(
  `select id, name, last_sync_at, held -> 'drafts' as drafts, jsonb_array_length(held -> 'writes') as unsent
   from devices where user_id = $1 order by last_sync_at`,
  [
    { title: titled('phone'), value: ({ name }) => name },
    { title: titled('lastSync'), value: (row) => inUtc(row.last_sync_at) },
    UTC_COLUMN,
    { title: titled('drafts'), value: ({ drafts }) => drafts },
    { title: titled('unsent'), value: ({ unsent }) => unsent },
    { title: titled('phoneId'), value: ({ id }) => id },
  ],
);

interface SignIn {
  device_id: string | null;
  created_at: Date | null;
  expires_at: Date;
  ended: boolean;
}

const signIns = tableOf<SignIn>(
  `select device_id, created_at, expires_at, ended from sessions where user_id = $1
   union all select null, null, expires_at, false from console_sessions where user_id = $1
   order by created_at`,
  [
    {
      title: 'where',
      value: (row, { plain }) => plain.privacy.columns[row.device_id ? 'phone' : 'console'],
    },
    { title: 'at', value: (row) => inUtc(row.created_at) },
    { title: titled('lapsesAt'), value: (row) => inUtc(row.expires_at) },
    UTC_COLUMN,
    { title: titled('ended'), value: ({ ended }, words) => yesOrNo(words, ended) },
    { title: titled('phoneId'), value: (row) => row.device_id },
  ],
);

type EntryKey = { journal_id: string; position: number };
type Journalled = { entry: AuditEntry; code: string | null };

const selectEntryKeys = statement<EntryKey>(`
  select journal_id, position from journal_entries
  where actor_id = $1 or (subject_id = $1 and changes_set_up(action)) order by at, journal_id, position`);

const selectEntries = lookup<EntryKey, Journalled>(
  'journal_id uuid, position integer',
  `select ${ENTRY_JSON} as entry, (select code from projects where id = e.journal_id)
   from journal_entries e where e.journal_id = wanted.journal_id and e.position = wanted.position`,
);

const journalColumns: Column<Journalled>[] = [
  { title: 'at', value: ({ entry }) => inUtc(entry.at) },
  UTC_COLUMN,
  { title: 'by', value: ({ entry }) => entry.actorName },
  { title: titled('action'), value: ({ entry }) => entry.action },
  { title: 'what', value: ({ entry }) => entry.subject.name },
  { title: 'projectCode', value: ({ code }) => code },
  { title: 'reference', value: ({ entry }) => entry.subject.reference },
  { title: titled('hash'), value: ({ entry }) => entry.hash },
];

async function journal(db: Db, id: string): Promise<Table> {
  const keys = await selectEntryKeys(db, id);
  async function* pages() {
    for (const page of inPages(keys)) yield selectEntries(db, page);
  }
  return { columns: journalColumns, pages: pages() };
}

/** By the name of their file. */
export const accountTables = { profile, memberships, phones, 'sign-ins': signIns, journal };
