import {
  awaitsEarlierStep,
  dayInZone,
  defectActionRefusal,
  defectAfter,
  defectAfterResent,
  fieldsOf,
  freeze,
  judgeReview,
  judgeRevision,
  limits,
  readFence,
  recordProblems,
  replayRefusal,
  statusOf,
  trustedTime,
  withoutHidden,
  writeRoutes,
  type Arrival,
  type ErrorCode,
  type User,
  type WriteBody,
  type WriteResult,
  type WriteType,
} from '@toeboard/domain';
import { Failure } from '~/api/failure';
import { assetNamed, plantEffects } from './plant';
import { accessTo, findRecord, journal, latestReceipt } from './tables';
import type { StoredWrite, Tables } from './tables';
import { redeem, takeReference, vouch, type FirstStoring } from './vouchers';

export interface Caller {
  tables: Tables;
  user: User;
  handingOver: boolean;
  arrival: Arrival;
}

/** What every stored thing notes of the write that made it. */
interface Stamp {
  position: number;
  receivedAt: string;
  takenIn: boolean;
}

type Apply<Type extends WriteType> = (
  caller: Caller & { hash: string; stamp: Stamp; first: FirstStoring | null },
  body: WriteBody<Type>,
) => Pick<StoredWrite, 'code' | 'reference'>;

export function refuse(code: ErrorCode): never {
  throw new Failure(code);
}

const iso = (ms: number) => new Date(ms).toISOString();

function checkNames(tables: Tables, body: { assetId?; assigneeId? }) {
  if (body.assetId && !assetNamed(tables, body.assetId)) refuse('unknown_asset');
  if (body.assigneeId && !tables.users.has(body.assigneeId)) refuse('unknown_person');
}

export function copyOf({ writes }: Tables, authorId: string, revision: string) {
  const write = writes.get(`${authorId} ${revision}`);
  return (
    write?.type === 'record' && { revision, receivedAt: write.receivedAt, content: write.body }
  );
}

const record: Apply<'record'> = ({ tables, user, arrival, hash: revision, stamp, first }, body) => {
  const project = tables.projects.get(body.projectId)!;
  const template = tables.templates.get(`${body.templateId} ${body.templateVersion}`);
  const fields = fieldsOf(body.kind, template) ?? refuse('unknown_template');
  if (recordProblems(body, fields).length > 0) refuse('invalid');
  const date = body.date ?? dayInZone(body.createdAt, project.timeZone);
  const isOwn = (each) =>
    each.authorId === user.id && each.projectId === project.id && each.kind === body.kind;
  const diaries = body.kind === 'diary' ? [...tables.records.values()].filter(isOwn) : [];
  const stored = findRecord(tables, body.id) ?? diaries.find((each) => each.date === date);
  if (stored && !isOwn(stored)) refuse(stored.authorId === user.id ? 'id_taken' : 'not_author');

  const updatedAtMs = trustedTime(body.updatedAt, arrival);
  const verdict = judgeRevision(
    stored ? { ...stored, updatedAtMs: Date.parse(stored.updatedAt) } : null,
    {
      ...body,
      first,
      updatedAtMs,
      baseKnown: tables.writes.has(`${user.id} ${body.baseRevision}`),
    },
  );
  if (verdict.outcome === 'waits') refuse(verdict.code);

  const {
    id = body.id,
    reference = takeReference(tables, project.id, first),
    history = [],
  } = stored ?? {};
  const [conflicts, aliases] = [stored?.conflicts ?? [], stored?.aliases ?? []];
  if (id !== body.id && !aliases.includes(body.id)) aliases.push(body.id);
  tables.aliases.set(body.id, id);
  if (verdict.outcome === 'loses') {
    conflicts.push({ revision, receivedAt: stamp.receivedAt, content: body });
    stored!.position = stamp.position;
    return { reference, code: verdict.code };
  }
  if (verdict.outcome === 'displaces') conflicts.push(copyOf(tables, user.id, stored!.revision));
  const at = iso(updatedAtMs);
  history.push({ action: 'submitted', revision, actorId: user.id, actorName: user.name, at });
  tables.records.set(id, {
    ...withoutHidden(body, fields),
    ...stamp,
    ...{ id, reference, revision, date, history, conflicts, aliases },
    status: 'submitted',
    authorId: user.id,
    authorName: user.name,
    updatedAt: at,
    submittedAt: at,
  });
  return { reference };
};

