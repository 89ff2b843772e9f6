import { dayInZone, shiftDay, type RecordWrite } from '@toeboard/domain';
import type { Db } from '../database/statements';
import type { Item } from '../writes/subject';
import { findRecords, insertAliases, selectDiaries, type DiaryDay, type RecordRow } from './sql';

const keyOf = ({ project_id, date, author_id }: DiaryDay) => project_id + date + author_id;

const diaryDayOf = ({ author, body }: Item<RecordWrite>, date: string): DiaryDay => ({
  project_id: body.projectId,
  date,
  author_id: author.user.id,
});

/** The project's time zone is not read yet, but in any zone the day is within one of UTC's. */
function possibleDays({ date, createdAt }: RecordWrite) {
  return date ? [date] : [-1, 0, 1].map((days) => shiftDay(dayInZone(createdAt, 'UTC'), days));
}

/** The records that these writes could be revisions of, and those that the batch goes on to make. */
export async function loadKnownRecords(db: Db, items: readonly Item<RecordWrite>[]) {
  const ids = items.map(({ body }) => body.id);
  const days = items
    .filter(({ body }) => body.kind === 'diary')
    .flatMap((item) => possibleDays(item.body).map((date) => diaryDayOf(item, date)));
  const [byName, diaries] = await Promise.all([findRecords(db, ids), selectDiaries(db, days)]);
  // Named ones come last and replace the others, so that each record is one object.
  const byDay = new Map(
    [...diaries, ...byName.values()]
      .filter(({ kind }) => kind === 'diary')
      .map((row) => [keyOf(row), row]),
  );
  const aliases: { id: string; record_id: string }[] = [];

  return {
    named: (id: string) => byName.get(id),
    diaryOf: (item: Item<RecordWrite>, date: string) =>
      item.body.kind === 'diary' ? byDay.get(keyOf(diaryDayOf(item, date))) : undefined,
    /** From now on, this id names this record. */
    name(id: string, row: RecordRow) {
      if (byName.has(id)) return;
      byName.set(id, row);
      if (row.kind === 'diary') byDay.set(keyOf(row), row);
      if (id !== row.id) aliases.push({ id, record_id: row.id });
    },
    saveAliases: () => insertAliases(db, aliases),
  };
}
