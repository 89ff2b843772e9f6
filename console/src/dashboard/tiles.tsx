import { FINDING_DAYS } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { formatCount } from '../lib/format';
import { sectionIcons } from '../shell/sections';
import { IconBadge } from '../ui/icon';
import type { Look } from '../ui/tones';
import { formatBacklog, UNFIXED, type PartProps } from './figures';

type TileProps = Look & Record<'label' | 'detail' | 'to' | 'figure', string>;

function Tile({ icon, tone, label, figure, detail, to }: TileProps) {
  return (
    <Link
      to={to}
      className="flex min-w-0 flex-1 basis-full sm:basis-2/5 lg:basis-44 items-start justify-between gap-3 rounded-2xl border bg-card px-5 py-4 hover:border-primary/40 hover:bg-primary-tint/60"
    >
      <div className="flex min-w-0 flex-col self-stretch">
        <p className="grow font-semibold">{label}</p>
        <p className="text-3xl font-bold leading-10 tracking-tight text-primary">{figure}</p>
        <p className="text-detail text-muted-foreground">{detail}</p>
      </div>
      <IconBadge icon={icon} tone={tone} className="size-10" />
    </Link>
  );
}

export function Tiles({
  dashboard: { onSite, awaitingReview, defects, findings },
  list,
}: PartProps) {
  const { t } = useTranslation();
  return (
    <div className="flex flex-wrap gap-5">
      {onSite && (
        <Tile
          icon={sectionIcons.people}
          tone="success"
          label={t('dashboard.onSite.title')}
          figure={formatCount(onSite.length)}
          detail={t('dashboard.onSite.detail')}
          to={list('timesheets', { onSite: true })}
        />
      )}
      <Tile
        icon={sectionIcons.records}
        tone="primary"
        label={t('dashboard.review.title')}
        figure={formatBacklog(...awaitingReview)}
        detail={t('dashboard.review.detail')}
        to={list('records', { status: 'submitted' })}
      />
      {defects && (
        <Tile
          icon={sectionIcons.defects}
          tone={defects.overdue > 0 ? 'destructive' : 'accent'}
          label={t('dashboard.defects.tile')}
          figure={formatBacklog(...defects.open)}
          detail={t('dashboard.defects.overdue', {
            count: defects.overdue,
            figure: formatBacklog({ count: defects.overdue }),
          })}
          to={list('defects', { status: UNFIXED })}
        />
      )}
      <Tile
        icon={sectionIcons.checks}
        tone={findings > 0 ? 'warning' : 'neutral'}
        label={t('checks.title')}
        figure={formatCount(findings)}
        detail={t('dashboard.findings', { count: findings, days: FINDING_DAYS })}
        to={list('checks')}
      />
    </div>
  );
}
