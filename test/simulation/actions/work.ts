import {
  clearableFailures,
  defectActionsFor,
  mayCapture,
  mayEditRecord,
  mayReturnToService,
  mayReviewRecord,
  openShift,
  startableTemplates,
} from '@toeboard/domain';
import { isUnseenConflict } from '~/services/outbox/delivery';
import { edited, shiftsOn } from '../../support/capture';
import { ON_SITE } from '../../support/device';
import { plantOn } from '../../support/plant';
import type { Handset } from '../handset';
import type { Action, Actions } from './action';
import { fillIn, needs, tap, timeMark } from './filling';

// Targets are what the screens would offer, so they ask the domain as the screens do.

const projectsOn = ({ app }: Handset) => app.cache.setup.getState().projects ?? [];

const projectsFor = (kind) => (handset: Handset) =>
  projectsOn(handset).filter(({ id }) => mayCapture(handset.app.cache.accessTo(id), kind));

const acrossProjects = async (projects, read) =>
  (await Promise.all(projects.map(({ id }) => read(id)))).flatMap((things, index) =>
    things.map((thing) => ({ ...thing, projectId: projects[index].id })),
  );

const rowsWhere = (isDefect: boolean, offered) => async (handset: Handset) =>
  (await acrossProjects(projectsOn(handset), handset.phone.rows)).filter(
    (row) =>
      row.status !== 'draft' &&
      (row.kind === 'defect') === isDefect &&
      offered(handset.app.cache.accessTo(row.projectId), row),
  );

const draftsOn = ({ app }: Handset) =>
  [...app.outbox.items().values()].flatMap(({ draft }) => draft ?? []);

async function startRecord(handset: Handset, kind, project, more = {}) {
  const { cache, records } = handset.app;
  const [template] = startableTemplates(await cache.templates.all(), [kind]);
  const from = kind === 'daywork' ? kind : template;
  if (from) await fillIn(handset, records.start({ project, from, ...more }));
}

const plantAnywhere = (handset: Handset) =>
  acrossProjects(projectsFor('assetCheck')(handset), (id) =>
    plantOn(handset.phone, id, handset.world.clock.now()),
  );

const checkAsset =
  (answers = {}) =>
  (handset: Handset, { id: assetId, projectId }) =>
    startRecord(handset, 'assetCheck', handset.app.cache.projectOf(projectId), {
      assetId,
      answers,
    });

const capture = (kind, weight: number): Action => ({
  weight,
  targets: projectsFor(kind),
  run: (handset, project) => startRecord(handset, kind, project),
});

const review = (decision, weight: number): Action => ({
  weight,
  targets: rowsWhere(false, (access, row) => mayReviewRecord(access, row)),
  async run(handset, { projectId, id, kind }) {
    const { app, world } = handset;
    const record = await app.records.get(projectId, id);
    // The app takes a second review of one revision for a double tap.
    const isRepeat = app.outbox
      .queue()
      .some(({ write }) => write.body.revision === record?.revision);
    if (!record || isRepeat) return;
    const [mark, saw] = [
      world.ledger.newMark(),
      record.answers.notes ?? record.answers.description,
    ];
    const act = { mark, saw, type: 'review', kind, projectId, need: { grant: 'approve' } };
    await tap(handset, act, () => app.records.review(record, { decision, comment: mark }));
  },
});

// It moves on now and then, so that two phones keep racing for a day that neither has written up.
const dayOfDiary = ({ ledger }) => `2027-02-${10 + Math.floor(ledger.acts.length / 12)}`;

const anyoneOn = ({ app, world }: Handset, projectId: string) =>
  world.chance.pick(app.cache.projectOf(projectId).roster).id;

const step = (action, weight: number): Action => ({
  weight,
  targets: rowsWhere(true, (access, row) => defectActionsFor(access, row).includes(action)),
  async run(handset, { projectId, id, kind }) {
    const { defects } = handset.app;
    const defect = await defects.get(projectId, id);
    if (!defect) return;
    if (['comment', 'resolve'].includes(action))
      return fillIn(handset, defects.beginStep(defect, action));
    const change = action === 'assign' ? { assigneeId: anyoneOn(handset, projectId) } : {};
    const act = { mark: timeMark(handset), type: 'defectEvent', kind, projectId };
    await tap(handset, { ...act, need: needs[action] }, () =>
      defects.takeStep(defect, action, change),
    );
  },
});

