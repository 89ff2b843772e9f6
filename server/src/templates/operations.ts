import { randomUUID } from 'node:crypto';
import {
  fieldSchema,
  idSchema,
  limits,
  nameSchema,
  templateKindSchema,
  textSchema,
  type Template,
  type TemplateKind,
} from '@toeboard/domain';
import { z } from 'zod';
import { statement } from '../database/statements';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { found, parseOrRefuse, Refusal } from '../refusal';
import type { Backend } from '../services';

const fieldsSchema = z
  .array(
    fieldSchema
      .refine(({ type, options }) => type !== 'choice' || options?.length, 'A choice needs options')
      .refine(({ min, max }) => (min ?? -Infinity) <= (max ?? Infinity), 'min is above max'),
  )
  .max(limits.templateFields)
  .refine((all) => new Set(all.map(({ key }) => key)).size === all.length, 'Keys must differ');

const versionSchema = z
  .object({
    /** The template that this is the next version of. Without it, a new template starts. */
    id: idSchema.optional(),
    kind: templateKindSchema,
    title: nameSchema,
    fields: fieldsSchema,
    content: textSchema().nullable().default(null),
    assetType: nameSchema.nullable().default(null),
  })
  .refine(({ kind, assetType }) => (kind === 'assetCheck') === (assetType !== null), {
    path: ['assetType'],
    error: 'An asset check needs an asset type, and no other template has one',
  });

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
    (id, version, org_id, kind, title, fields, content, asset_type, bytes, position, published)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, true)`);

async function unpublish({ db, log }: SetUpScope, latest: Latest, action: string) {
  const { id, org_id, version, published } = latest;
  if (published) await markUnpublished(db, id, version, log(org_id, action, id, { id, version }));
}

export async function publishTemplate(
  backend: Backend,
  by: Actor,
  input: z.input<typeof versionSchema>,
): Promise<Template> {
  const draft = parseOrRefuse(versionSchema, input);
  const { orgId } = by;
  return changeSetUp(backend, by, [], async (scope) => {
    const latest = draft.id ? found((await selectLatest(scope.db, draft.id, orgId))[0]) : null;
    if (latest && latest.kind !== draft.kind) {
      throw new Refusal('invalid', 'A template keeps its kind from one version to the next.');
    }
    if (latest) await unpublish(scope, latest, 'template.superseded');

    const id = latest?.id ?? randomUUID();
    const template = { ...draft, id, orgId, version: (latest?.version ?? 0) + 1 };
    const { version, kind, title, fields, content, assetType } = template;
    const columns = [id, version, orgId, kind, title, JSON.stringify(fields), content, assetType];
    const bytes = Buffer.byteLength(JSON.stringify(template));
    const position = scope.log(orgId, 'template.published', id, template);
    await insertVersion(scope.db, ...columns, bytes, position);
    return { ...template, published: true };
  });
}

/** No new record starts from it. Those already started still validate and sync. */
export const withdrawTemplate = (backend: Backend, by: Actor, id: string) =>
  changeSetUp(backend, by, [], async (scope) => {
    const [latest] = await selectLatest(scope.db, id, by.orgId);
    await unpublish(scope, found(latest), 'template.withdrawn');
  });
