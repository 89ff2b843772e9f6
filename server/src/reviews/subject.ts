import { isReviewCurrent, reviewRefusal, writeRoutes, type ReviewWrite } from '@toeboard/domain';
import { bulkInsert } from '../database/statements';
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

    return {
      refusal: (body, access) => reviewRefusal(access, recordOf(body).kind),

      judge(item) {
        const { id, revision, decision } = item.body;
        const comment = item.body.comment || null;
        const record = recordOf(item.body);
        if (!record.revisions.includes(revision)) throw new Refusal('predecessor_missing');
        const current = isReviewCurrent(record, item.body);
        return {
          ownerId: record.id,
          conflict: current ? undefined : 'review_stale',
          apply(position) {
            const { id: record_id, project_id, updated_at } = record;
            reviews.push({ id, record_id, project_id, position, revision, decision, comment });
            if (current) {
              records.change(record, {
                status: decision,
                reviewer_id: item.author.user.id,
                review_comment: comment,
                updated_at: item.actedAt > updated_at ? item.actedAt : updated_at,
                bytes: record.bytes + pulledBytes(item),
                position,
              });
            }
            return record.reference;
          },
        };
      },

      save: () => Promise.all([insertReviews(db, reviews), records.save(db)]),
    };
  },
};
