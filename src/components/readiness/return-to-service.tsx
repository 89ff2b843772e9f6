import { zodResolver } from '@hookform/resolvers/zod';
import {
  clearableFailures,
  failureKey,
  limits,
  serviceReturnWriteSchema,
  type Asset,
  type Safety,
} from '@toeboard/domain';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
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
const schema = serviceReturnWriteSchema.pick({ note: true });

export function ReturnToService({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const { plant } = useWorkspace();
  const { name } = useUser();
  // Fixed as the dialog opens, so that a failure which syncs in behind it is not cleared unseen.
  const [clears, setClears] = useState<Safety['failures']>([]);
  const { control, handleSubmit, clearErrors, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { note: '' },
  });

  function close() {
    setClears([]);
    clearErrors();
  }

  const confirm = useAction(
    handleSubmit(async ({ note }) => {
      await plant.returnToService(asset, clears, note);
      close();
      reset();
      toast.success(t('readiness.return.done'));
    }),
  );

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
        onConfirm={confirm.run}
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
        <Controller
          control={control}
          name="note"
          render={({ field, fieldState }) => (
            <TextField
              multiline
              label={t('readiness.return.note')}
              maxLength={limits.labelCharacters}
              error={fieldState.invalid ? t('readiness.return.noteRequired') : null}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
      </ConfirmDialog>
    </>
  );
}
