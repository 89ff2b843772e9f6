import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { wordsForCode } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { detailPath } from '~/lib/navigation';
import type { OutboxItem } from '~/models/outbox';
import { useOpenSite, useWorkspace } from '~/providers/workspace';
import { isUnseenConflict, refusalOf, syncStateOf } from '~/services/outbox/delivery';
import { setbackOf } from '~/services/sync/setbacks';
import { syncLooks } from '../pills';
import { ButtonRow } from '../ui/button';
import { Text } from '../ui/text';
import { ItemButton } from './item-button';
import { OutboxCard } from './outbox-card';
import { ViewHeldWork } from './view-held-work';

/** An item in the sync log, with why it is held up and what can be done about that. */
export function QueuedItem({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const site = useOpenSite();
  const { id, kind, writes } = item;
  const setback = useStore(sync.status, ({ setbacks }) =>
    writes.map((write) => setbackOf(setbacks, write)).find(Boolean),
  );
  const retry = useAction(() => sync.syncNow(id));
  const dismiss = useAction(() => sync.dismissConflict(id));

  const state = syncStateOf(writes);
  const reason =
    writes.map(refusalOf).find(Boolean) ?? setback?.code ?? writes.find(isUnseenConflict)?.code;
  if (!reason) return <OutboxCard item={item} />;

  const aboutPlant = writes.some(({ type }) => type === 'siteAsset' || type === 'serviceReturn');
  const isOpen = item.projectId === site?.project.id;
  const [work] = writes.flatMap(({ type, body }) =>
    type === 'record' || type === 'defect' || type === 'defectEvent' ? body : [],
  );

  return (
    <OutboxCard item={item}>
      <View>
        <Text tone={syncLooks[state].tone} className="font-medium">
          {wordsForCode(reason)}
        </Text>
        {state === 'refused' && <Text variant="detail">{t('sync.log.kept')}</Text>}
      </View>
      <ButtonRow>
        {kind !== 'clock' && !aboutPlant && isOpen && (
          <ItemButton
            item={item}
            label={t('sync.log.view')}
            onPress={() => router.push(detailPath({ kind, id }))}
          />
        )}
        {!isOpen && work && <ViewHeldWork item={item} work={work} />}
        {state === 'conflict' ? (
          <ItemButton
            item={item}
            label={t('common.dismiss')}
            busy={dismiss.busy}
            onPress={() => dismiss.run()}
          />
        ) : (
          <ItemButton
            item={item}
            label={t('sync.log.retry')}
            icon="refresh"
            busy={retry.busy}
            onPress={() => retry.run()}
          />
        )}
      </ButtonRow>
    </OutboxCard>
  );
}
