import { isOverdue, joinDetails } from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatDateTime, formatNearDay, titleOf } from '~/lib/format';
import { detailPath } from '~/lib/navigation';
import { useProject, useWorkspace } from '~/providers/workspace';
import type { DefectView } from '~/services/defects/view';
import { indexOf } from '~/services/records/lookup';
import { kindIcons } from '../kind-icons';
import { AssetFact, Fact, LocationFact, TakenInFact } from '../records/facts';
import { referenceOf } from '../records/words';
import { RowGroup } from '../ui/card';

function SourceFact({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const source = useStore(
    useWorkspace().listOf(useProject().id),
    ({ local, cached }) => local.find(({ id }) => id === recordId) ?? indexOf(cached).get(recordId),
  );
  const fact = { icon: kindIcons.inspection, label: t('defects.detail.source') };
  if (!source || source.status === 'draft')
    return <Fact {...fact} value={t('defects.detail.sourceMissing')} />;
  return (
    <Fact
      {...fact}
      value={titleOf(source)}
      detail={referenceOf(source)}
      onPress={() => router.navigate(detailPath(source))}
    />
  );
}

interface DefectFactsProps {
  defect: DefectView;
  today: string;
  /** Absent for someone who may not assign it. */
  onAssign?: () => void;
}

export function DefectFacts({ defect, today, onAssign }: DefectFactsProps) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const { dueDate, assetId, sourceRecordId } = defect;
  const overdue = isOverdue(defect, today);
  return (
    <RowGroup>
      <Fact
        icon="account-hard-hat-outline"
        label={t('defects.assignment.assignee')}
        value={defect.assigneeName ?? t('defects.unassigned')}
        onPress={onAssign}
      />
      <Fact
        icon={overdue ? 'calendar-alert' : 'calendar-blank-outline'}
        tone={overdue ? 'destructive' : undefined}
        label={t('defects.assignment.dueDate')}
        value={
          dueDate
            ? joinDetails(formatNearDay(dueDate, today), overdue && t('defects.overdue'))
            : t('defects.noDueDate')
        }
        onPress={onAssign}
      />
      <LocationFact where={defect} note={defect.locationNote} />
      {assetId ? <AssetFact assetId={assetId} /> : null}
      {sourceRecordId ? <SourceFact recordId={sourceRecordId} /> : null}
      <Fact
        icon="account-outline"
        label={t('defects.detail.raisedBy')}
        value={defect.createdByName}
        detail={formatDateTime(defect.createdAt, timeZone)}
      />
      {defect.takenIn && <TakenInFact />}
    </RowGroup>
  );
}
