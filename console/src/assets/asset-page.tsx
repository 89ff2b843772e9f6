import { joinDetails } from '@toeboard/domain';
import { mdiPrinterOutline } from '@mdi/js';
import type { RegisteredAsset } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { useSite } from '../auth/use-session';
import { formatDay } from '../lib/format';
import { useIdParam } from '../lib/use-id-param';
import { validityWords } from '../readiness/looks';
import { StatusCard } from '../readiness/status-card';
import { Ago } from '../ui/ago';
import { Button, ButtonLink, TextLink } from '../ui/button';
import { Card, CardLink, Fact, Facts } from '../ui/card';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Columns, Page } from '../ui/page';
import { actionsFor } from './asset-actions';
import { AssetHistory } from './asset-history';
import { OpenDefectsPill } from './asset-row';
import { Label } from './label';
import { AssetStatusPill } from './retirement';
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
          <AssetStatusPill asset={asset} />
          <OpenDefectsPill count={asset.openDefects} />
        </>
      }
      description={joinDetails(asset.type, asset.tag)}
      actions={actionsFor(asset)
        .toReversed()
        .map(({ label, icon, run }) => (
          <Button key={label} icon={icon} onClick={run}>
            {label}
          </Button>
        ))}
    >
      {type?.hasCheck === false && !asset.retiredAt && (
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
              <div className="aspect-[5/3] max-h-48 overflow-hidden rounded-xl border">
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
          action={<CardLink to={`/readiness/${asset.id}`}>{t('readiness.register.open')}</CardLink>}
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
