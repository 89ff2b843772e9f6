import { trustedTime, type RecordWrite, type RevisionVerdict } from '@toeboard/domain';
import { firstColumns, pulledBytes, type Admitted } from '../writes/subject';
import { templateColumns } from './checks';
import type { RecordRow } from './sql';

type Incoming = Admitted<RecordWrite>;

/** What a write makes of its record. */
interface Reading {
  date: string;
  content: RecordWrite;
}

export const editedAtMs = ({ body, arrival }: Incoming) => trustedTime(body.updatedAt, arrival);

// A pull adds these from columns. JSON leaves out what is undefined.
const DECIDED_BY_SERVER = {
  id: undefined,
  status: undefined,
  date: undefined,
  submittedAt: undefined,
  updatedAt: undefined,
};

// On Node 20, adding keys to a spread costs as much as writing the JSON.
export const recordContentOf = (body: RecordWrite) =>
  JSON.stringify(Object.assign({}, body, DECIDED_BY_SERVER, { media: body.media ?? undefined }));

function currentColumns(item: Incoming, { date, content }: Reading) {
  const { body } = item;
  return {
    asset_id: body.assetId ?? null,
    date,
    status: 'submitted' as const,
    revision: item.frozen.hash,
    content: recordContentOf(content),
    lists_media: body.media != null,
    submitted_at: item.actedAt,
    received_at: item.receivedAt,
    updated_at: new Date(editedAtMs(item)),
    reviewer_id: null,
    review_comment: null,
    taken_in: item.takenIn,
  };
}

export const newRecord = (item: Incoming, reading: Reading, position: number): RecordRow =>
  Object.assign(
    firstColumns(item, position),
    templateColumns(item.body),
    currentColumns(item, reading),
    {
      kind: item.body.kind,
      losing_revisions: [],
      revisions: [item.frozen.hash],
    },
  );

/** What a further revision changes, whether it wins or loses. */
export function revisedColumns(
  stored: RecordRow,
  item: Incoming,
  reading: Reading,
  { outcome }: RevisionVerdict,
): Partial<RecordRow> {
  const losing = [...stored.losing_revisions];
  if (outcome === 'displaces') losing.push(stored.revision);
  if (outcome === 'loses') losing.push(item.frozen.hash);
  return {
    ...(outcome !== 'loses' && currentColumns(item, reading)),
    losing_revisions: losing,
    revisions: [...stored.revisions, item.frozen.hash],
    bytes: stored.bytes + pulledBytes(item),
  };
}
