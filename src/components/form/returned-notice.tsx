import type { HistoryEntry } from '@toeboard/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Subject } from '~/models/outbox';
import { useWorkspace } from '~/providers/workspace';
import { statusLooks } from '../pills';
import { Notice } from '../ui/notice';

/** Keeps the reviewer's comment in front of the author while they mend the record. */
export function ReturnedNotice({ subject: { id, projectId } }: { subject: Subject }) {
  const { t } = useTranslation();
  const { records } = useWorkspace();
  const [review, setReview] = useState<HistoryEntry>();

  useEffect(() => {
    // The form works without the comment, which the record's own screen shows too.
    void records
      .get(projectId, id)
      .catch(() => null)
      .then((record) => setReview(record?.history.at(-1)));
  }, [records, projectId, id]);

  if (review?.action !== 'returned') return null;
  return (
    <Notice
      {...statusLooks.returned}
      title={t('terms.history.returned', { name: review.actorName })}
      message={review.comment ?? undefined}
    />
  );
}
