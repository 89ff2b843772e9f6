import { joinDetails } from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatNearDay } from '~/lib/format';
import { useToday } from '~/lib/hooks/use-today';
import { AssetRow } from '../assets/asset-row';
import { NothingYet } from '../form/nothing-yet';
import { useStartRecord } from '../form/use-start-record';
import { kindIcons } from '../kind-icons';
import { Header } from '../ui/header';
import { List } from '../ui/list';
import { ListRow } from '../ui/list-row';
import { Screen } from '../ui/screen';
import { DuePill } from './looks';
import { useDueWork, type DueWork } from './use-due-work';
import { useKnowledge } from './use-knowledge';

export function DueScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { stopped, owed, status, reload } = useDueWork();
  const { start, dialog } = useStartRecord();
  const header = <Header title={t('readiness.due.title')} subtitle={useKnowledge().words} />;
  const work = [...stopped, ...owed];

  function renderWork({ item: { asset, template, dueness } }: { item: DueWork }) {
    if (asset)
      return <AssetRow asset={asset} onPress={() => router.navigate(`/asset/${asset.id}`)} />;
    const lastDone = dueness?.lastDay
      ? t('readiness.lastDone', { day: formatNearDay(dueness.lastDay, today) })
      : t('readiness.neverDone');
    return (
      <ListRow
        card
        icon={kindIcons[template.kind]}
        title={template.title}
        detail={joinDetails(dueness && t('terms.every', { count: dueness.validDays }), lastDone)}
        onPress={() => start({ from: template })}
      >
        {dueness && <DuePill dueness={dueness} />}
      </ListRow>
    );
  }

  return (
    <Screen scroll={work.length === 0} header={header}>
      {work.length > 0 ? (
        <List data={work} keyExtractor={({ id }) => id} renderItem={renderWork} />
      ) : (
        <NothingYet
          status={status}
          title={t('readiness.due.none')}
          message={t('readiness.due.noneMessage')}
          onReload={reload}
        />
      )}
      {dialog}
    </Screen>
  );
}
