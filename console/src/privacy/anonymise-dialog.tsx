import { mdiIncognito } from '@mdi/js';
import { mayStrandWork, type Device, type Person } from '@toeboard/domain/admin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { useRead } from '../api/queries';
import { toggled } from '../lib/lists';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { Tick } from '../ui/inputs';
import { SigningTicks } from './signing-ticks';

interface AnonymiseDialogProps {
  who: 'person' | 'visitor';
  name: string;
  /** What else the admin must tick. */
  pledges: string[];
  loading?: boolean;
  action: () => Promise<unknown>;
  children?: ReactNode;
}

export function AnonymiseDialog({
  who,
  name,
  pledges,
  loading,
  action,
  children,
}: AnonymiseDialogProps) {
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
      unready={loading || asked.some((pledge) => !ticked.includes(pledge))}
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
  const params = { id: person.id };
  const query = useRead('listSignings', { params });
  const [signings, setSignings] = useState<string[]>([]);
  return (
    <AnonymiseDialog
      who="person"
      name={person.name}
      pledges={abandonPhones ? [t('privacy.person.abandon', { count })] : []}
      loading={!query.data}
      action={() => call('anonymisePerson', { params, body: { abandonPhones, signings } })}
    >
      <SigningTicks
        query={query}
        effect={t('privacy.signings.erases')}
        ticked={signings}
        onChange={setSignings}
      />
    </AnonymiseDialog>
  );
}

/** For the questions that were left unticked when the person was anonymised. */
export function KeptSignaturesDialog({ id }: Pick<Person, 'id'>) {
  const { t } = useTranslation();
  const query = useRead('listSignings', { params: { id } });
  const [signings, setSignings] = useState<string[]>([]);
  return (
    <ConfirmDialog
      wide
      icon={mdiIncognito}
      tone="destructive"
      title={t('privacy.kept.title')}
      description={t('privacy.kept.message')}
      confirmLabel={t('privacy.kept.confirm')}
      unready={signings.length === 0}
      action={() => call('anonymisePerson', { params: { id }, body: { signings } })}
      done={t('privacy.anonymise.done')}
    >
      <SigningTicks
        query={query}
        effect={t('privacy.signings.erases')}
        ticked={signings}
        onChange={setSignings}
      />
    </ConfirmDialog>
  );
}
