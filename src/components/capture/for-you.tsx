import { isOverdue } from '@toeboard/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { titleOf } from '~/lib/format';
import { useStoreInView } from '~/lib/hooks/use-store-in-view';
import { useToday } from '~/lib/hooks/use-today';
import { detailPath, draftPath } from '~/lib/navigation';
import type { Summary } from '~/models/cache';
import { useAccess, useProject, useWorkspace } from '~/providers/workspace';
import { forYou, NAMED_ROWS } from '~/services/records/digests';
import { statusLooks } from '../pills';
import { DueRow, OverduePill } from '../readiness/due-row';
import { useDueWork } from '../readiness/use-due-work';
import { RowGroup, Section } from '../ui/card';
import { ListRow } from '../ui/list-row';
import type { PillLook } from '../ui/pill';

interface Group extends PillLook {
  name: keyof ReturnType<typeof forYou>;
  /** Shows the same rows under Records. */
  query: string;
}

const groups: Group[] = [
  { name: 'drafts', query: 'status=draft', ...statusLooks.draft },
  { name: 'returned', query: 'status=returned&mine=1', ...statusLooks.returned },
  {
    name: 'myDefects',
    query: 'type=defect&status=open,inProgress&assignedToMe=1',
    icon: 'wrench-outline',
    tone: 'accent',
  },
  { name: 'toReview', query: 'status=submitted', icon: 'eye-check-outline', tone: 'primary' },
];

function GroupRow({ group, rows, count }: { group: Group; rows: Summary[]; count: number }) {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const today = useToday();
  const overdue =
    group.name === 'myDefects' ? rows.filter((row) => isOverdue(row, today)).length : 0;

  function open() {
    const [only] = rows;
    if (!only || count > 1) return router.navigate(`/records?${group.query}`);
    const draft = outbox.items().get(only.id)?.draft;
    router.navigate(draft ? draftPath(draft) : detailPath(only));
  }

  return (
    <ListRow
      compact
      icon={group.icon}
      tone={group.tone}
      title={t(`capture.forYou.${group.name}`, { count })}
      detail={[...new Set(rows.slice(0, NAMED_ROWS).map(titleOf))].join(', ')}
      trailing={overdue > 0 ? <OverduePill count={overdue} /> : undefined}
      onPress={open}
    />
  );
}

export function ForYou() {
  const { t } = useTranslation();
  const access = useAccess();
  const overview = useStoreInView(useWorkspace().overviewOf(useProject().id));
  const waiting = useMemo(() => forYou(overview, access), [overview, access]);
  const shown = groups.filter(({ name }) => waiting[name].count > 0);
  const due = useDueWork();
  const dueRows = (['stopped', 'owed'] as const).filter((name) => due[name].length > 0);
  // It arrives at one stroke, since each change moves the tiles below.
  const arriving = due.status === 'loading' || due.status === 'partial';
  if (arriving || shown.length + dueRows.length === 0) return null;

  return (
    <Section title={t('capture.forYou.title')}>
      <RowGroup>
        {dueRows.map((name) => (
          <DueRow key={name} name={name} work={due[name]} />
        ))}
        {shown.map((group) => (
          <GroupRow key={group.name} group={group} {...waiting[group.name]} />
        ))}
      </RowGroup>
    </Section>
  );
}
