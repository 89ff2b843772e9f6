import type { Template } from '@toeboard/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatAgo } from '~/lib/format';
import { draftPath } from '~/lib/navigation';
import type { Draft } from '~/models/outbox';
import { useDevice } from '~/providers/device';
import { useProject, useWorkspace } from '~/providers/workspace';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';

interface Start {
  from: Template;
  assetId?: string;
}

// The form takes the picker's place, so that leaving it leads back to where the user began.
const openForm = (draft: Draft) => router.replace(draftPath(draft));

/** Starts a record from a template, after offering any draft of the same thing. */
export function useStartRecord() {
  const { t } = useTranslation();
  const { outbox, records } = useWorkspace();
  const { time } = useDevice();
  const project = useProject();
  const [offer, setOffer] = useState<(Start & { draft: Draft; ago: string }) | null>(null);

  function start({ from, assetId }: Start) {
    Keyboard.dismiss();
    const [latest] = [...outbox.items().values()]
      .filter(
        ({ draft, projectId }) =>
          projectId === project.id &&
          draft?.type === 'record' &&
          draft.value.templateId === from.id &&
          (draft.value.assetId ?? undefined) === assetId,
      )
      .sort((a, b) => b.changedAt.localeCompare(a.changedAt));
    if (!latest?.draft) return openForm(records.start({ project, from, assetId }));
    setOffer({ from, assetId, draft: latest.draft, ago: formatAgo(latest.changedAt, time.now()) });
  }

  const dialog = offer && (
    <Dialog
      open
      icon="pencil-outline"
      title={t('forms.resume.title')}
      message={t('forms.resume.message', { title: offer.from.title, ago: offer.ago })}
      onCancel={() => setOffer(null)}
    >
      <Button label={t('forms.resume.confirm')} onPress={() => openForm(offer.draft)} />
      <Button
        variant="outline"
        label={t('forms.resume.another')}
        onPress={() => openForm(records.start({ project, ...offer }))}
      />
    </Dialog>
  );
  return { start, dialog };
}
