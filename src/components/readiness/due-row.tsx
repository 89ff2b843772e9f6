import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/list-row';
import { Pill } from '../ui/pill';
import { readinessLooks } from './looks';
import type { DueWork } from './use-due-work';

const NAMED = 3;

const looks = { stopped: readinessLooks.doNotUse, owed: readinessLooks.checkDue };

export function OverduePill({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Pill icon="calendar-alert" tone="destructive" label={t('capture.forYou.overdue', { count })} />
  );
}

/** One line of "For you", however much is due. */
export function DueRow({ name, work }: { name: keyof typeof looks; work: DueWork[] }) {
  const { t } = useTranslation();
  const overdue = work.filter(({ dueness }) => dueness?.state === 'overdue').length;
  const only = work.length === 1 && work[0]?.asset;
  return (
    <ListRow
      compact
      {...looks[name]}
      title={t(`readiness.due.${name}`, { count: work.length })}
      detail={work
        .slice(0, NAMED)
        .map(({ title }) => title)
        .join(', ')}
      trailing={name === 'owed' && overdue > 0 ? <OverduePill count={overdue} /> : undefined}
      onPress={() => router.navigate(only ? `/asset/${only.id}` : '/due')}
    />
  );
}
