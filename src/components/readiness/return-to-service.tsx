import {
  clearableFailures,
  failureKey,
  limits,
  serviceReturnWriteSchema,
  type Asset,
  type Safety,
} from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/lib/hooks/use-action';
import { useUser, useWorkspace } from '~/providers/workspace';
import { nameAndTag } from '../assets/use-assets';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ConfirmDialog } from '../ui/dialog';
import { TextField } from '../ui/field';
import { Text } from '../ui/text';
import { toast } from '../ui/toast';

const ICON = 'check-decagram-outline';

export function ReturnToService({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const { plant } = useWorkspace();
  const { name } = useUser();
  // Fixed as the dialog opens, so that a failure which syncs in behind it is not cleared unseen.
  const [clears, setClears] = useState<Safety['failures']>([]);
  const [note, setNote] = useState('');
  const [tried, setTried] = useState(false);
  const valid = serviceReturnWriteSchema.shape.note.safeParse(note).success;

  function close() {
    setClears([]);
    setTried(false);
  }

  const confirm = useAction(async () => {
    await plant.returnToService(asset, clears, note);
    close();
    setNote('');
    toast.success(t('readiness.return.done'));
  });

  return (
    <>
      <Button
        icon={ICON}
        label={t('readiness.return.action')}
        onPress={() => setClears(clearableFailures(asset.safety))}
      />
      <ConfirmDialog
        open={clears.length > 0}
        icon={ICON}
        tone="success"
        title={t('readiness.return.title')}
        message={t('readiness.return.message', { name, asset: nameAndTag(asset) })}
        confirmLabel={t('readiness.return.confirm')}
        busy={confirm.busy}
        onConfirm={() => (valid ? confirm.run() : setTried(true))}
        onCancel={close}
      >
        <Card className="gap-2 bg-muted py-3">
          {clears.map((failure) => (
            <Text key={failureKey(failure)} variant="strong">
              {failure.label}{' '}
              <Text variant="detail" className="font-normal">
                {failure.byName}
              </Text>
            </Text>
          ))}
        </Card>
        <TextField
          multiline
          label={t('readiness.return.note')}
          maxLength={limits.labelCharacters}
          error={tried && !valid ? t('readiness.return.noteRequired') : null}
          value={note}
          onChangeText={setNote}
        />
      </ConfirmDialog>
    </>
  );
}
