import {
  checkTemplatesFor,
  findAsset,
  mayReturnToService,
  wayBackToService,
  type Template,
} from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccess, useWorkspace } from '~/providers/workspace';
import { nameAndTag } from '../assets/use-assets';
import { NothingYet } from '../form/nothing-yet';
import { useStartRecord } from '../form/use-start-record';
import { kindIcons } from '../kind-icons';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Header } from '../ui/header';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { AssetFacts } from './asset-facts';
import { Reasons } from './reasons';
import { ReturnToService } from './return-to-service';
import { useKnowledge } from './use-knowledge';
import { usePlant, type Plant } from './use-plant';
import { Verdict } from './verdict';

interface AssetProps {
  asset: Plant;
  checks: Template[];
}

function StartCheck({ asset, checks }: AssetProps) {
  const { t } = useTranslation();
  const { start, dialog } = useStartRecord();
  const [choosing, setChoosing] = useState(false);
  const [only, another] = checks;

  function startFrom(from: Template) {
    setChoosing(false);
    start({ from, assetId: asset.id });
  }

  if (!only) return null;
  return (
    <>
      <Button
        variant={asset.readiness.status === 'doNotUse' ? 'outline' : 'primary'}
        label={t('readiness.check')}
        onPress={() => (another ? setChoosing(true) : startFrom(only))}
      />
      <Dialog
        open={choosing}
        icon={kindIcons.assetCheck}
        title={t('assets.whichCheck')}
        message={nameAndTag(asset)}
        onCancel={() => setChoosing(false)}
      >
        {checks.map((check) => (
          <Button key={check.id} label={check.title} onPress={() => startFrom(check)} />
        ))}
      </Dialog>
      {dialog}
    </>
  );
}

function AssetStatus({ asset, checks, checking }: AssetProps & { checking: boolean }) {
  const { t } = useTranslation();
  const { stale } = useKnowledge(asset);
  const wrongClock = useStore(useWorkspace().sync.status, (state) => state.wrongClock);
  const mayReturn = mayReturnToService(useAccess(), asset.safety);
  const drafted = asset.readiness.reasons.some(({ held }) => held === 'draft');
  const next = drafted ? 'submit' : !mayReturn && wayBackToService(asset.safety);
  const mayCheck = !checking && checks.length > 0;

  return (
    <Screen
      header={<Header title={nameAndTag(asset)} />}
      footer={
        (mayReturn || mayCheck) && (
          <>
            {mayReturn && <ReturnToService asset={asset} />}
            {mayCheck && <StartCheck asset={asset} checks={checks} />}
          </>
        )
      }
    >
      <Verdict asset={asset} />
      {stale && (
        <Notice
          tone="accent"
          icon="cloud-off-outline"
          title={t('readiness.stale.title')}
          message={t('readiness.stale.message')}
        />
      )}
      {wrongClock && (
        <Notice tone="warning" title={t('sync.banner.clock')} message={t('readiness.wrongClock')} />
      )}
      <Reasons reasons={asset.readiness.reasons} linked={!checking} />
      {next && <Notice tone="neutral" message={t(`readiness.return.next.${next}`)} />}
      {checks.length === 0 && (
        <Notice
          tone="neutral"
          title={t('assets.noCheck.title')}
          message={t('assets.noCheck.message', { asset: nameAndTag(asset), type: asset.type })}
        />
      )}
      <AssetFacts asset={asset} linked={!checking} />
    </Screen>
  );
}

/** `checking` means that it was opened from a check, so it leads nowhere but back to that. */
export function AssetScreen({ id, checking }: { id: string; checking: boolean }) {
  const { t } = useTranslation();
  const { plant, templates, status, reload } = usePlant();
  const asset = findAsset(plant, id);
  if (asset)
    return (
      <AssetStatus asset={asset} checks={checkTemplatesFor(templates, asset)} checking={checking} />
    );
  return (
    <Screen header={<Header title={t('records.detail.asset')} />}>
      <NothingYet
        status={status}
        title={t('readiness.gone.title')}
        message={t('readiness.gone.message')}
        onReload={reload}
      />
    </Screen>
  );
}
