import { mdiIncognito } from '@mdi/js';
import { mayStrandWork, type Device, type Person } from '@toeboard/domain/admin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { toggled } from '../lib/lists';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { Tick } from '../ui/inputs';

interface AnonymiseDialogProps {
  who: 'person' | 'visitor';
  name: string;
  /** What else the admin must tick. */
  pledges: string[];
  action: () => Promise<unknown>;
  children?: ReactNode;
}

export function AnonymiseDialog({ who, name, pledges, action, children }: AnonymiseDialogProps) {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<string[]>([]);
  const asked = [...pledges, t('privacy.anonymise.final')];
  const consequences = {
    removed: t(`privacy.${who}.removed`),
    kept: t(`privacy.${who}.kept`),
    unreached: t('privacy.anonymise.unreached'),
  };
  return (
    <ConfirmDialog
      wide
      icon={mdiIncognito}
      tone="destructive"
      title={t('privacy.anonymise.title', { name })}
      description={t('privacy.anonymise.message')}
      confirmLabel={t('privacy.anonymise.confirm')}
      unready={asked.some((pledge) => !ticked.includes(pledge))}
      action={action}
      done={t('privacy.anonymise.done')}
    >
      {children}
      <dl className="divide-y rounded-xl border">
        {(['removed', 'kept', 'unreached'] as const).map((part) => (
          <div key={part} className="grid gap-x-4 px-4 py-3 sm:grid-cols-[8rem_minmax(0,1fr)]">
            <dt className="font-semibold">{t(`privacy.anonymise.part.${part}`)}</dt>
            <dd>{consequences[part]}</dd>
          </div>
        ))}
      </dl>
      <div>
        {asked.map((pledge) => (
          <Tick
            key={pledge}
            label={pledge}
            checked={ticked.includes(pledge)}
            onChange={({ target }) => setTicked(toggled(ticked, pledge, target.checked))}
          />
        ))}
      </div>
    </ConfirmDialog>
  );
}

export function AnonymisePersonDialog({ person, devices }: { person: Person; devices: Device[] }) {
  const { t } = useTranslation();
  const count = devices.filter(mayStrandWork).length;
  const abandonPhones = count > 0;
  return (
    <AnonymiseDialog
      who="person"
      name={person.name}
      pledges={abandonPhones ? [t('privacy.person.abandon', { count })] : []}
      action={() => call('anonymisePerson', { params: { id: person.id }, body: { abandonPhones } })}
    />
  );
}
