import type { RecordWrite, Template } from '@toeboard/domain';
import { LRUCache } from 'lru-cache';
import { lookup, type Db } from '../database/statements';

interface Key {
  id: string;
  version: number;
}

type Version = Key &
  Pick<Template, 'kind' | 'title' | 'fields'> & { org_id: string; bytes: number };
type Naming = Pick<RecordWrite, 'templateId' | 'templateVersion'>;

const CACHE_BYTES = 16 * 1024 * 1024;

const selectVersions = lookup<Key, Version>(
  'id uuid, version integer',
  `select t.id, t.version, t.org_id, t.kind, t.title, t.fields, t.bytes from template_versions t
   where t.id = wanted.id and t.version = wanted.version`,
);

const nameOf = (id: Naming['templateId'], version: Naming['templateVersion']) => `${id} ${version}`;

export type TemplateFinder = ReturnType<typeof createTemplateFinder>;
export type TemplateOf = Awaited<ReturnType<TemplateFinder>>;

/** Finds the versions that records name. A version never changes, so each is read once. */
export function createTemplateFinder() {
  const cache = new LRUCache<string, Version>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes,
  });

  return async (db: Db, records: readonly Naming[]) => {
    const versions = new Map<string, Version>();
    const unread: Key[] = [];
    for (const { templateId: id, templateVersion: version } of records) {
      const cached = cache.get(nameOf(id, version));
      if (cached) versions.set(nameOf(id, version), cached);
      else if (id && version) unread.push({ id, version });
    }
    for (const row of await selectVersions(db, unread)) {
      versions.set(nameOf(row.id, row.version), row);
      cache.set(nameOf(row.id, row.version), row);
    }
    return (orgId: string, record: Naming) => {
      const version = versions.get(nameOf(record.templateId, record.templateVersion));
      return version?.org_id === orgId ? version : null;
    };
  };
}
