import sql, { type Sql } from 'sql-template-tag';

/** A question keeps its key from version to version. This is its wording in the last that asked it. */
export const questionSql = (orgId: string, templateId: Sql | string, key: Sql | string) => sql`(
  select jsonb_build_object('label', field ->> 'label', 'templateTitle', t.title)
  from template_versions t, json_array_elements(t.fields) field
  where t.org_id = ${orgId} and t.id = ${templateId} and field ->> 'key' = ${key}
  order by t.version desc limit 1)`;
