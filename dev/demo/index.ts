import type { FileBackend } from '@toeboard/server';
import { harbourline, pennine } from './companies';
import { defects } from './defects';
import { documents } from './documents';
import { createFieldWork } from './field-work';
import { foundCompany } from './found-company';
import { manhole } from './manhole';
import { paperwork } from './paperwork';
import { plant } from './plant';
import { returned } from './returned';
import { diaries, plantChecks, shifts, toolboxTalks } from './routine';
import { createTimeline } from './timeline';
import { today } from './today';

// The story is in the past, so nobody should be mailed about it now.
const DROP_QUEUED_MAIL = `select from graphile_worker.complete_jobs(array(
  select id from graphile_worker.jobs where task_identifier = 'notice_mail'))`;

/** Fills an empty database with two companies and their last three weeks. It leaves any other alone. */
export async function seedDemo({ pool, files, time }: FileBackend) {
  if ((await pool.query('select from organisations limit 1')).rowCount) return;

  const timeline = createTimeline(time.now());
  const backend = { pool, files, time: timeline.time };
  const [{ people, sites }, other] = await Promise.all([
    foundCompany(backend, harbourline),
    foundCompany(backend, pennine),
  ]);
  const { wharf, school, depot } = sites;
  const { culvert } = other.sites;
  const { sarah, helen, gareth, ionut, jade } = people;
  const work = createFieldWork(backend);
  const cast = { ...people, work, timeline, site: wharf };

  await timeline.play([
    ...[wharf, school, culvert].flatMap((site) => [
      documents(backend, site),
      ...plantChecks(work, site),
    ]),
    ...[sarah, ...wharf.crew].map((person) =>
      shifts(work, wharf, person, person === people.tomasz ? 2 : undefined),
    ),
    ...[gareth, ionut, jade].map((person) => shifts(work, school, person)),
    diaries(work, wharf, helen),
    diaries(work, school, sarah),
    diaries(work, depot, helen),
    diaries(work, culvert, culvert.supervisor),
    toolboxTalks(work, wharf, helen),
    toolboxTalks(work, culvert, culvert.supervisor),
    ...paperwork(cast),
    manhole(cast),
    returned(cast),
    ...defects(cast),
    ...plant(backend, cast),
    today(cast),
  ]);
  await pool.query(DROP_QUEUED_MAIL);
}
