import { judgeReview, reviewRefusal, writeRoutes, type ReviewWrite } from '@toeboard/domain';
import { bulkInsert } from '../database/statements';
import { pendingNotices } from '../notices/queue';
import { findRecords, recordChanges } from '../records/sql';
import { Refusal } from '../refusal';
import { predecessor } from '../writes/references';
import { inProjectOf, pulledBytes, type Subject } from '../writes/subject';

const insertReviews = bulkInsert('reviews');

export const reviewSubject: Subject<ReviewWrite> = {
  type: 'review',
  schema: writeRoutes.review.schema,
  singleUseTable: 'reviews',
  deviceTime: ({ at }) => at,
  locate: inProjectOf(findRecords, ({ recordId }) => recordId),

  async open(db, items) {
    const recordIds = items.map(({ body }) => body.recordId);
    const known = await findRecords(db, recordIds);
    const recordOf = ({ recordId }: ReviewWrite) => predecessor(known.get(recordId));
    const records = recordChanges();
    const reviews: object[] = [];
    const notices = pendingNotices();

    return {
      refusal: (body, access) => reviewRefusal(access, recordOf(body).kind),

      judge(item) {
        const { id, revision, decision } = item.body;
        const comment = item.body.comment || null;
        const record = recordOf(item.body);
        if (!record.revisions.includes(revision)) throw new Refusal('predecessor_missing');
        const verdict = judgeReview(record, item.body, item.first);
        return {
          ownerId: record.id,
          conflict: verdict === 'stale' ? 'review_stale' : undefined,
          apply(position) {
            const { id: record_id, project_id, updated_at } = record;
            reviews.push({ id, record_id, project_id, position, revision, decision, comment });
            if (verdict !== 'stale')
              records.change(record, { bytes: record.bytes + pulledBytes(item), position });
            if (verdict === 'decides') {
              if (decision === 'returned') notices.recordReturned(item, position, record.author_id);
              records.change(record, {
                status: decision,
                reviewer_id: item.author.user.id,
                review_comment: comment,
                updated_at: item.actedAt > updated_at ? item.actedAt : updated_at,
              });
            }
            return record.reference;
          },
        };
      },

      save: () => Promise.all([insertReviews(db, reviews), records.save(db), notices.save(db)]),
    };
  },
};
