import {
  mdiAccountHardHatOutline,
  mdiAlertOutline,
  mdiDumpTruck,
  mdiFence,
  mdiFire,
  mdiForklift,
  mdiHook,
  mdiLadder,
  mdiLinkVariant,
  mdiShovel,
  mdiWalk,
  mdiCheck,
  mdiElevatorUp,
} from '@mdi/js';
import type { Starter } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { ButtonLink } from '../ui/button';
import { IconBadge } from '../ui/icon';
import { Tick } from '../ui/inputs';
import { kindIcons } from '../ui/looks';
import { Pill } from '../ui/pill';
import { setPicked, usePicks } from './picks';

const icons: Partial<Record<string, string>> = {
  scaffold: mdiFence,
  excavation: mdiShovel,
  ladder: mdiLadder,
  'site-walk': mdiWalk,
  dumper: mdiDumpTruck,
  telehandler: mdiForklift,
  'access-platform': mdiElevatorUp,
  harness: mdiLinkVariant,
  'lifting-accessory': mdiHook,
  'near-miss': mdiAlertOutline,
  'hot-work': mdiFire,
  induction: mdiAccountHardHatOutline,
};

export function AddedPill({ starter: { copies } }: { starter: Starter }) {
  const { t } = useTranslation();
  return (
    copies.length > 0 && (
      <Pill icon={mdiCheck} tone="success">
        {t('library.added')}
      </Pill>
    )
  );
}

export function StarterCard({ starter }: { starter: Starter }) {
  const { t } = useTranslation();
  const { key, kind, summary, draft, copies } = starter;
  const picked = usePicks((picks) => picks.includes(key));
  const followUps = draft.fields.filter(({ showIf }) => showIf).length;
  return (
    <li
      className={cn(
        'flex flex-col rounded-2xl border bg-card',
        picked && 'border-primary bg-primary-tint',
      )}
    >
      <div className="relative flex flex-1">
        <IconBadge
          icon={icons[key] ?? kindIcons[kind]}
          className={cn('absolute left-4 top-4 hidden sm:grid', picked && 'bg-card')}
        />
        <Tick
          label={draft.title}
          hint={summary}
          checked={picked}
          onChange={({ target }) => setPicked([key], target.checked)}
          className="flex-1 flex-row-reverse items-start justify-between px-4 sm:pl-16 pt-4 [&_.font-medium]:font-semibold"
        />
      </div>
      <div className="flex flex-wrap items-center justify-between gap-x-2 sm:flex-nowrap pb-1 pl-4 pr-1 text-detail text-muted-foreground">
        <span>
          <AddedPill starter={starter} />
          {copies.length === 0 &&
            (kind === 'briefing'
              ? t('library.toPresent')
              : t('library.size', { always: draft.fields.length - followUps, count: followUps }))}
        </span>
        <ButtonLink
          to={key}
          variant="ghost"
          className="px-3"
          aria-label={t('library.previewOf', { title: draft.title })}
        >
          {t('library.preview')}
        </ButtonLink>
      </div>
    </li>
  );
}
