import { mdiIncognito, mdiTrayArrowDown } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { isAnonymous, type Device, type Person } from '@toeboard/domain/admin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readOf } from '../api/queries';
import { useSession } from '../auth/use-session';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { AnonymisePersonDialog, KeptSignaturesDialog } from './anonymise-dialog';
import { ExportDialog } from './export-dialog';

const WATCH_EVERY_MS = 1_000;

const Act = ({ title, hint, children }: { title: string; hint: string; children: ReactNode }) => (
  <li className="flex flex-wrap items-center gap-x-6 gap-y-3 px-5 py-4">
    <div className="min-w-0 flex-1 basis-64">
      <h3 className="font-semibold">{title}</h3>
      <p aria-live="polite" className="text-muted-foreground">
        {hint}
      </p>
    </div>
    {children}
  </li>
);

function stageOf({ id, status }: Person, adminId: string, devices: Device[] = []) {
  if (status === 'anonymising' || status === 'anonymised') return status;
  if (status !== 'disabled') return id === adminId ? 'own' : 'inUse';
  return devices.some(({ undecided }) => undecided > 0) ? 'undecided' : 'ready';
}

export function PersonalData({ person, devices }: { person: Person; devices?: Device[] }) {
  const { t } = useTranslation();
  const stage = stageOf(person, useSession().user.id, devices);
  useQuery({
    ...readOf('getPerson', { params: { id: person.id } }),
    enabled: stage === 'anonymising',
    refetchInterval: WATCH_EVERY_MS,
  });
  const { data: kept } = useQuery({
    ...readOf('listSignings', { params: { id: person.id } }),
    enabled: stage === 'anonymised',
  });
  return (
    <Card flush title={t('privacy.title')}>
      <ul className="divide-y">
        <Act title={t('privacy.export.heading')} hint={t('privacy.export.hint')}>
          <Button
            icon={mdiTrayArrowDown}
            onClick={() => openDialog(<ExportDialog person={person} />)}
          >
            {t('privacy.export.open')}
          </Button>
        </Act>
        <Act title={t('privacy.person.heading')} hint={t(`privacy.person.stage.${stage}`)}>
          {!isAnonymous(person) && (
            <Button
              icon={mdiIncognito}
              disabled={stage !== 'ready' || !devices}
              onClick={() =>
                openDialog(<AnonymisePersonDialog person={person} devices={devices ?? []} />)
              }
            >
              {t('privacy.person.open')}
            </Button>
          )}
        </Act>
        {stage === 'anonymised' && Boolean(kept?.questions.length) && (
          <Act title={t('privacy.kept.heading')} hint={t('privacy.kept.hint')}>
            <Button
              icon={mdiIncognito}
              onClick={() => openDialog(<KeptSignaturesDialog id={person.id} />)}
            >
              {t('privacy.kept.open')}
            </Button>
          </Act>
        )}
      </ul>
    </Card>
  );
}
