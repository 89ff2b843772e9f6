import { shiftDay } from '@toeboard/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay, formatNearDay } from '~/lib/format';
import { useAction } from '~/lib/hooks/use-action';
import { useToday } from '~/lib/hooks/use-today';
import { detailPath, draftPath } from '~/lib/navigation';
import { useAccess, useProject, useWorkspace } from '~/providers/workspace';
import { useRowsFrom } from '../form/use-rows';
import { StatusPill } from '../pills';
import { Button } from '../ui/button';
import { RowGroup } from '../ui/card';
import { DaySheet } from '../ui/day-picker';
import { Header } from '../ui/header';
import { ListRow } from '../ui/list-row';
import { Pill } from '../ui/pill';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

const DAYS_LISTED = 7;

/** The user's last week of diaries, so that a missed day shows. */
export function DiaryDays() {
  const { t } = useTranslation();
  const { records, drafts, outbox } = useWorkspace();
  const { userId } = useAccess();
  const project = useProject();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const { rows, complete } = useRowsFrom(
    project.id,
    shiftDay(today, 1 - DAYS_LISTED),
    (row) => row.kind === 'diary' && row.authorId === userId,
  );

  const open = useAction(async (day: string) => {
    const id = await records.openDiary(project, day);
    const submitted = await records.get(project.id, id);
    const draft = submitted ? outbox.items().get(id)?.draft : drafts.find('record', id);
    router.replace(draft ? draftPath(draft) : detailPath({ id, kind: 'diary' }));
  });

  function renderDay(_: unknown, daysAgo: number) {
    const day = shiftDay(today, -daysAgo);
    const diary = rows.find(({ date }) => date === day);
    const unstarted = complete && <Pill icon="plus" tone="neutral" label={t('diary.notStarted')} />;
    return (
      <ListRow
        key={day}
        className="min-h-14 py-2"
        title={formatNearDay(day, today)}
        detail={daysAgo <= 1 ? formatDay(day) : undefined}
        trailing={diary ? <StatusPill status={diary.status} /> : unstarted}
        onPress={() => open.run(day)}
      />
    );
  }

  return (
    <Screen
      header={<Header title={t('diary.title')} subtitle={project.name} />}
      footer={
        <Button label={t('diary.openToday')} busy={open.busy} onPress={() => open.run(today)} />
      }
    >
      <Text tone="neutral">{t('diary.whichDay')}</Text>
      <RowGroup>{Array.from({ length: DAYS_LISTED }, renderDay)}</RowGroup>
      <Button
        variant="outline"
        icon="calendar-blank-outline"
        label={t('diary.anotherDay')}
        onPress={() => setPicking(true)}
      />
      <DaySheet
        open={picking}
        label={t('diary.anotherDay')}
        value={null}
        today={today}
        max={today}
        onChange={open.run}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}