const review: Apply<'review'> = ({ tables, user, arrival, stamp, first }, body) => {
  const stored = findRecord(tables, body.recordId)!;
  const { revision, decision, comment } = body;
  if (!copyOf(tables, stored.authorId, revision)) refuse('predecessor_missing');
  const verdict = judgeReview(stored, body, first);
  if (verdict === 'stale') return { code: 'review_stale' };
  const at = iso(trustedTime(body.at ?? stamp.receivedAt, arrival));
  const by = { actorId: user.id, actorName: user.name };
  const place = stored.history.findLastIndex((entry) => entry.revision === revision) + 1;
  stored.history.splice(place || Infinity, 0, { action: decision, revision, comment, at, ...by });
  stored.position = stamp.position;
  if (verdict === 'history') return {};
  Object.assign(stored, {
    status: decision,
    reviewerId: user.id,
    reviewComment: comment,
    updatedAt: at,
  });
  return {};
};

const defect: Apply<'defect'> = ({ tables, user, stamp, first }, body) => {
  const reference = takeReference(tables, body.projectId, first);
  tables.defects.set(body.id, {
    ...body,
    ...stamp,
    reference,
    status: 'open',
    reopenCount: 0,
    createdBy: user.id,
    createdByName: user.name,
    assigneeName: tables.users.get(body.assigneeId!)?.name,
    events: [],
  });
  return { reference };
};

const defectEvent: Apply<'defectEvent'> = ({ tables, user, stamp, first }, body) => {
  const stored = tables.defects.get(body.defectId)!;
  const later = stored.events.filter((each) => each.applied && each.receivedAt > stamp.receivedAt);
  const resent = () => (first.conflict ? null : defectAfterResent(stored, body, later));
  const after = first ? resent() : defectAfter(stored, body);
  const named = ({ assigneeId }) => ({ assigneeName: tables.users.get(assigneeId)?.name });
  const by = { actorId: user.id, actorName: user.name };
  stored.events.push({ ...body, ...by, ...named(body), ...stamp, applied: after !== null });
  stored.events.sort((a, b) => a.receivedAt.localeCompare(b.receivedAt));
  Object.assign(stored, after, named(after ?? stored), { position: stamp.position });
  return after ? {} : { code: 'defect_changed' };
};

const clockEvent: Apply<'clockEvent'> = ({ tables, user, arrival, stamp }, body) => {
  tables.clockEvents.set(body.id, {
    ...body,
    ...stamp,
    ...readFence(tables.projects.get(body.projectId)!, body),
    userId: user.id,
    userName: user.name,
    clockErrorMs: arrival.clockErrorMs,
  });
  return {};
};

const serviceReturn: Apply<'serviceReturn'> = (
  { tables, first },
  { assetId, projectId, clears },
) => {
  if (first) return {};
  const asset = assetNamed(tables, assetId);
  const checks = clears.map(({ recordId }) => findRecord(tables, recordId));
  if (checks.some((check) => check && assetNamed(tables, check.assetId) !== asset))
    refuse('invalid');
  const wasHere = asset.projectId === projectId || tables.removals.has(projectId + asset.id);
  if (!wasHere && checks.some((check) => check?.projectId !== projectId)) refuse('grant_missing');
  return {};
};

const appliers = { record, review, defect, defectEvent, clockEvent, serviceReturn };

