import { randomUUID } from 'node:crypto';
import { idSchema, templateKindSchema, type Template, type TemplateKind } from '@toeboard/domain';
import {
  templateDraftSchema,
  templateProblems,
  tidyTemplate,
  type JournalAction,
  type TemplateDetail,
} from '@toeboard/domain/admin';
import type { z } from 'zod';
import { statement } from '../database/statements';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { found, parseOrRefuse, Refusal } from '../refusal';
import type { Backend } from '../services';

const versionSchema = templateDraftSchema.extend({
  /** The template that this is the next version of. Without it, a new template starts. */
  id: idSchema.optional(),
  kind: templateKindSchema,
  content: templateDraftSchema.shape.content.default(null),
  assetType: templateDraftSchema.shape.assetType.default(null),
});

export type Drafted = Pick<TemplateDetail, 'id' | 'kind' | 'draft'>;

interface Latest {
  id: string;
  org_id: string;
  version: number;
  kind: TemplateKind;
  published: boolean;
}

const selectLatest = statement<Latest>(`
  select id, org_id, version, kind, published from template_versions
  where id = $1 and org_id = $2 order by version desc limit 1`);

const markUnpublished = statement(
  'update template_versions set published = false, position = $3 where id = $1 and version = $2',
);

const insertVersion = statement(`
  insert into template_versions
    (id, version, org_id, kind, title, fields, content, asset_type, induction, bytes, position, published)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, true)`);

async function unpublish({ db, log }: SetUpScope, latest: Latest, action: JournalAction) {
  const { id, org_id, version, published } = latest;
  if (published) await markUnpublished(db, id, version, log(org_id, action, id, { id, version }));
}

export async function publishVersion(
  scope: SetUpScope,
  { orgId }: Actor,
  { id, kind, draft }: Drafted,
): Promise<Template> {
  const [problem] = templateProblems(kind, draft);
  if (problem) {
    throw new Refusal('not_publishable', `${problem.path}: ${problem.code.replaceAll('_', ' ')}`);
  }
  const [latest] = await selectLatest(scope.db, id, orgId);
  if (latest && latest.kind !== kind) {
    throw new Refusal('invalid', 'A template keeps its kind from one version to the next.');
  }
  if (latest) await unpublish(scope, latest, 'template.superseded');

  const version = (latest?.version ?? 0) + 1;
  const template = { ...tidyTemplate(kind, draft), id, orgId, kind, version };
  const { title, fields, content, assetType, induction } = template;
  const columns = [id, version, orgId, kind, title, JSON.stringify(fields), content, assetType];
  const bytes = Buffer.byteLength(JSON.stringify(template));
  const position = scope.log(orgId, 'template.published', id, template);
  await insertVersion(scope.db, ...columns, induction, bytes, position);
  return { ...template, published: true };
}

export async function publishTemplate(
  backend: Backend,
  by: Actor,
  input: z.input<typeof versionSchema>,
): Promise<Template> {
  const { id, kind, ...draft } = parseOrRefuse(versionSchema, input);
  return changeSetUp(backend, by, [], async (scope) => {
    if (id) found((await selectLatest(scope.db, id, by.orgId))[0]);
    return publishVersion(scope, by, { id: id ?? randomUUID(), kind, draft });
  });
}

/** No new record starts from it. Those already started still validate and sync. */
export const withdrawTemplate = (backend: Backend, by: Actor, id: string) =>
  changeSetUp(backend, by, [], async (scope) => {
    const [latest] = await selectLatest(scope.db, id, by.orgId);
    await unpublish(scope, found(latest), 'template.withdrawn');
  });
