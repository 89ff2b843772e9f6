import {
  joinDetails,
  mayReturnToService,
  statusOfReason,
  wayBackToService,
  type Reason,
} from '@toeboard/domain';
import type { JudgedAsset } from '@toeboard/domain/admin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { retirementIcons } from '../assets/retirement';
import { useSite } from '../auth/use-session';
import { formatDay, formatInstant } from '../lib/format';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { statusLooks } from '../ui/looks';
import { Subject } from '../ui/table';
import { readinessLooks, reasonName } from './looks';
import { ReturnDialog } from './return-dialog';

function ReasonRow({ reason }: { reason: Reason }) {
  const { code, label, byName, day, sourceId } = reason;
  const status = statusOfReason[code];
  const list = code === 'criticalDefect' || code === 'highDefect' ? 'defects' : 'records';
  return (
    <li className="relative px-5 py-2.5 has-[a]:hover:bg-primary-tint/60">
      <Subject
        picture={
          <IconBadge {...(status === 'ready' ? statusLooks.open : readinessLooks[status])} />
        }
        title={label ?? reasonName(reason)}
        detail={label && joinDetails(reasonName(reason), byName, formatDay(day))}
        to={sourceId && `/${list}/${sourceId}`}
      />
    </li>
  );
}

/** Why an asset has its status, and the way back into service. */
export function StatusCard({ asset, action }: { asset: JudgedAsset; action?: ReactNode }) {
  const { t } = useTranslation();
  const { reasons } = asset.readiness;
  const next = wayBackToService(asset.safety);
  const mayReturn = mayReturnToService(useSite(asset.projectId).access, asset.safety);
  return (
    <Card flush title={t('readiness.now.title')} action={action}>
      <ul className="divide-y">
        {asset.retiredAt && (
          <li className="px-5 py-2.5">
            <Subject
              picture={<IconBadge icon={retirementIcons.retire} tone="neutral" />}
              title={t('assets.retiredOn', { when: formatInstant(asset.retiredAt) })}
              detail={t('assets.retiredHint')}
            />
          </li>
        )}
        {reasons.map((reason) => (
          <ReasonRow key={reason.key} reason={reason} />
        ))}
        {reasons.length === 0 && !asset.retiredAt && (
          <li className="px-5 py-2.5">
            <Subject
              picture={<IconBadge {...readinessLooks.ready} />}
              title={t('readiness.now.clear')}
            />
          </li>
        )}
      </ul>
      {next && !asset.retiredAt && (
        <div className="flex flex-wrap items-center justify-between gap-3 border-t bg-muted/50 px-5 py-3 print:hidden">
          <p className="text-muted-foreground">{t(`readiness.next.${next}`)}</p>
          {mayReturn && (
            <Button
              variant="primary"
              icon={readinessLooks.returned.icon}
              onClick={() => openDialog(<ReturnDialog asset={asset} />)}
            >
              {t('readiness.return.action')}
            </Button>
          )}
        </div>
      )}
    </Card>
  );
}
