import { checkTemplatesFor, matchTag, type Asset, type Template } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '~/lib/hooks/use-action';
import { useWorkspace } from '~/providers/workspace';
import { matcherFor } from '~/services/records/filters';
import { useStartRecord } from '../form/use-start-record';
import { List } from '../ui/list';
import { Notice } from '../ui/notice';
import { SearchField } from '../ui/search-field';
import { AssetRow } from './asset-row';
import { Viewfinder } from './viewfinder';
import { WhichCheck } from './which-check';

// A stray QR code can hold a whole web page.
const SHOWN_TAG_CHARACTERS = 60;

/** The assets to offer for what was typed or scanned, and any doubt that goes with them. */
function offerFor(assets: readonly Asset[], typed: string, scanned: string) {
  const text = typed.trim() || scanned;
  if (!text) return { assets };
  const tag = text.slice(0, SHOWN_TAG_CHARACTERS);
  const match = matchTag(assets, text);
  if (match.kind === 'near') return { assets: match.assets, doubt: 'near', tag } as const;
  const matches = matcherFor(typed);
  const found = assets.filter((asset) => matches(asset.tag, asset.name, asset.type));
  if (match.kind === 'exact') return { assets: [...new Set([match.asset, ...found])] };
  if (typed.trim() && found.length > 0) return { assets: found };
  return { assets: found, doubt: 'unknown', tag } as const;
}

/** Scan, type or search for an asset, and its check opens. */
export function AssetFinder({ assets }: { assets: readonly Asset[] }) {
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const { start, dialog } = useStartRecord();
  const [{ typed, scanned }, setSought] = useState({ typed: '', scanned: '' });
  const [undecided, setUndecided] = useState<{ asset: Asset; checks: Template[] } | null>(null);
  const offer = offerFor(assets, typed, scanned);

  function startCheck(asset: Asset, from: Template) {
    setUndecided(null);
    start({ from, assetId: asset.id });
  }

  const choose = useAction(async (asset: Asset) => {
    const checks = checkTemplatesFor(await cache.templates.all(), asset);
    if (checks[0] && checks.length === 1) startCheck(asset, checks[0]);
    else setUndecided({ asset, checks });
  });

  function chooseExactly(tag: string) {
    const match = matchTag(assets, tag);
    if (match.kind === 'exact') choose.run(match.asset);
    return match.kind === 'exact';
  }

  function takeScan(tag: string) {
    const taken = chooseExactly(tag);
    setSought({ typed: '', scanned: taken ? '' : tag });
    return taken;
  }

  const busy = choose.busy || dialog || undecided;
  const count = offer.assets.length;
  return (
    <>
      <View className="px-5 py-1">
        <SearchField
          label={t('assets.search')}
          autoCapitalize="characters"
          value={typed}
          onChangeText={(text) => setSought({ typed: text, scanned: '' })}
          onSubmitEditing={() => chooseExactly(typed)}
        />
      </View>
      <List
        data={offer.assets}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AssetRow asset={item} onPress={() => choose.run(item)} />}
        ListHeaderComponent={
          <View className={typed && !offer.doubt ? undefined : 'gap-3 pb-3'}>
            <Viewfinder mode={typed ? 'hidden' : busy ? 'paused' : 'scanning'} onTag={takeScan} />
            {offer.doubt && (
              <Notice
                tone="warning"
                title={t(`assets.${offer.doubt}.title`, { tag: offer.tag })}
                message={t(`assets.${offer.doubt}.message`, { count })}
              />
            )}
          </View>
        }
      />
      {undecided && (
        <WhichCheck {...undecided} onChoose={startCheck} onCancel={() => setUndecided(null)} />
      )}
      {dialog}
    </>
  );
}
