import { grantSchema, type Asset, type Template } from '@toeboard/domain';
import { setUp, type Actor, type FileBackend } from '@toeboard/server';
import type { CompanyPlan, PersonPlan, SitePlan } from './companies';
import { drawLogo } from './logo';
import { firstSafetyWalk, templatePlans } from './templates';
import { topicPlans } from './topics';

export const TIME_ZONE = 'Europe/London';

export type Person = Awaited<ReturnType<typeof setUp.addPerson>>;
type Library = Awaited<ReturnType<typeof publishLibrary>>;

export interface Site extends Library {
  by: Actor;
  companyName: string;
  project: Awaited<ReturnType<typeof setUp.createProject>>;
  supervisor: Person;
  /** Those whose accounts are active. */
  crew: Person[];
  plant: Asset[];
  progress: string[];
}

/** One after another, so that the journal's order is the same on every run. */
async function inTurn<Key extends string, Plan, Made>(
  plans: Record<Key, Plan>,
  make: (plan: Plan) => Promise<Made>,
) {
  const made = {} as Record<Key, Made>;
  for (const key of Object.keys(plans) as Key[]) made[key] = await make(plans[key]);
  return made;
}

async function publishLibrary(backend: FileBackend, by: Actor) {
  const oldSafetyWalk = await setUp.publishTemplate(backend, by, firstSafetyWalk);
  const safetyWalk = { ...templatePlans.safetyWalk, id: oldSafetyWalk.id };
  const templates = await inTurn({ ...templatePlans, safetyWalk }, (plan) =>
    setUp.publishTemplate(backend, by, plan),
  );
  const topics: Template[] = [];
  for (const plan of topicPlans) topics.push(await setUp.publishTemplate(backend, by, plan));
  return { templates: { ...templates, oldSafetyWalk }, topics };
}

export async function foundCompany<Name extends string, SiteName extends string>(
  backend: FileBackend,
  plan: CompanyPlan<Name, SiteName>,
) {
  const organisation = await setUp.createOrganisation(backend, plan.organisation);
  const by = { orgId: organisation.id, id: null };
  await setUp.setLogo(backend, by, await drawLogo());
  const people = await inTurn(plan.people, (person: PersonPlan) =>
    setUp.addPerson(backend, by, person),
  );
  const library = await publishLibrary(backend, by);

  const sites = await inTurn(plan.sites, async (site: SitePlan<Name>): Promise<Site> => {
    const project = await setUp.createProject(backend, by, {
      ...site.project,
      timeZone: TIME_ZONE,
    });
    const projectId = project.id;
    for (const name of [...site.supervisors, ...site.crew]) {
      const grants = site.supervisors.includes(name) ? grantSchema.options : [];
      await setUp.setMember(backend, by, { projectId, userId: people[name].id, grants });
    }
    const plant: Asset[] = [];
    for (const [tag, name, type] of site.plant) {
      plant.push(await setUp.addAsset(backend, by, { projectId, tag, name, type }));
    }
    return {
      ...library,
      by,
      companyName: organisation.name,
      project,
      supervisor: people[site.supervisors[0]],
      crew: site.crew.map((name) => people[name]).filter(({ active }) => active),
      plant,
      progress: site.progress,
    };
  });
  return { people, sites };
}
