import { commandOf } from '../../../server/src/operator/commands';
import { backUp } from '../../support/backup';
import { lookAtServer } from '../checks/watch';
import { drawing, templateVersion } from '../company';
import { ALL_GRANTS, ALL_MODULES } from '../rights';
import { readServer } from '../server-view';
import type { World } from '../world';
import { onlyIf, type Actions } from './action';

async function setPerson({ company, ledger }: World, id: string, changes) {
  await company.admin.updatePerson(id, changes);
  Object.assign(ledger.rights.people[id], changes);
}

async function setGrants({ company, ledger }: World, userId: string, projectId: string, grants) {
  const own = ledger.rights.people[userId].grants;
  await company.admin[grants ? 'setMember' : 'removeMember']({ projectId, userId, grants });
  if (grants) own[projectId] = grants;
  else delete own[projectId];
}

async function setModules({ company, ledger }: World, modules) {
  await company.admin.setModules(modules);
  ledger.rights.modules = modules;
}

/** Gives back whatever access people had at the start and have lost. */
export async function giveAccessBack(world: World) {
  const { modules, people } = world.ledger.rights;
  if (modules.length < ALL_MODULES.length) await setModules(world, ALL_MODULES);
  for (const [id, first] of Object.entries(world.company.rights.people)) {
    const role = first.role === 'supervisor' ? first.role : people[id].role;
    if (!people[id].active || people[id].role !== role)
      await setPerson(world, id, { active: true, role });
    for (const [projectId, grants] of Object.entries(first.grants)) {
      const held = people[id].grants[projectId];
      if (!held || held.length < grants.length) await setGrants(world, id, projectId, grants);
    }
  }
}

const rowsOf = async ({ stage }: World, list: string) =>
  (await readServer(stage.backend.pool, [list]))[list];

/** Also publishes again the versions that a restore has lost, as an admin must. */
export async function publishTemplates(world: World) {
  const { company, ledger } = world;
  const held = await rowsOf(world, 'templates');
  for (const { id, kind } of company.templates) {
    let version = held.filter((template) => template.id === id).length;
    while (version < (ledger.published.get(id) ?? 1))
      await company.admin.publishTemplate({ id, ...templateVersion(kind, ++version) });
  }
}

export async function takeBackup(world: World) {
  const putRowsBack = await backUp(world.stage.backend.pool);
  const rights = structuredClone(world.ledger.rights);
  world.restore = async () => {
    await putRowsBack();
    world.ledger.rights = structuredClone(rights);
  };
}

async function restore(world: World, settled: boolean) {
  const { ledger, stage } = world;
  const before = await lookAtServer(world, ['defects']);
  const synced = new Set(ledger.acts.flatMap((act) => act.synced?.hash ?? []));
  ledger.restores.push({ before, synced, settled });
  ledger.answers.clear();
  ledger.approved.clear();
  await world.restore();
  // One backup may be restored twice, and each skip must clear the numbers given out after the last.
  const skip = String(500 * 2 ** ledger.restores.length);
  if (settled) await commandOf(['after-restore', '--skip', skip])(stage.backend);
}

const mayRestore = ({ world }) => onlyIf(world.ledger.restores.length < 3);

/** What this phone last reported that it cannot deliver. */
async function strandedOn({ world, app, person, phone }) {
  if (!app || (phone.phase !== 'blocked' && phone.counts.refused === 0)) return [];
  const { rows } = await world.stage.backend.pool.query(
    `select jsonb_path_query(held, '$.writes[*].hash') as hash from devices where user_id = $1`,
    [person.id],
  );
  const hashes = app.outbox
    .queue()
    .map(({ write }) => write.hash)
    .filter((hash) => rows.some((row) => row.hash === hash));
  return hashes.length > 0 ? [hashes] : [];
}

const decide = (decision, weight: number) => ({
  weight,
  targets: strandedOn,
  async run({ world, person }, hashes: string[]) {
    const decisions = hashes.map((hash) => ({ hash, decision }));
    await world.company.admin.decideHandover(person.id, decisions);
    if (decision === 'discard') for (const hash of hashes) world.ledger.discarded.add(hash);
  },
});

