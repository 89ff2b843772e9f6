import type { Template } from '@toeboard/domain';
import type { TemplateDetail, TemplateSummary } from '@toeboard/domain/admin';
import { statement, type Db } from '../database/statements';
import { freezeNatively } from '../hashing';
import { turnsSql } from '../journal/sql';
import { nameSql } from '../people/sql';
import { found } from '../refusal';
import { templateFeed } from './feed';

const PUBLICATIONS = turnsSql('known.id', 'template.published');

const SUMMARY = `
  known.id, coalesce(d.kind, v.kind) as kind, v.version, d.id is not null as "hasDraft",
  working.draft ->> 'title' as title, working.draft ->> 'assetType' as "assetType",
  json_array_length(working.draft -> 'fields') as "fieldCount",
  case when v.id is null then 'draft' when v.published then 'published' else 'withdrawn' end as status,
  iso_instant(coalesce(d.saved_at, latest.at)) as "updatedAt",
  case when d.id is null then latest.actor_name else ${nameSql('d.saved_by')} end as "updatedByName"`;

const TEMPLATES = `
  from (select id from template_versions where org_id = $1
        union select id from template_drafts where org_id = $1) known
  left join template_drafts d on d.id = known.id
  left join lateral (
    select * from template_versions where id = known.id order by version desc limit 1) v on true
  left join lateral ${PUBLICATIONS} latest on latest.turn = v.version
  cross join lateral (
    select coalesce(d.draft, json_build_object(
      'title', v.title, 'fields', v.fields, 'content', v.content, 'assetType', v.asset_type,
      'induction', v.induction)) as draft
  ) working`;

const VERSIONS = `array(
  select json_build_object(
    'version', t.version, 'title', t.title, 'published', t.published,
    'fieldCount', json_array_length(t.fields),
    'publishedAt', iso_instant(p.at), 'publishedByName', p.actor_name)
  from template_versions t join ${PUBLICATIONS} p on p.turn = t.version
  where t.id = known.id order by t.version desc)`;

/** Takes the organisation. */
export const selectTemplates = statement<TemplateSummary>(
  `select ${SUMMARY} ${TEMPLATES} order by searchable(working.draft ->> 'title'), known.id`,
);

const selectDetail = statement<Omit<TemplateDetail, 'revision'>>(
  `select ${SUMMARY}, working.draft, ${VERSIONS} as versions ${TEMPLATES} where known.id = $2`,
);

export async function readTemplate(db: Db, orgId: string, id: string): Promise<TemplateDetail> {
  const detail = found((await selectDetail(db, orgId, id))[0]);
  return { ...detail, revision: freezeNatively(detail.draft).hash };
}

/** Takes the organisation, the template and the version. */
export const selectVersion = statement<{ template: Template }>(`
  select ${templateFeed.json} as template from template_versions e
  where e.org_id = $1 and e.id = $2 and e.version = $3`);
