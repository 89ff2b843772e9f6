import {
  checkTemplatesFor,
  idsOfAsset,
  matchTag,
  nameSchema,
  type Asset,
  type Template,
} from '@toeboard/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useWorkspace } from '~/providers/workspace';
import { matcherFor } from '~/services/records/filters';
import { useStartRecord } from '../form/use-start-record';
import type { Plant } from '../readiness/use-plant';
import { Button } from '../ui/button';
import { List } from '../ui/list';
import { Notice } from '../ui/notice';
import { SearchField } from '../ui/search-field';
import { AddPlant } from './add-plant';
import { AssetRow } from './asset-row';
import { Viewfinder } from './viewfinder';

// A stray QR code can hold a whole web page.
const SHOWN_TAG_CHARACTERS = 60;

/** The assets to offer for what was typed or scanned, and any doubt that goes with them. */
function offerFor(assets: readonly Plant[], typed: string, text: string) {
  if (!text) return { assets };
  const match = matchTag(assets, text);
  if (match.kind === 'near') return { assets: match.assets, doubt: 'near' } as const;
  const matches = matcherFor(typed);
  const found = assets.filter((asset) => matches(asset.tag, asset.name, asset.type));
  if (match.kind === 'exact') return { assets: [...new Set([match.asset, ...found])], known: true };
  if (typed.trim() && found.length > 0) return { assets: found };
  return { assets: found, doubt: 'unknown' } as const;
}

interface AssetFinderProps {
  assets: readonly Plant[];
  templates: readonly Template[];
}

/** Scan, type or search for an asset. Its check opens under its status, unless it must not be used. */
export function AssetFinder({ assets, templates }: AssetFinderProps) {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const { start } = useStartRecord();
  const [{ typed, scanned }, setSought] = useState({ typed: '', scanned: '' });
  const [adding, setAdding] = useState(false);
  const tag = typed.trim() || scanned.trim();
  const offer = offerFor(assets, typed, tag);

  const hasDraft = (asset: Asset) =>
    [...outbox.items().values()].some(
      ({ draft }) =>
        draft?.type === 'record' && idsOfAsset(asset).includes(draft.value.assetId ?? ''),
    );

  // Wherever a question would come before the check, the status comes before the question.
  function open(asset: Asset & Partial<Plant>) {
    Keyboard.dismiss();
    setAdding(false);
    const [from, another] = checkTemplatesFor(templates, asset);
    if (!from || another || hasDraft(asset) || asset.readiness?.status === 'doNotUse')
      router.navigate(`/asset/${asset.id}`);
    else start({ from, assetId: asset.id });
  }

  function openExactly(text: string) {
    const match = matchTag(assets, text);
    if (match.kind === 'exact') open(match.asset);
    return match.kind === 'exact';
  }

  function takeScan(text: string) {
    const taken = openExactly(text);
    setSought({ typed: '', scanned: taken ? '' : text });
    return taken;
  }

  const addButton = !offer.known && nameSchema.safeParse(tag).success && (
    <Button
      variant="outline"
      icon="plus"
      label={t('readiness.add.open')}
      onPress={() => setAdding(true)}
    />
  );
  const unknown = offer.doubt === 'unknown';
  return (
    <>
      <View className="px-5 py-1">
        <SearchField
          label={t('assets.search')}
          autoCapitalize="characters"
          value={typed}
          onChangeText={(text) => setSought({ typed: text, scanned: '' })}
          onSubmitEditing={() => openExactly(typed)}
        />
      </View>
      <List
        data={offer.assets}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AssetRow asset={item} onPress={() => open(item)} />}
        ListHeaderComponent={
          <View className={typed && !offer.doubt ? undefined : 'gap-3 pb-3'}>
            <Viewfinder mode={typed ? 'hidden' : adding ? 'paused' : 'scanning'} onTag={takeScan} />
            {offer.doubt && (
              <Notice
                tone="warning"
                title={t(`assets.${offer.doubt}.title`, {
                  tag: tag.slice(0, SHOWN_TAG_CHARACTERS),
                })}
                message={t(`assets.${offer.doubt}.message`, { count: offer.assets.length })}
              >
                {unknown && addButton}
              </Notice>
            )}
            {assets.length === 0 && !tag && (
              <Notice title={t('assets.empty.title')} message={t('assets.empty.message')} />
            )}
          </View>
        }
        ListFooterComponent={<View className="pt-3">{!unknown && addButton}</View>}
      />
      <AddPlant
        key={tag}
        open={adding}
        tag={tag}
        templates={templates}
        onAdded={open}
        onClose={() => setAdding(false)}
      />
    </>
  );
}
