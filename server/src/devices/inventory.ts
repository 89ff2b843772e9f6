import { idSchema, textSchema, type HandoverDecision, type HeldReport } from '@toeboard/domain';
import { isStranded, type Device, type DeviceDetail, type QueryOf } from '@toeboard/domain/admin';
import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';
import { allOf, holdsWords, readCountedPage, selectItems } from '../database/lists';
import { describeWrite } from '../handover/admission';
import { findStandings } from '../projects/sql';
import { found } from '../refusal';
import type { Backend } from '../services';

export type DeviceKey = Pick<Device, 'userId' | 'id'>;

interface Stored extends Omit<Device, 'drafts' | 'unsent' | 'undecided'> {
  report: HeldReport | null;
  decisions: Record<string, [HandoverDecision, shownAs: string | null]> | null;
}

const devicesOf = ({ time }: Backend, orgId: string) => sql`(
  select d.*, u.name as user_name, u.active as user_active,
    coalesce(d.held -> 'writes' = '[]', true) as all_sent,
    (select coalesce(bool_or(not ended and expires_at > ${new Date(time.now())}), false)
     from sessions where user_id = d.user_id and device_id = d.id) as signed_in
  from devices d join users u on u.id = d.user_id where u.org_id = ${orgId})`;

const DEVICE_JSON = `json_build_object(
  'id', d.id, 'name', d.name, 'userId', d.user_id, 'userName', d.user_name,
  'userActive', d.user_active, 'signedIn', d.signed_in, 'lastSyncAt', iso_instant(d.last_sync_at),
  'reportedAt', iso_instant(d.held_reported_at), 'report', d.held,
  'decisions', (
    select json_object_agg(hash, array[decision, shown_as]) from handover_decisions
    where user_id = d.user_id and not d.all_sent))`;

/** Judges what each phone reported by the access that its user has now. */
async function assess({ pool }: Backend, devices: Stored[]): Promise<DeviceDetail[]> {
  const pairs = devices.flatMap(({ userId, report }) =>
    (report?.writes ?? []).map(({ projectId }) => ({ user_id: userId, project_id: projectId })),
  );
  const standingOf = await findStandings(pool, pairs);
  return devices.map(({ report, decisions, ...device }) => {
    // A decision names a hash, so each hash is shown with one description.
    const byHash = new Map(report?.writes.map((write) => [write.hash, write]));
    const held = [...byHash.values()].map((write) => {
      const standing = standingOf(device.userId, write.projectId);
      const stranded = isStranded(write, standing?.active ? standing.access : null);
      const [decision = null, shownAs] = decisions?.[write.hash] ?? [];
      const relabelled =
        shownAs && shownAs !== describeWrite(write.type, write.projectId, write.kind);
      return { ...write, stranded, decision: relabelled ? null : decision };
    });
    const undecided = held.filter(({ stranded, decision }) => stranded && !decision).length;
    return { ...device, drafts: report?.drafts ?? 0, unsent: held.length, undecided, held };
  });
}

export async function listDevices(backend: Backend, orgId: string, query: QueryOf<'listDevices'>) {
  const list = {
    item: DEVICE_JSON,
    alias: 'd',
    from: devicesOf(backend, orgId),
    where: allOf(
      holdsWords(`concat_ws(' ', d.user_name, d.name)`, query.search),
      query.userId && sql`d.user_id = ${query.userId}`,
      query.holding && sql`not d.all_sent`,
    ),
    order: {
      'd.all_sent': z.boolean(),
      'searchable(d.user_name)': textSchema(),
      'd.user_id': idSchema,
      'd.id': idSchema,
    },
  };
  const page = await readCountedPage<Stored>(backend.pool, list, query);
  return { ...page, items: await assess(backend, page.items) };
}

/** All of a person's phones, or the one with this id. */
export async function devicesOfPerson(
  backend: Backend,
  orgId: string,
  userId: string,
  id?: string,
) {
  const stored = await selectItems<Stored>(
    backend.pool,
    sql`select ${raw(DEVICE_JSON)} as item from ${devicesOf(backend, orgId)} d
        where d.user_id = ${userId} and d.id = coalesce(${id}, d.id)`,
  );
  return assess(backend, stored);
}

export const readDevice = async (backend: Backend, orgId: string, { userId, id }: DeviceKey) =>
  found((await devicesOfPerson(backend, orgId, userId, id))[0]);
