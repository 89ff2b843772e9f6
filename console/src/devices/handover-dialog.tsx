import { mdiInboxArrowDownOutline, mdiTrashCanOutline } from '@mdi/js';
import type { HandoverDecision } from '@toeboard/domain';
import type { Device, ShownWrite } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { ConfirmDialog } from '../ui/confirm-dialog';
import type { Look } from '../ui/tones';

export const decisionLooks: Record<HandoverDecision, Look> = {
  take: { icon: mdiInboxArrowDownOutline, tone: 'success' },
  discard: { icon: mdiTrashCanOutline, tone: 'destructive' },
};

interface HandoverDialogProps {
  device: Device;
  decision: HandoverDecision;
  writes: ShownWrite[];
}

export function HandoverDialog({
  device: { id, userId, userName },
  decision,
  writes,
}: HandoverDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...decisionLooks[decision]}
      title={t(`devices.${decision}.title`, { count: writes.length })}
      description={t(`devices.${decision}.message`, { name: userName })}
      confirmLabel={t(`devices.${decision}.confirm`)}
      action={() => call('decideHandover', { params: { userId, id }, body: { decision, writes } })}
      done={t(`devices.${decision}.done`)}
    />
  );
}
