import { zodResolver } from '@hookform/resolvers/zod';
import {
  clearableFailures,
  failureKey,
  joinDetails,
  serviceReturnWriteSchema,
  type Asset,
} from '@toeboard/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sendWrite } from '../api/client';
import { useSite } from '../auth/use-session';
import { formatInstant } from '../lib/format';
import { FormDialog } from '../ui/form-dialog';
import { TextField } from '../ui/form-fields';
import { Detail } from '../ui/table';
import { toast } from '../ui/toast';
import { readinessLooks } from './looks';

/** Its id and time are fixed by the first try, so that a second try is the same act. */
function returnSchemaFor({ id: assetId, projectId, safety }: Asset) {
  const act = { id: crypto.randomUUID(), assetId, projectId, clears: clearableFailures(safety) };
  let at: string | undefined;
  return z
    .object({ note: z.string() })
    .transform(({ note }): z.input<typeof serviceReturnWriteSchema> => ({
      ...act,
      note,
      at: (at ??= new Date().toISOString()),
    }))
    .pipe(serviceReturnWriteSchema);
}

/** It keeps the asset as it was when it opened, so it clears only what it shows. */
export function ReturnDialog({ asset }: { asset: Asset }) {
  const { t } = useTranslation();
  const { timeZone } = useSite(asset.projectId);
  const [schema] = useState(() => returnSchemaFor(asset));
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '' } });
  return (
    <FormDialog
      form={form}
      {...readinessLooks.returned}
      title={t('readiness.return.title', { name: asset.name })}
      description={t('readiness.return.lead')}
      submitLabel={t('readiness.return.confirm')}
      action={(body) => sendWrite('serviceReturn', body)}
      onDone={() => toast(t('readiness.return.done'))}
    >
      <div>
        <p className="mb-1.5 font-semibold">{t('readiness.return.clears')}</p>
        <ul className="divide-y rounded-xl border">
          {clearableFailures(asset.safety).map((failure) => (
            <li key={failureKey(failure)} className="px-3.5 py-2 font-medium">
              {failure.label}
              <Detail>{joinDetails(failure.byName, formatInstant(failure.at, timeZone))}</Detail>
            </li>
          ))}
        </ul>
      </div>
      <TextField control={form.control} name="note" multiline label={t('readiness.return.note')} />
    </FormDialog>
  );
}
