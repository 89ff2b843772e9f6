import { mdiCancel, mdiCheckCircleOutline, mdiPlus } from '@mdi/js';
import type { ApiKey } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { formatInstant } from '../lib/format';
import { sectionIcons } from '../shell/sections';
import { Ago } from '../ui/ago';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { CopyBox } from '../ui/copy-box';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { EmptySection } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { Pill } from '../ui/pill';
import { ActionsCell, Cell, Detail, Row, Subject, Table } from '../ui/table';
import { NewKeyDialog, RevokeKeyDialog } from './key-dialogs';

const looks = {
  active: { icon: mdiCheckCircleOutline, tone: 'success' },
  revoked: { icon: mdiCancel, tone: 'neutral' },
} as const;

function KeyRow({ id, name, ending, status, createdByName, createdAt, lastUsedAt }: ApiKey) {
  const { t } = useTranslation();
  return (
    <Row>
      <Cell>
        <Subject
          picture={
            <IconBadge
              icon={sectionIcons.keys}
              tone={status === 'active' ? 'primary' : 'neutral'}
            />
          }
          title={name}
          detail={t('keys.ending', { ending })}
        />
      </Cell>
      <Cell>
        {createdByName}
        <Detail>{formatInstant(createdAt)}</Detail>
      </Cell>
      <Cell>
        <Ago instant={lastUsedAt} />
      </Cell>
      <Cell>
        <Pill {...looks[status]}>{t(`keys.status.${status}`)}</Pill>
      </Cell>
      <ActionsCell>
        {status !== 'revoked' && (
          <Button
            aria-label={t('keys.revoke.named', { name })}
            onClick={() => openDialog(<RevokeKeyDialog id={id} name={name} />)}
          >
            {t('keys.revoke.open')}
          </Button>
        )}
      </ActionsCell>
    </Row>
  );
}

export default function KeysPage() {
  const { t } = useTranslation();
  const query = useRead('listApiKeys', {});
  return (
    <Page
      title={t('keys.title')}
      description={t('keys.lead')}
      actions={
        <Button variant="primary" icon={mdiPlus} onClick={() => openDialog(<NewKeyDialog />)}>
          {t('keys.create.open')}
        </Button>
      }
    >
      <Loaded query={query}>
        {(keys) =>
          keys.length === 0 ? (
            <EmptySection section="keys" />
          ) : (
            <>
              <Table
                actions
                label={t('keys.title')}
                columns={[
                  t('keys.key'),
                  t('keys.madeBy'),
                  t('keys.lastUsed'),
                  t('common.statusLabel'),
                ]}
              >
                {keys.map((apiKey) => (
                  <KeyRow key={apiKey.id} {...apiKey} />
                ))}
              </Table>
              <Card title={t('keys.usage.title')} description={t('keys.usage.lead')}>
                <CopyBox
                  label={t('keys.usage.example')}
                  text={`curl -H "Authorization: Bearer ${t('keys.usage.placeholder')}" ${location.origin}/exports/records.csv`}
                />
                <p className="text-muted-foreground">{t('keys.usage.more')}</p>
              </Card>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