const table: Actions = {
  form: capture('form', 2),
  inspection: capture('inspection', 4),
  briefing: capture('briefing', 1.5),
  daywork: capture('daywork', 1.5),
  diary: {
    weight: 4,
    targets: projectsFor('diary'),
    async run(handset, project) {
      const { app, world } = handset;
      const id = await app.records.openDiary(project, dayOfDiary(world));
      const draft = app.drafts.find('record', id);
      if (draft) await fillIn(handset, draft);
    },
  },
  'asset check': {
    weight: 2,
    targets: plantAnywhere,
    run: checkAsset(),
  },
  'fail a critical item': { weight: 2, targets: plantAnywhere, run: checkAsset({ brakes: 'no' }) },
  'raise a serious defect on plant': {
    weight: 1,
    targets: async (handset) =>
      (await plantAnywhere(handset)).filter(({ projectId }) =>
        mayCapture(handset.app.cache.accessTo(projectId), 'defect'),
      ),
    run(handset, { id: assetId, projectId }) {
      const draft = handset.app.defects.start(projectId, { assetId, severity: 'high' });
      return fillIn(handset, edited(draft, { assigneeId: handset.person.id }));
    },
  },
  'add hired plant': {
    weight: 1.5,
    // So few tags that phones race for them, and one of them is on the other project.
    async targets(handset) {
      const known = await plantAnywhere(handset);
      return projectsFor('assetCheck')(handset)
        .flatMap(({ id: projectId }) => ['Hired', 'Site 1'].map((tag) => ({ projectId, tag })))
        .filter(
          ({ projectId, tag }) =>
            !known.some((each) => each.projectId === projectId && each.tag === tag),
        );
    },
    run(handset, { projectId, tag }) {
      const mark = handset.world.ledger.newMark();
      return tap(handset, { mark, type: 'siteAsset', kind: 'asset', projectId }, () =>
        handset.app.plant.add(projectId, { tag, name: mark, type: 'Dumper' }),
      );
    },
  },
  'return plant to service': {
    weight: 4,
    targets: async (handset) =>
      (await plantAnywhere(handset)).filter(({ projectId, safety }) =>
        mayReturnToService(handset.app.cache.accessTo(projectId), safety),
      ),
    run(handset, asset) {
      const mark = handset.world.ledger.newMark();
      const act = { mark, type: 'serviceReturn', kind: 'asset', projectId: asset.projectId };
      return tap(handset, { ...act, need: { supervisor: true } }, () =>
        handset.app.plant.returnToService(asset, clearableFailures(asset.safety), mark),
      );
    },
  },
  defect: {
    weight: 3,
    targets: projectsFor('defect'),
    run: (handset, { id }) =>
      fillIn(handset, edited(handset.app.defects.start(id), { assigneeId: anyoneOn(handset, id) })),
  },
  'clock in or out': {
    weight: 5,
    targets: projectsFor('clock'),
    async run(handset, { id }) {
      const { app, phone, world } = handset;
      const shift = openShift(await shiftsOn(phone));
      const projectId = shift?.first.projectId ?? id;
      phone.hardware.gps = world.chance.pick([ON_SITE, { lat: 53, lng: -3 }, 'hangs', 'denied']);
      const act = { mark: timeMark(handset), type: 'clockEvent', kind: 'clock', projectId };
      await tap(handset, act, () => app.clock.punch(shift ? 'out' : 'in', id));
    },
  },

  'resume a draft': { weight: 3, targets: draftsOn, run: fillIn },
  'delete a draft': {
    weight: 0.7,
    targets: draftsOn,
    run: (handset, draft) =>
      handset.world.ledger.changeDraft(handset, draft.subject.id, null, () =>
        handset.app.drafts.discard(draft),
      ),
  },

  approve: review('approved', 4),
  return: review('returned', 7),
  'edit a returned record': {
    weight: 10,
    targets: rowsWhere(false, mayEditRecord),
    async run(handset, { projectId, id }) {
      const { records } = handset.app;
      const record = await records.get(projectId, id);
      if (record) await fillIn(handset, await records.amend(record));
    },
  },
  'dismiss a conflict': {
    weight: 1,
    targets: ({ app }) => app.outbox.queue().filter(({ write }) => isUnseenConflict(write)),
    run: ({ app }, { item }) => app.sync.dismissConflict(item.id),
  },

  'assign a defect': step('assign', 2),
  'start a defect': step('start', 5),
  'resolve a defect': step('resolve', 6),
  'close a defect': step('close', 4),
  'reopen a defect': step('reopen', 3),
  'comment on a defect': step('comment', 1),

  'save a document offline': {
    weight: 1.5,
    targets: (handset) =>
      acrossProjects(projectsOn(handset), (id) => handset.app.cache.project(id).documents.all()),
    run: ({ app }, document) => app.documents.saveOffline(document),
  },
  'sync now': { weight: 2, run: async ({ app }) => void app.sync.syncNow() },
};

const bySignedInUser = ({ weight, targets = () => [true], run }: Action): Action => ({
  weight,
  targets: (handset) =>
    handset.free && handset.phone.phase === 'signedIn' ? targets(handset) : [],
  run: (handset, target) => handset.begin(() => run(handset, target)),
});

/** What people do in the app. */
export const work: Actions = Object.fromEntries(
  Object.entries(table).map(([name, action]) => [name, bySignedInUser(action)]),
);
