import { randomUUID } from 'node:crypto';
import type { TemplateDetail, TemplateDraft } from '@toeboard/domain/admin';
import { statement, type Db } from '../database/statements';
import { freezeNatively } from '../hashing';
import { changeSetUp, type Actor } from '../journal/set-up-change';
import { Refusal } from '../refusal';
import type { Backend } from '../services';
import { readTemplate } from './catalogue';
import { publishVersion, type Drafted } from './operations';

// A draft reaches no phone, so it is not journalled. The journal's lock only puts editors in turn.

/** A template, and the revision of it that the admin was looking at. */
type Seen = Pick<TemplateDetail, 'id' | 'revision'>;

const upsertDraft = statement(`
  insert into template_drafts (id, org_id, kind, draft, saved_by, saved_at)
  values ($1, $2, $3, $4, $5, $6)
  on conflict (id) do update set draft = $4, saved_by = $5, saved_at = $6`);

const deleteDraft = statement('delete from template_drafts where id = $1');

export const storeDraft = (db: Db, { time }: Backend, by: Actor, { id, kind, draft }: Drafted) =>
  upsertDraft(db, id, by.orgId, kind, draft, by.id, new Date(time.now()));

function checkSeen(current: TemplateDetail, seen: Seen) {
  if (current.revision !== seen.revision) throw new Refusal('draft_changed');
  return current;
}

export async function startDraft(backend: Backend, by: Actor, template: Omit<Drafted, 'id'>) {
  const id = randomUUID();
  await storeDraft(backend.pool, backend, by, { ...template, id });
  return id;
}

/** The reply is read under the lock, so its revision is never that of someone else's save. */
export const saveDraft = (backend: Backend, by: Actor, seen: Seen, draft: TemplateDraft) =>
  changeSetUp(backend, by, [], async ({ db }) => {
    const current = await readTemplate(db, by.orgId, seen.id);
    // A save that is sent again, after its reply was lost, is no conflict.
    if (freezeNatively(draft).hash === current.revision) return current;
    await storeDraft(db, backend, by, { ...checkSeen(current, seen), draft });
    return readTemplate(db, by.orgId, seen.id);
  });

export const discardDraft = (backend: Backend, by: Actor, seen: Seen) =>
  changeSetUp(backend, by, [], async ({ db }) => {
    checkSeen(await readTemplate(db, by.orgId, seen.id), seen);
    await deleteDraft(db, seen.id);
  });

export const publishDraft = (backend: Backend, by: Actor, seen: Seen) =>
  changeSetUp(backend, by, [], async (scope) => {
    const current = checkSeen(await readTemplate(scope.db, by.orgId, seen.id), seen);
    if (current.status === 'published' && !current.hasDraft) return;
    await publishVersion(scope, by, current);
    await deleteDraft(scope.db, seen.id);
  });
