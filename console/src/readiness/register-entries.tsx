import { joinDetails } from '@toeboard/domain';
import { mdiCheck } from '@mdi/js';
import type { RegisterEntry } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useSite } from '../auth/use-session';
import { formatInstant } from '../lib/format';
import { Card } from '../ui/card';
import { NothingHere } from '../ui/listing';
import { FailedPill } from '../ui/looks';
import { Pill } from '../ui/pill';
import { Cell, Detail, Row, Subject, Table } from '../ui/table';
import { readinessLooks } from './looks';

function Outcome({ entry }: { entry: RegisterEntry }) {
  const { t } = useTranslation();
  if (entry.type === 'return') {
    return (
      <>
        <Cell>
          <Pill {...readinessLooks.returned}>{t('readiness.return.done')}</Pill>
        </Cell>
        <Cell>
          {entry.note}
          {entry.cleared.map((label) => (
            <Detail key={label}>{t('readiness.register.cleared', { label })}</Detail>
          ))}
        </Cell>
      </>
    );
  }
  return (
    <>
      <Cell>
        <FailedPill count={entry.failed.length} />
        {entry.failed.length === 0 && (
          <Pill icon={mdiCheck} tone="success">
            {t('readiness.register.passed')}
          </Pill>
        )}
      </Cell>
      <Cell>
        {entry.failed.map(({ fieldKey, label, critical }) => (
          <p key={fieldKey}>{critical ? t('readiness.register.critical', { label }) : label}</p>
        ))}
        <Detail>{`${entry.title} #${entry.reference}`}</Detail>
      </Cell>
    </>
  );
}

function EntryRow({ entry, projectId }: { entry: RegisterEntry; projectId: string }) {
  const { timeZone } = useSite(projectId);
  // It has no name for someone who cannot see that project, and so cannot open its records.
  const where = useSite(entry.projectId).name;
  return (
    <Row className="break-inside-avoid">
      <Cell>
        <Subject
          title={formatInstant(entry.at, timeZone)}
          detail={joinDetails(entry.byName, entry.projectId !== projectId && where)}
          to={entry.type === 'check' && where ? `/records/${entry.id}` : undefined}
        />
      </Cell>
      <Outcome entry={entry} />
    </Row>
  );
}

export function RegisterEntries({
  entries,
  projectId,
}: {
  entries: RegisterEntry[];
  projectId: string;
}) {
  const { t } = useTranslation();
  const title = t('readiness.register.entries');
  return (
    <Card flush title={title}>
      {entries.length === 0 ? (
        <NothingHere>{t('readiness.register.none')}</NothingHere>
      ) : (
        <Table
          flush
          label={title}
          columns={(['when', 'result', 'findings'] as const).map((column) =>
            t(`readiness.register.${column}`),
          )}
        >
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} projectId={projectId} />
          ))}
        </Table>
      )}
    </Card>
  );
}
