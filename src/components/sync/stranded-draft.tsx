import { useTranslation } from 'react-i18next';
import { titleOf } from '~/lib/format';
import { useAction } from '~/lib/hooks/use-action';
import type { Draft, OutboxItem } from '~/models/outbox';
import { useWorkspace } from '~/providers/workspace';
import { RemoveButton } from '../drafts/remove-button';
import { ButtonRow } from '../ui/button';
import { Text } from '../ui/text';
import { OutboxCard } from './outbox-card';
import { ViewHeldWork } from './view-held-work';

/** A draft on a project that the user has left. */
export function StrandedDraft({ item, draft }: { item: OutboxItem; draft: Draft }) {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const discard = useAction(() => drafts.discard(draft));
  const action = t('forms.remove.draft.confirm');
  return (
    <OutboxCard item={{ ...item, writes: [] }}>
      <Text variant="detail">{t('sync.log.strandedHint')}</Text>
      <ButtonRow>
        <ViewHeldWork item={item} work={draft.value} />
        <RemoveButton
          of="draft"
          label={t('sync.log.actionOn', { action, title: titleOf(item) })}
          onRemove={discard.run}
        />
      </ButtonRow>
    </OutboxCard>
  );
}
