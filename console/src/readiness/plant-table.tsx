import { joinDetails } from '@toeboard/domain';
import type { JudgedAsset } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { Ago } from '../ui/ago';
import { Cell, Detail, Row, Subject, Table } from '../ui/table';
import { DuePill, ReadinessPill, reasonName } from './looks';

function PlantRow({ asset }: { asset: JudgedAsset }) {
  const { t } = useTranslation();
  const { status, reasons, dueness } = asset.readiness;
  const [first, ...others] = reasons;
  return (
    <Row>
      <Cell>
        <Subject to={asset.id} title={asset.name} detail={joinDetails(asset.type, asset.tag)} />
      </Cell>
      <Cell>
        <ReadinessPill status={status} />
      </Cell>
      <Cell>
        {first && reasonName(first)}
        <Detail>
          {joinDetails(
            first?.label,
            others.length > 0 && t('common.andMore', { count: others.length }),
          )}
        </Detail>
      </Cell>
      <Cell>
        <Ago instant={asset.lastCheckAt} />
      </Cell>
      <Cell>
        {dueness ? <DuePill dueness={dueness} /> : <Detail>{t('readiness.noSchedule')}</Detail>}
      </Cell>
    </Row>
  );
}

export function PlantTable({ plant, total }: { plant: JudgedAsset[]; total: number }) {
  const { t } = useTranslation();
  return (
    <>
      <Table
        label={t('readiness.plant.title')}
        columns={[
          t('common.asset'),
          t('common.statusLabel'),
          t('readiness.plant.why'),
          t('assets.lastCheck'),
          t('readiness.nextDue'),
        ]}
      >
        {plant.map((asset) => (
          <PlantRow key={asset.id} asset={asset} />
        ))}
      </Table>
      {total > plant.length && (
        <p className="text-center text-muted-foreground">
          {t('readiness.plant.capped', { shown: plant.length, total })}
        </p>
      )}
    </>
  );
}
