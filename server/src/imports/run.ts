import type { User } from '@toeboard/domain';
import {
  IMPORT_ROWS_SHOWN,
  type ImportField,
  type ImportOptions,
  type ImportReport,
  type ImportRow,
} from '@toeboard/domain/admin';
import type { Db } from '../database/statements';
import { changeSetUp } from '../journal/set-up-change';
import { visibleProjects } from '../projects/visible';
import { found } from '../refusal';
import type { Backend } from '../services';
import { projectFinder, RowCheck } from './cells';
import type { Entry, readEntries } from './layout';
import type { Register } from './registers';

// Each chunk holds its projects' journals, and so their phones, for one short commit.
const CHUNK_ROWS = 500;

interface Judged<Item> extends ImportRow {
  /** Absent when the cell that holds it is at fault. */
  key: string | undefined;
  item: Item | null;
}

interface Job<Item> {
  register: Register<Item>;
  admin: User;
  options: ImportOptions;
  commit: boolean;
}

/** Judges rows by the file alone, in its order. */
function createJudge<Item>({ register, options }: Job<Item>, newCheck: () => RowCheck) {
  const firstRows = new Map<string, number>();

  return ({ row, values, slipped }: Entry): Judged<Item> => {
    const check = newCheck();
    const item = register.read(values, check, options);
    const { problems } = check;
    const keyIsSound = !slipped && !problems.some(({ field }) => field === register.key);
    const key = keyIsSound ? check.values[register.key] : undefined;
    const otherRow = key && firstRows.get(key.toLowerCase());
    if (slipped) problems.push({ field: null, code: 'extra_cells' });
    if (otherRow) problems.push({ field: register.key, code: 'repeated', otherRow });
    if (key && problems.length === 0) firstRows.set(key.toLowerCase(), row);
    const outcome = problems.length > 0 ? 'wrong' : 'new';
    return { row, outcome, values: check.values, problems, key, item };
  };
}

async function markTaken<Item>(db: Db, { register, admin }: Job<Item>, rows: Judged<Item>[]) {
  const keys = rows.flatMap(({ key }) => (key ? { key, org_id: admin.orgId } : []));
  const owners = new Map((await register.findOwners(db, keys)).map((one) => [one.key, one.org_id]));
  for (const row of rows) {
    const owner = owners.get(row.key ?? '');
    // An earlier chunk may have just added the row that this one repeats.
    if (!owner || row.problems.some(({ code }) => code === 'repeated')) continue;
    const own = owner === admin.orgId;
    row.outcome = own ? 'present' : 'wrong';
    row.problems = own ? [] : [...row.problems, { field: register.key, code: 'email_taken' }];
  }
}

const newItems = <Item>(rows: Judged<Item>[]) =>
  rows.flatMap(({ outcome, item }) => (outcome === 'new' && item ? [item] : []));

/** What is present is read under the lock, so two imports of one file add each row once. */
function settle<Item>(backend: Backend, job: Job<Item>, rows: Judged<Item>[]) {
  if (!job.commit) return markTaken(backend.pool, job, rows);
  const { register, admin, options } = job;
  return changeSetUp(backend, admin, newItems(rows).flatMap(register.projectsOf), async (scope) => {
    await markTaken(scope.db, job, rows);
    await register.store(scope, admin, newItems(rows), options);
  });
}

export async function runImport<Item>(
  backend: Backend,
  job: Job<Item>,
  { layout, entries }: Awaited<ReturnType<typeof readEntries>>,
): Promise<ImportReport> {
  const { register, admin, options } = job;
  const projects = (await visibleProjects(backend.pool, admin)).filter(({ archived }) => !archived);
  const usualProject =
    options.projectId && found(projects.find(({ id }) => id === options.projectId)).code;

  const isGiven = (field: ImportField) =>
    layout.columns.some(({ use }) => use === field) || (field === 'project' && usualProject);
  const missing = register.needs.filter((fields) => !fields.some(isGiven)).map(([first]) => first);
  const counts = { new: 0, present: 0, wrong: 0 };
  const report: ImportReport = { ...layout, missing, counts, rows: [] };
  if (missing.length > 0) return report;

  const findProjects = projectFinder(projects);
  const judge = createJudge(job, () => new RowCheck(findProjects));
  for (const { values } of entries) values.project ||= usualProject;
  for (let start = 0; start < entries.length; start += CHUNK_ROWS) {
    const rows = entries.slice(start, start + CHUNK_ROWS).map(judge);
    await settle(backend, job, rows);
    for (const row of rows) {
      if ((counts[row.outcome] += 1) <= IMPORT_ROWS_SHOWN[row.outcome]) report.rows.push(row);
    }
  }
  return report;
}
