import { shiftsOn } from '../../support/capture';
import type { Handset } from '../handset';
import { describe } from '../ledger';
import { maySee } from '../rights';
import type { ServerView } from '../server-view';
import { actsOn, queuedAs } from './phone-view';
import { faultsDue, faultsHeld } from './plant';

/** The fields by which a phone's copy is compared with the server's row. */
const compared = {
  records: ['reference', 'status', 'revision'],
  defects: ['reference', 'status', 'assigneeId'],
  clockEvents: [],
  assets: ['lastCheckAt'],
  documents: ['revision', 'md5'],
};

const linesOf = (things, fields: string[]) =>
  things.map((thing) => ['id', ...fields].map((field) => thing[field]).join(' '));

function compare(
  { world, name, person }: Handset,
  what,
  held: string[],
  due: string[],
  promise = 5,
) {
  if (held.toSorted().join() === due.toSorted().join()) return;
  const only = (these, others) => these.filter((line) => !others.includes(line)).join('; ');
  const difference = `has [${only(held, due)}] and lacks [${only(due, held)}]`;
  world.violate(promise, `Of ${what}, ${person.name} on ${name} ${difference}`);
}

async function checkRecord(handset: Handset, row, server: ServerView) {
  const record = await handset.app.records.get(row.projectId, row.id);
  if (!record) return;
  const writes = server.writes.filter(({ ownerId }) => ownerId === row.id);
  const answersOf = ({ answers }) => JSON.stringify(Object.entries(answers).sort());
  const losers = row.authorId === handset.person.id ? row.losers : [];
  compare(
    handset,
    `the losing copies of #${row.reference}`,
    (record.conflicts ?? [])
      .filter(({ revision }) => writes.some(({ hash }) => hash === revision))
      .map(({ content }) => answersOf(content)),
    writes
      .filter(({ hash }) => losers.includes(hash))
      .map(({ body }) => answersOf(JSON.parse(body))),
    6,
  );
  const shown = record.history.map(({ comment }) => comment);
  const comments = writes
    .filter(({ type, conflict }) => type === 'review' && !conflict)
    .map(({ body }) => JSON.parse(body).comment);
  const held = comments.filter((comment) => shown.includes(comment));
  compare(handset, `the reviews of #${row.reference}`, held, comments);
}

const visibleTo = ({ world, person }: Handset, rows) =>
  rows.filter((row) => maySee(world.ledger.rights, person.id, row));

async function checkProject(handset: Handset, projectId: string, server: ServerView) {
  const { app, phone } = handset;
  const visible = (list: string) =>
    visibleTo(handset, server[list]).filter((row) => row.projectId === projectId);
  for (const [list, fields] of Object.entries(compared)) {
    const held = await app.cache.project(projectId)[list].all();
    compare(handset, list, linesOf(held, fields), linesOf(visible(list), fields));
  }
  const faults = visible('assets').flatMap((asset) => faultsDue(server, asset));
  const plant = await app.cache.project(projectId).assets.all();
  compare(handset, 'what stops plant', plant.flatMap(faultsHeld), faults);
  handset.world.count('compared', 'faults of plant', faults.length);
  const rows = await phone.rows(projectId);
  const overlaid = rows
    .filter(({ id, aliases = [] }) => [id, ...aliases].some((each) => app.outbox.items().has(each)))
    .map(({ id }) => id);
  const [listed, due] = [rows, [...visible('records'), ...visible('defects')]].map((all) =>
    linesOf(
      all.filter(({ id }) => !overlaid.includes(id)),
      ['reference', 'status'],
    ),
  );
  compare(handset, 'the Records list', listed, due);
  const digests = await app.cache.project(projectId).digests.all();
  const isOwnToDo = ({ status, authorId, assigneeId }) =>
    handset.person.id === { returned: authorId, open: assigneeId, inProgress: assigneeId }[status];
  const [digested, waiting] = [
    digests.flatMap(({ waiting }) => waiting),
    [...visible('records'), ...visible('defects')],
  ].map((all) => linesOf(all.filter(isOwnToDo), ['reference', 'status']));
  compare(handset, 'what waits on them', digested, waiting);
  for (const row of visible('records')) await checkRecord(handset, row, server);
}

function checkOfflineDocuments(handset: Handset, server: ServerView) {
  const { copies, savedDocuments } = handset.app.documents.state.getState().shelf;
  const wanted = visibleTo(handset, server.documents).filter(({ id }) =>
    savedDocuments.some((saved) => saved.id === id),
  );
  compare(handset, 'offline documents', linesOf(copies, ['md5']), linesOf(wanted, ['md5']));
}

async function checkOwnWork(handset: Handset) {
  const { app, phone, world, name } = handset;
  const acts = actsOn(handset);
  const drafts = world.ledger.draftsOn(handset);
  const foreign =
    app.outbox.queue().length > acts.filter(queuedAs).length ||
    [...app.outbox.items().values()].some(({ id, draft }) => draft && !drafts.has(id));
  if (foreign) world.violate(7, `${name} shows work that its user did not do there`);

  const shifts = JSON.stringify(await shiftsOn(phone));
  for (const act of acts.filter(({ kind, saved }) => kind === 'clock' && saved)) {
    if (!shifts.includes(act.mark) && !world.ledger.discarded.has(act.hash))
      world.violate(5, `${describe(act)} is missing from their own hours`);
  }
}

/** Promise 5: after a pull, a phone holds exactly what its user may see. */
export async function checkPulled(handset: Handset, server: ServerView) {
  const { app, phone, person, world } = handset;
  const { people, modules } = world.ledger.rights;
  const { active, role, grants } = people[person.id];
  const { user, projects } = app.cache.setup.getState();
  compare(handset, 'phases', [phone.phase], [active ? 'signedIn' : 'blocked']);

  const lineOf = (id: string, granted: string[], crew: string[]) =>
    [id, ...granted.toSorted(), ...crew.toSorted()].join(' ');
  const crewOf = (id) =>
    Object.keys(people).filter((p) => people[p].active && people[p].grants[id]);
  compare(
    handset,
    'projects',
    (projects ?? []).map((each) => lineOf(each.id, each.grants, linesOf(each.roster, []))),
    Object.keys(active ? grants : {}).map((id) => lineOf(id, grants[id], crewOf(id))),
  );
  for (const { id } of world.company.projects) await checkProject(handset, id, server);
  if (!active) return;

  compare(handset, 'role and modules', [user.role, ...user.modules], [role, ...modules]);
  // Drafts may need a version that a restore has lost, so it stays. It must not be offered, though.
  const kept = (await app.cache.templates.all()).filter(
    ({ id, version, published }) =>
      published || server.templates.some((each) => each.id === id && each.version === version),
  );
  const versions = (templates) => linesOf(templates, ['version', 'published']);
  compare(handset, 'templates', versions(kept), versions(server.templates));
}

/** At rest it also has its user's own work and saved documents, and reports no trouble. */
export async function checkHoldings(handset: Handset, server: ServerView) {
  const { phase, status } = handset.phone;
  await checkPulled(handset, server);
  await checkOwnWork(handset);
  checkOfflineDocuments(handset, server);
  if (phase === 'signedIn' && status.trouble)
    handset.world.violate(4, `${handset.name} still says ${status.trouble}`);
}
