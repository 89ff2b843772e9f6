import type { RecordWrite, Template } from '@toeboard/domain';
import { LRUCache } from 'lru-cache';
import { lookup, type Db } from '../database/statements';

interface Key {
  id: string;
  version: number;
}

type Version = Key &
  Pick<Template, 'kind' | 'title' | 'fields' | 'assetType'> & {
    org_id: string;
    bytes: number;
    stamp: string;
  };
type Naming = Pick<RecordWrite, 'templateId' | 'templateVersion'>;

const CACHE_BYTES = 16 * 1024 * 1024;

const selectVersions = lookup<
  Key & { stamp?: string },
  Omit<Version, 'fields'> & { fields: Version['fields'] | null }
>(
  'id uuid, version integer, stamp sha256',
  `select t.id, t.version, t.org_id, t.kind, t.title, t.asset_type as "assetType", t.bytes,
     e.hash as stamp,
     case when e.hash is distinct from wanted.stamp then t.fields end as fields
   from template_versions t
   join journal_entries e on e.journal_id = t.org_id and e.position = t.position
   where t.id = wanted.id and t.version = wanted.version`,
);

const nameOf = (id: Naming['templateId'], version: Naming['templateVersion']) => `${id} ${version}`;

export type TemplateFinder = ReturnType<typeof createTemplateFinder>;
export type TemplateOf = Awaited<ReturnType<TemplateFinder>>;

/**
 * Finds the versions that records name, and reads the fields of each once. The journal's hash
 * stamps them, since a restore can lose a version and its number then goes to another.
 */
export function createTemplateFinder() {
  const cache = new LRUCache<string, Version>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes,
  });

  return async (db: Db, records: readonly Naming[]) => {
    const cached = new Map<string, Version | undefined>();
    const keys = records.flatMap(({ templateId: id, templateVersion: version }) => {
      const known = cache.get(nameOf(id, version));
      cached.set(nameOf(id, version), known);
      return id && version ? { id, version, stamp: known?.stamp } : [];
    });
    const versions = new Map<string, Version | undefined>();
    for (const { fields, ...row } of await selectVersions(db, keys)) {
      const name = nameOf(row.id, row.version);
      const fresh = fields && { ...row, fields };
      versions.set(name, fresh ?? cached.get(name));
      if (fresh) cache.set(name, fresh);
    }
    return (orgId: string, record: Naming) => {
      const version = versions.get(nameOf(record.templateId, record.templateVersion));
      return version?.org_id === orgId ? version : null;
    };
  };
}