const ownersWho =
  (test = () => true) =>
  ({ world, users }) =>
    users.filter(({ id }) => test(world.ledger.rights.people[id]));

const memberships =
  (isMember: boolean) =>
  ({ world, users: [{ id }] }) =>
    world.company.projects
      .filter((project) => project.id in world.ledger.rights.people[id].grants === isMember)
      .map((project) => [id, project.id]);

const someGrants = ({ chance }: World) => ALL_GRANTS.filter(() => !chance.oneIn(3));

/** What the admin and the server's operator do. */
export const office: Actions = {
  'remove from a project': {
    weight: 1,
    targets: memberships(true),
    run: ({ world }, member) => setGrants(world, ...member, undefined),
  },
  'add to a project': {
    weight: 0.7,
    targets: memberships(false),
    run: ({ world }, member) => setGrants(world, ...member, someGrants(world)),
  },
  'change grants': {
    weight: 0.6,
    targets: memberships(true),
    run: ({ world }, member) => setGrants(world, ...member, someGrants(world)),
  },
  'change a role': {
    weight: 0.5,
    targets: ownersWho(),
    run({ world }, { id }) {
      const role = world.ledger.rights.people[id].role === 'worker' ? 'supervisor' : 'worker';
      return setPerson(world, id, { role });
    },
  },
  'disable an account': {
    weight: 0.8,
    targets: ownersWho(({ active }) => active),
    run: ({ world }, { id }) => setPerson(world, id, { active: false }),
  },
  'turn a module off': {
    weight: 0.6,
    targets: ({ world }) => world.ledger.rights.modules,
    run: ({ world }, off) =>
      setModules(
        world,
        world.ledger.rights.modules.filter((name) => name !== off),
      ),
  },
  'give access back': { weight: 2, run: ({ world }) => giveAccessBack(world) },
  'expire a sign-in': {
    weight: 0.7,
    targets: ownersWho(),
    run: ({ world }, { id }) =>
      world.stage.backend.pool.query(
        `with tokens as (update bearer_tokens set expires_at = $2 where user_id = $1)
         update sessions set expires_at = $2 where user_id = $1`,
        [id, world.clock.iso()],
      ),
  },
  'take stranded work in': decide('take', 3),
  'discard stranded work': decide('discard', 1),

  'publish a template version': {
    weight: 1.5,
    targets: ({ world }) => world.company.templates,
    run({ world }, { id }) {
      world.ledger.published.set(id, (world.ledger.published.get(id) ?? 1) + 1);
      return publishTemplates(world);
    },
  },
  'withdraw a template': {
    weight: 0.4,
    async targets({ world }) {
      const offered = (await rowsOf(world, 'templates')).filter(({ published }) => published);
      return world.company.templates.filter(({ id }) => offered.some((each) => each.id === id));
    },
    run: ({ world }, { id }) => world.company.admin.withdrawTemplate(id),
  },
  'move an asset': {
    weight: 1.5,
    targets: ({ world }) => world.company.assets,
    run: ({ world: { company, chance } }, { id }) =>
      company.admin.moveAsset(id, chance.pick(company.projects).id),
  },
  'revise a document': {
    weight: 0.8,
    targets: ({ world }) => rowsOf(world, 'documents'),
    run: ({ world }, { id }) => world.company.admin.reviseDocument(id, drawing(world.clock.iso())),
  },
  'withdraw a document': {
    weight: 0.3,
    targets: ({ world }) => rowsOf(world, 'documents'),
    run: ({ world }, { id }) => world.company.admin.withdrawDocument(id),
  },

  'back up': { weight: 1, run: ({ world }) => takeBackup(world) },
  restore: { weight: 0.7, targets: mayRestore, run: ({ world }) => restore(world, true) },
  'restore, and forget after-restore': {
    weight: 0.2,
    targets: mayRestore,
    run: ({ world }) => restore(world, false),
  },
};
