import type { Field, Module } from '@toeboard/domain';
import { setUp } from '@toeboard/server';
import logins from '../../../dev/logins.json' with { type: 'json' };
import { expect, ON_SITE, test as base, type Phone, type TestServer } from '.';

export const SITE_NAME = 'Quay Wall Repairs';

export const field = (
  key: string,
  label: string,
  type: Field['type'],
  more?: Partial<Field>,
): Field => ({ key, label, type, required: true, ...more });

export const TRENCH = {
  kind: 'inspection' as const,
  title: 'Trench support inspection',
  fields: [
    field('place', 'Which trench?', 'text'),
    field('depth', 'Depth in metres', 'number', { min: 0, max: 6 }),
    field('struts', 'Are all struts tight?', 'yesNoNa'),
    field('ground', 'Ground', 'choice', { options: ['Clay', 'Sand', 'Rock'], required: false }),
    field('due', 'Next inspection', 'date', { required: false }),
    field('where', 'Position', 'location', { required: false }),
    field('photos', 'Photos', 'photo', { required: false }),
    field('notes', 'Notes', 'text', { required: false }),
    field('signed', 'Inspector’s signature', 'signature'),
  ],
};

export const TIDES = {
  kind: 'briefing' as const,
  title: 'Working over tidal water',
  content:
    'The tide here rises faster than you can climb.\n\n' +
    '- Wear a life jacket within 3 m of the edge.\n- Never work alone.',
  fields: [],
};

export const PUMP_CHECK = {
  kind: 'assetCheck' as const,
  title: 'Bilge pump check',
  assetType: 'Bilge pump',
  fields: [
    field('hoses', 'Are the hoses sound?', 'yesNoNa'),
    field('leaks', 'Any fuel leaks?', 'yesNoNa', { failOn: ['yes'] }),
    field('guards', 'Are the guards fitted?', 'yesNoNa'),
    field('signed', 'Operator’s signature', 'signature'),
  ],
};

/** A project with no history, on which the demo's worker and supervisor are the only members. */
async function setUpSite({ services, rows }: TestServer) {
  const [admin, worker, supervisor] = await Promise.all(
    [logins.admin, logins.worker, logins.supervisor].map(
      async ({ email }) => (await rows('select * from users where email = $1', [email]))[0],
    ),
  );
  const by = { orgId: admin.org_id, id: admin.id };
  const { id: projectId } = await setUp.createProject(services, by, {
    code: 'QW-01',
    name: SITE_NAME,
    siteLat: ON_SITE.lat,
    siteLng: ON_SITE.lng,
    timeZone: 'Europe/London',
  });
  const grants = ['approve' as const, 'closeDefect' as const];
  await setUp.setMember(services, by, { projectId, userId: worker.id });
  await setUp.setMember(services, by, { projectId, userId: supervisor.id, grants });

  const publish = (template: Parameters<typeof setUp.publishTemplate>[2]) =>
    setUp.publishTemplate(services, by, template);
  const addAsset = (tag: string, name: string, type = PUMP_CHECK.assetType) =>
    setUp.addAsset(services, by, { projectId, tag, name, type });
  for (const template of [TRENCH, TIDES, PUMP_CHECK]) await publish(template);

  const held = async (table: string) =>
    (
      await rows(
        `select to_json(t) as row from ${table} t where project_id = $1 order by reference`,
        [projectId],
      )
    ).map(({ row: { content, ...row } }) => ({
      ...row,
      ...JSON.parse(content),
      status: row.status,
    }));

  return {
    projectId,
    worker,
    supervisor,
    pump: await addAsset('70412', 'Six-inch pump'),
    publish,
    /** Makes a second supervisor, who can review the first one's work. */
    async promoteWorker() {
      await setUp.updatePerson(services, by, worker.id, { role: 'supervisor' });
      await setUp.setMember(services, by, { projectId, userId: worker.id, grants });
    },
    addAsset,
    setModules: (modules: Module[]) => setUp.setModules(services, by, modules),
    records: () => held('records'),
    defects: () => held('defects'),
    uploadedFiles: async () =>
      (
        await rows(
          'select kind from media where project_id = $1 and remote_key is not null order by kind',
          [projectId],
        )
      ).map(({ kind }) => kind),
  };
}

interface Fixtures {
  site: Awaited<ReturnType<typeof setUpSite>>;
  /** Another new phone, signed in and synced, and showing the project picker. */
  syncedPhone: (who: 'worker' | 'supervisor') => Promise<Phone>;
  /** The same, with the new site open. */
  onSite: (who: 'worker' | 'supervisor') => Promise<Phone>;
}

export const siteRow = ({ page }: Phone) => page.getByRole('button', { name: SITE_NAME });

export const test = base.extend<Fixtures>({
  site: async ({ server }, use) => use(await setUpSite(server)),

  syncedPhone: ({ phone, site }, use) =>
    use(async (who) => {
      const theirs = await phone();
      await theirs.signIn({ ...logins[who], email: site[who].email });
      await expect(siteRow(theirs)).toContainText('Last synced');
      return theirs;
    }),

  onSite: ({ syncedPhone }, use) =>
    use(async (who) => {
      const theirs = await syncedPhone(who);
      await siteRow(theirs).click();
      return theirs;
    }),
});
