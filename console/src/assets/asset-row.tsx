import type { RegisteredAsset } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useSite } from '../auth/use-session';
import { DuePill } from '../readiness/looks';
import { Ago } from '../ui/ago';
import { Tick } from '../ui/inputs';
import { statusLooks } from '../ui/looks';
import { ActionsMenu } from '../ui/menu';
import { Pill, Pills } from '../ui/pill';
import { ActionsCell, Cell, Row, Subject } from '../ui/table';
import { actionsFor } from './asset-actions';
import { AssetStatusPill } from './retirement';

export function OpenDefectsPill({ count }: { count: number }) {
  const { t } = useTranslation();
  return count > 0 && <Pill {...statusLooks.open}>{t('assets.openDefects', { count })}</Pill>;
}

interface AssetRowProps {
  asset: RegisteredAsset;
  selected: boolean;
  selectable: boolean;
  onSelect: (selected: boolean) => void;
}

export function AssetRow({ asset, selected, selectable, onSelect }: AssetRowProps) {
  const { t } = useTranslation();
  const site = useSite(asset.projectId);
  const { dueness } = asset.readiness;
  return (
    <Row>
      <Cell className="w-0 !p-0">
        <Tick
          bare
          className="gap-0 py-4 pl-5"
          label={t('common.select', { name: asset.name })}
          checked={selected}
          disabled={!selected && !selectable}
          onChange={({ target }) => onSelect(target.checked)}
        />
      </Cell>
      <Cell>
        <Subject to={asset.id} title={asset.name} detail={asset.type} />
      </Cell>
      <Cell className="min-w-24 font-mono text-detail">{asset.tag}</Cell>
      <Cell>{site.name}</Cell>
      <Cell>
        <Pills>
          <AssetStatusPill asset={asset} />
          {dueness?.state === 'overdue' && <DuePill dueness={dueness} />}
        </Pills>
      </Cell>
      <Cell>
        <Ago instant={asset.lastCheckAt} />
      </Cell>
      <Cell>
        <OpenDefectsPill count={asset.openDefects} />
      </Cell>
      <ActionsCell>
        <ActionsMenu name={asset.name} items={actionsFor(asset)} />
      </ActionsCell>
    </Row>
  );
}
