import type { Asset } from '@toeboard/domain';
import { QRCodeSVG } from 'qrcode.react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../auth/use-session';
import { cn } from '../lib/cn';

const LONGEST_LARGE_TAG = 7;

/** The code holds the tag and nothing else, so scanning it is the same as typing the tag. */
export function Label({ asset: { tag, name } }: { asset: Asset }) {
  const { t } = useTranslation();
  const { orgName } = useSession().user;
  return (
    <div className="flex size-full items-center overflow-hidden bg-paper text-ink py-[2mm] pl-[1mm] pr-[2mm] [container-type:size]">
      <QRCodeSVG
        value={tag}
        level="Q"
        marginSize={4}
        title={t('assets.labels.code', { tag })}
        className="size-[92cqh] shrink-0"
      />
      <div className="min-w-0 flex-1 space-y-[4cqh] leading-tight [overflow-wrap:anywhere]">
        <p
          className={cn(
            'font-bold',
            tag.length > LONGEST_LARGE_TAG ? 'text-[10cqh]' : 'text-[15cqh]',
          )}
        >
          {tag}
        </p>
        <p className="line-clamp-3 text-[9cqh] font-medium">{name}</p>
        <p className="line-clamp-2 border-t-[length:2.5cqh] border-accent pt-[3cqh] text-[6.5cqh]">
          {orgName}
        </p>
      </div>
    </div>
  );
}
