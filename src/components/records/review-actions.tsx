import { isExplained, limits, type ReviewWrite } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAction } from '~/lib/hooks/use-action';
import { useAccess, useWorkspace } from '~/providers/workspace';
import type { RecordView } from '~/services/records/view';
import { statusLooks } from '../pills';
import { Button, ButtonRow, widths } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { TextField } from '../ui/field';
import { toast } from '../ui/toast';

type Decision = ReviewWrite['decision'];

function CommentField({ recordId, tried }: { recordId: string; tried: boolean }) {
  const { t } = useTranslation();
  const { returnComments } = useWorkspace();
  const comment = useStore(returnComments.state, (comments) => comments[recordId] ?? '');
  const missing = tried && !isExplained({ decision: 'returned', comment });
  return (
    <TextField
      multiline
      label={t('records.review.comment')}
      maxLength={limits.textCharacters}
      error={missing ? t('records.review.commentRequired') : null}
      value={comment}
      onChangeText={(text) => void returnComments.set(recordId, text).catch(toast.failure)}
    />
  );
}

/** Key it by revision, so that an open dialog never carries over to a version that is unread. */
export function ReviewActions({ record }: { record: RecordView }) {
  const { t } = useTranslation();
  const { records, returnComments } = useWorkspace();
  const { userId } = useAccess();
  const [asking, setAsking] = useState<Decision | null>(null);
  const [tried, setTried] = useState(false);

  function close() {
    setAsking(null);
    setTried(false);
  }

  const review = useAction(async (verdict: Pick<ReviewWrite, 'decision' | 'comment'>) => {
    if (!isExplained(verdict)) return setTried(true);
    await records.review(record, verdict);
    close();
    // The review is queued, so this failing must not be shown as "not saved".
    void returnComments.set(record.id, '').catch(() => undefined);
    toast.success(t(`records.review.${verdict.decision}`));
  });

  const dialogFor = (decision: Decision) => ({
    ...statusLooks[decision],
    open: asking === decision,
    busy: review.busy,
    onCancel: close,
  });

  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon={statusLooks.returned.icon}
        label={t('records.review.return')}
        className={widths.half}
        onPress={() => setAsking('returned')}
      />
      <Button
        icon="check"
        label={t('records.review.approve')}
        className={widths.half}
        onPress={() => setAsking('approved')}
      />
      <ConfirmDialog
        {...dialogFor('approved')}
        title={t('records.review.approveTitle')}
        message={t(
          record.authorId === userId
            ? 'records.review.approveOwnMessage'
            : 'records.review.approveMessage',
        )}
        confirmLabel={t('records.review.approveConfirm')}
        onConfirm={() => review.run({ decision: 'approved' })}
      />
      <ConfirmDialog
        {...dialogFor('returned')}
        title={t('records.review.returnTitle')}
        message={t('records.review.returnMessage', { name: record.authorName })}
        confirmLabel={t('records.review.returnConfirm')}
        onConfirm={() =>
          review.run({ decision: 'returned', comment: returnComments.state.getState()[record.id] })
        }
      >
        <CommentField recordId={record.id} tried={tried} />
      </ConfirmDialog>
    </ButtonRow>
  );
}
