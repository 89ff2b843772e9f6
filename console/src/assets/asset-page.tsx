import { joinDetails } from '@toeboard/domain';
import { mdiPencilOutline, mdiPrinterOutline, mdiTruckOutline } from '@mdi/js';
import type { RegisteredAsset } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { useSite } from '../auth/use-session';
import { formatDay } from '../lib/format';
import { useIdParam } from '../lib/use-id-param';
import { ReadinessPill, validityWords } from '../readiness/looks';
import { StatusCard } from '../readiness/status-card';
import { Ago } from '../ui/ago';
import { Button, ButtonLink, TextLink } from '../ui/button';
import { Card, Fact, Facts } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Columns, Page } from '../ui/page';
import { AssetDialog } from './asset-dialog';
import { AssetHistory } from './asset-history';
import { OpenDefectsPill } from './asset-row';
import { Label } from './label';
import { MoveAssetDialog } from './move-asset-dialog';
import { useAssetType } from './use-asset-types';

function AssetView({ asset }: { asset: RegisteredAsset }) {
  const { t } = useTranslation();
  const site = useSite(asset.projectId);
  const type = useAssetType(asset.type);
  return (
    <Page
      parent={{ to: '/assets', label: t('assets.title') }}
      title={asset.name}
      pills={
        <>
          <ReadinessPill status={asset.readiness.status} />
          <OpenDefectsPill count={asset.openDefects} />
        </>
      }
      description={joinDetails(asset.type, asset.tag)}
      actions={
        <>
          <Button
            icon={mdiTruckOutline}
            onClick={() => openDialog(<MoveAssetDialog asset={asset} />)}
          >
            {t('assets.move.open')}
          </Button>
          <Button icon={mdiPencilOutline} onClick={() => openDialog(<AssetDialog asset={asset} />)}>
            {t('common.edit')}
          </Button>
        </>
      }
    >
      {type?.hasCheck === false && (
        <Notice
          tone="warning"
          action={<ButtonLink to="/templates?kind=assetCheck">{t('assets.seeChecks')}</ButtonLink>}
        >
          {t('assets.noCheck', { type: asset.type })}
        </Notice>
      )}
      <Columns
        aside={
          <>
            <Card title={t('common.details')}>
              <Facts>
                <Fact label={t('common.project')}>
                  <TextLink to={`/projects/${asset.projectId}`}>{site.name}</TextLink>
                </Fact>
                <Fact label={t('assets.lastCheck')}>
                  <Ago instant={asset.lastCheckAt} />
                </Fact>
                <Fact label={t('schedules.validity')}>
                  <TextLink to="/schedules">
                    {validityWords(asset.readiness.dueness?.validDays)}
                  </TextLink>
                </Fact>
                <Fact label={t('readiness.certificate')}>
                  {asset.certificateExpiresOn && formatDay(asset.certificateExpiresOn)}
                </Fact>
              </Facts>
            </Card>
            <Card title={t('assets.label')}>
              <div className="h-40 rounded-xl border">
                <Label asset={asset} />
              </div>
              <ButtonLink
                to={`/assets/labels?ids=${asset.id}`}
                icon={mdiPrinterOutline}
                className="w-full"
              >
                {t('assets.printLabel')}
              </ButtonLink>
            </Card>
          </>
        }
      >
        <StatusCard
          asset={asset}
          action={<TextLink to={`/readiness/${asset.id}`}>{t('readiness.register.open')}</TextLink>}
        />
        <AssetHistory id={asset.id} />
      </Columns>
    </Page>
  );
}

export default function AssetPage() {
  const query = useRead('getAsset', { params: { id: useIdParam() } });
  return <Loaded query={query}>{(asset) => <AssetView asset={asset} />}</Loaded>;
}
