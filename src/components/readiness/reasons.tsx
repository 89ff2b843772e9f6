import { joinDetails, statusOfReason, type Reason } from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatDay, formatNearDay } from '~/lib/format';
import { useToday } from '~/lib/hooks/use-today';
import { detailPath, draftPath } from '~/lib/navigation';
import { useProject, useWorkspace } from '~/providers/workspace';
import { indexOf } from '~/services/records/lookup';
import { kindIcons } from '../kind-icons';
import { statusLooks, syncLooks } from '../pills';
import { RowGroup, Section } from '../ui/card';
import type { IconName } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Pill } from '../ui/pill';
import { readinessLooks } from './looks';

const icons: Record<Reason['code'], IconName> = {
  criticalFailure: 'close-octagon-outline',
  criticalDefect: kindIcons.defect,
  highDefect: kindIcons.defect,
  certificateExpired: 'certificate-outline',
  neverChecked: 'clipboard-outline',
  overdue: 'calendar-alert',
  due: 'calendar-today',
  failedItem: 'close-circle-outline',
  certificateExpiring: 'certificate-outline',
};

const heldLooks = { draft: statusLooks.draft, unsent: syncLooks.pending };

/** Where its check or defect opens. One from another project cannot be opened here. */
function useSourcePath({ sourceId = '', held }: Reason) {
  const { listOf, outbox } = useWorkspace();
  const { local, cached } = useStore(listOf(useProject().id));
  const row = indexOf(local).get(sourceId) ?? indexOf(cached).get(sourceId);
  const draft = held === 'draft' && outbox.items().get(sourceId)?.draft;
  return row && (draft ? draftPath(draft) : detailPath(row));
}

function ReasonRow({ reason, path }: { reason: Reason; path?: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const { code, label, byName, day, held } = reason;
  const name = t(`terms.reason.${code}`);
  const dated =
    code === 'overdue' || code === 'certificateExpired' || code === 'certificateExpiring';
  const status = statusOfReason[code];
  return (
    <ListRow
      icon={icons[code]}
      tone={status === 'ready' ? 'accent' : readinessLooks[status].tone}
      title={label ?? name}
      detail={joinDetails(
        label && joinDetails(name, byName, formatNearDay(day, today)),
        dated && t(`readiness.when.${code}`, { day: formatDay(day) }),
      )}
      onPress={path ? () => router.navigate(path) : undefined}
    >
      {held && <Pill {...heldLooks[held]} label={t(`readiness.held.${held}`)} />}
    </ListRow>
  );
}

/** Finding the source reads the project's history, which a check that is only due can do without. */
function LinkedReasonRow({ reason }: { reason: Reason }) {
  return <ReasonRow reason={reason} path={useSourcePath(reason)} />;
}

/** What decides the status, and then what is only worth knowing. */
export function Reasons({ reasons, linked }: { reasons: Reason[]; linked: boolean }) {
  const { t } = useTranslation();
  return (['why', 'alsoKnow'] as const).map((group) => {
    const own = reasons.filter(
      ({ code }) => (statusOfReason[code] === 'ready') !== (group === 'why'),
    );
    return (
      own.length > 0 && (
        <Section key={group} title={t(`readiness.${group}`)}>
          <RowGroup>
            {own.map((reason) => {
              const Row = linked && reason.sourceId ? LinkedReasonRow : ReasonRow;
              return <Row key={reason.key} reason={reason} />;
            })}
          </RowGroup>
        </Section>
      )
    );
  });
}
