import type { Summary } from '~/models/cache';
import { bucketOfReference, type ProjectCache } from '../cache/project-cache';
import type { Context } from '../context';
import { viewDefect, type DefectView } from '../defects/view';
import { oncePer } from '../once-per';
import { viewRecord, type RecordView } from './view';

/** Summaries by id, and by the ids of diaries that were folded into them. */
export const indexOf = oncePer((summaries: readonly Summary[]): ReadonlyMap<string, Summary> => {
  const index = new Map<string, Summary>();
  for (const summary of summaries) {
    index.set(summary.id, summary);
    for (const alias of summary.aliases ?? []) index.set(alias, summary);
  }
  return index;
});

function isAmong(ids: readonly string[]) {
  const wanted = new Set(ids);
  return ({ id, aliases }: Summary) => wanted.has(id) || aliases?.some((each) => wanted.has(each));
}

export interface Views {
  /** The server's row, without this phone's work. */
  summaryOf(id: string): Summary | undefined;
  record(id: string): RecordView | null;
  defect(id: string): DefectView | null;
}

/** Reads the buckets that hold these ids. The views lay the outbox over them as it is when called. */
export async function readViews(
  { cache, outbox }: Context,
  projectId: string,
  ids: readonly string[],
  summaries: readonly Summary[],
): Promise<Views> {
  const project = cache.project(projectId);
  const index = indexOf(summaries.filter(isAmong(ids)));
  const summaryOf = (id: string) => index.get(id);
  const known = ids.flatMap((id) => summaryOf(id) ?? []);
  const bucketsOf = (defects: boolean) => [
    ...new Set(known.filter(({ kind }) => (kind === 'defect') === defects).map(bucketOfReference)),
  ];
  const byId = <T extends { id: string }>(items: T[]) =>
    new Map(items.map((item) => [item.id, item]));
  const records = byId(await project.records.read(bucketsOf(false)));
  const defects = byId(await project.defects.read(bucketsOf(true)));
  const writesOf = (...subjectIds: string[]) =>
    subjectIds
      .flatMap((id) => outbox.items().get(id)?.writes ?? [])
      .sort((a, b) => a.order - b.order);

  return {
    summaryOf,
    record(id) {
      const { id: recordId, aliases = [] } = summaryOf(id) ?? { id };
      return viewRecord(records.get(recordId), writesOf(recordId, ...aliases), cache.user());
    },
    defect: (id) =>
      viewDefect(
        defects.get(id),
        writesOf(id),
        cache.user(),
        cache.projectOf(projectId)?.roster ?? [],
      ),
  };
}

/** Enough of the list to find this id: usually its newest part, which is read first. */
async function summariesFor({ summaries }: ProjectCache, id: string) {
  const { items } = summaries.watch().getState();
  return items.some(isAmong([id])) ? items : summaries.all();
}

export async function lookUp(context: Context, projectId: string, id: string): Promise<Views> {
  return readViews(
    context,
    projectId,
    [id],
    await summariesFor(context.cache.project(projectId), id),
  );
}
