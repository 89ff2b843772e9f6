import {
  correctionProblem,
  correctionWriteSchema,
  crewClockRefusal,
  type CorrectionWrite,
} from '@toeboard/domain';
import { statement } from '../database/statements';
import { freezeNatively } from '../hashing';
import { changeSetUp, type Actor } from '../journal/set-up-change';
import { findStanding } from '../projects/sql';
import { found, parseOrRefuse, Refusal, refuseIf } from '../refusal';
import type { Backend } from '../services';
import { readShiftsAround } from './read';

const selectStored = statement<{ author_id: string; body: string }>(
  'select author_id, body from shift_corrections where id = $1',
);

const OF_PERSON = 'project_id = $1 and user_id = $2';

// Someone who has left is still owed their last week.
const selectTies = statement(`
  select where exists (select from members where ${OF_PERSON})
    or exists (select from shift_corrections where ${OF_PERSON})
    or exists (select from clock_events where ${OF_PERSON})`);

const selectShiftTime = statement<{ dated_at: Date }>(`
  select dated_at from clock_events where id = $3 and ${OF_PERSON}
  union all select dated_at from shift_corrections where shift_id = $3 and ${OF_PERSON}`);

const insertCorrection = statement(`
  insert into shift_corrections
    (id, org_id, project_id, position, user_id, author_id, shift_id, dated_at, made_at, body)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`);

/** Adds a supervisor's correction. Sending the same one again changes nothing. */
export async function correctShift(
  backend: Backend,
  { orgId }: Pick<Actor, 'orgId'>,
  supervisorId: string,
  input: CorrectionWrite,
) {
  const correction = parseOrRefuse(correctionWriteSchema, input);
  const { id, projectId, userId, shiftId, times } = correction;
  const body = freezeNatively(correction).json;

  await changeSetUp(backend, { orgId, id: supervisorId }, [projectId], async ({ db, log }) => {
    const { access, timeZone } = found(await findStanding(db, supervisorId, projectId));
    refuseIf(crewClockRefusal(access));
    const [[stored], ties, [shift]] = await Promise.all([
      selectStored(db, id),
      selectTies(db, projectId, userId),
      selectShiftTime(db, projectId, userId, shiftId),
    ]);
    if (stored?.author_id === supervisorId && stored.body === body) return;
    if (stored) throw new Refusal('id_taken');
    if (ties.length === 0) throw new Refusal('unknown_person');
    const datedAt = shiftId ? found(shift).dated_at : times && new Date(times.inAt);
    if (!datedAt) throw new Refusal('invalid', 'times: a shift that is added needs them');

    const nowMs = backend.time.now();
    const [shifts = []] = await readShiftsAround(db, { timeZone, nowMs }, [userId], +datedAt);
    refuseIf(correctionProblem(correction, shifts, nowMs));
    const position = log(projectId, 'shift.corrected', userId, correction);
    const columns = [userId, supervisorId, shiftId ?? id, datedAt, new Date(nowMs), body];
    await insertCorrection(db, id, orgId, projectId, position, ...columns);
  });
}