function ownerOf(tables: Tables, type: WriteType, body): StoredWrite['owner'] {
  const owner = {
    record: () => body,
    review: () => findRecord(tables, body.recordId),
    defect: () => ({ ...body, kind: 'defect' }),
    defectEvent: () => ({ ...tables.defects.get(body.defectId), kind: 'defect' }),
    clockEvent: () => ({ ...body, kind: 'clock' }),
    siteAsset: () => ({ ...body, kind: 'assetCheck' }),
    serviceReturn: () => ({ ...body, kind: 'assetCheck' }),
  }[type]();
  if (!owner?.id) refuse('predecessor_missing');
  return { id: owner.id, projectId: owner.projectId, kind: owner.kind };
}

/** Refuses, unless an admin has taken this work in. Returns whether that was needed. */
export function admit({ tables, user, handingOver }: Caller, hash: string, refusal) {
  const code = handingOver ? (user.active ? 'token_expired' : 'account_disabled') : refusal;
  if (code && tables.decisions.get(`${user.id} ${hash}`) !== 'take') refuse(code);
  return Boolean(code);
}

function store(caller: Caller, type: WriteType, sent: unknown): StoredWrite {
  const { tables, user } = caller;
  const body = writeRoutes[type].schema.safeParse(sent).data ?? refuse('invalid');
  const { hash, bytes } = freeze(body);
  if (bytes > limits.recordBytes) refuse('record_too_large');
  const owner = ownerOf(tables, type, body);
  const access = accessTo(tables, user, owner.projectId);
  const takenIn = admit(caller, hash, replayRefusal(access, owner.kind, { type, body }));
  const earlier = tables.writes.get(`${user.id} ${hash}`);
  if (earlier) return earlier;

  const first = redeem(tables, user.id + hash, sent.voucher);
  const { arrival } = first ?? caller;
  if (type === 'defectEvent' && !first) {
    const stored = tables.defects.get(owner.id)!;
    if (awaitsEarlierStep(body, { ...stored, eventIds: tables.usedIds }))
      refuse('predecessor_missing');
    admit(caller, hash, defectActionRefusal(access, stored, body.action));
  }
  if (type !== 'record' && tables.usedIds.has(body.id)) refuse('id_taken');
  checkNames(tables, body);
  const receivedAt = iso(arrival.receivedAtMs);
  const stamp = {
    position: tables.journal.length + 1,
    receivedAt,
    takenIn: takenIn || Boolean(first?.takenIn),
  };
  const outcome = appliers[type]?.({ ...caller, arrival, hash, stamp, first }, body) ?? {};
  journal(tables);
  const { code: conflict, reference } = outcome;
  const voucher = vouch(tables, user.id + hash, { ...stamp, conflict, reference, arrival });
  const write = {
    ...outcome,
    voucher,
    type,
    body,
    hash,
    owner,
    receivedAt,
    receipt: latestReceipt(tables),
  };
  tables.writes.set(`${user.id} ${hash}`, write);
  plantEffects[type]?.({ ...caller, arrival }, body, tables.usedIds.has(body.id));
  tables.usedIds.add(body.id);
  for (const media of body.media ?? []) {
    tables.media.set(media.id, {
      ...media,
      authorId: user.id,
      owner,
      hash,
      ...tables.media.get(media.id),
    });
  }
  return write;
}

export function receive(caller: Caller, type: WriteType, sent: WriteBody): WriteResult {
  const { id } = sent;
  try {
    const { code, hash, reference, receipt, voucher, body } = store(caller, type, sent);
    const named = (body.media ?? []).map((media) => media.id);
    const missingMedia = named.filter((each) => !caller.tables.media.get(each)?.content);
    const status = code ? statusOf(code) : 200;
    return { id, status, code, revision: hash, reference, receipt, voucher, missingMedia };
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    return { id, status: statusOf(error.code), code: error.code };
  }
}
