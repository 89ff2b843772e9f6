import { zodResolver } from '@hookform/resolvers/zod';
import { textSchema, type SiteRecord } from '@toeboard/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sendWrite } from '../api/client';
import { useSession } from '../auth/use-session';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { FormDialog } from '../ui/form-dialog';
import { TextField } from '../ui/form-fields';
import { statusLooks } from '../ui/looks';
import { toast } from '../ui/toast';

/** The id is made once, so that trying again after a lost reply is the same review. */
const useReviewOf = ({ id: recordId, revision }: SiteRecord) =>
  useState(() => ({ id: crypto.randomUUID(), recordId, revision }))[0];

export function ApproveDialog({ record }: { record: SiteRecord }) {
  const { t } = useTranslation();
  const review = useReviewOf(record);
  const own = record.authorId === useSession().user.id;
  return (
    <ConfirmDialog
      {...statusLooks.approved}
      title={t('records.approve.title')}
      description={t(own ? 'records.approve.ownMessage' : 'records.approve.message')}
      confirmLabel={t('records.approve.confirm')}
      action={() => sendWrite('review', { ...review, decision: 'approved' })}
      done={t('records.approve.done')}
    />
  );
}

const returnSchema = z.object({ comment: textSchema().trim().min(1) });

export function ReturnDialog({ record }: { record: SiteRecord }) {
  const { t } = useTranslation();
  const review = useReviewOf(record);
  const form = useForm({
    resolver: zodResolver(returnSchema),
    defaultValues: { comment: '' },
  });
  return (
    <FormDialog
      form={form}
      {...statusLooks.returned}
      title={t('records.return.title')}
      description={t('records.return.message', { name: record.authorName })}
      submitLabel={t('records.return.confirm')}
      action={({ comment }) => sendWrite('review', { ...review, decision: 'returned', comment })}
      onDone={() => toast(t('records.return.done'))}
    >
      <TextField
        control={form.control}
        name="comment"
        multiline
        label={t('records.return.comment')}
      />
    </FormDialog>
  );
}
