import type { MaybePositioned, RecordWrite, SiteRecord } from '@toeboard/domain';
import type { RecordRow } from '@toeboard/domain/admin';
import { namedAssetSql } from '../listings/sql';
import { nameSql } from '../people/sql';
import { msSql, pageReader, type Selected } from './selection';
import { yesOrNo, type Column } from './table';

/** What records and defects both have. */
export interface Captured extends Selected {
  content: MaybePositioned;
  author: string;
  asset: RecordRow['asset'];
  received_ms: number;
  taken_in: boolean;
}

export const CAPTURED_COLUMNS = `e.content::json, e.status, ${nameSql('e.author_id')} as author,
  ${namedAssetSql('e.asset_id')} as asset, ${msSql('e.received_at')} as received_ms, e.taken_in`;

export const capturedColumns: Column<Captured>[] = [
  { title: 'assetTag', value: ({ asset }) => asset?.tag },
  { title: 'asset', value: ({ asset }) => asset?.name },
  { title: 'latitude', value: ({ content }) => content.lat },
  { title: 'longitude', value: ({ content }) => content.lng },
  { title: 'receivedAt', type: 'time', value: (row) => row.project.onSite(row.received_ms) },
  { title: 'timeZone', value: ({ project }) => project.timeZone },
  { title: 'takenIn', value: (row, words) => yesOrNo(words, row.taken_in) },
];

export interface ExportedRecord extends Captured {
  content: RecordWrite;
  status: SiteRecord['status'];
  date: string;
  submitted_ms: number;
  reviewer: string | null;
  review_comment: string | null;
}

export const readRecords = pageReader<ExportedRecord>(
  'records',
  `${CAPTURED_COLUMNS}, to_char(e.date, 'YYYY-MM-DD') as date, ${msSql('e.submitted_at')} as submitted_ms,
   ${nameSql('e.reviewer_id')} as reviewer, e.review_comment`,
);

export const recordColumns: Column<ExportedRecord>[] = [
  { title: 'workingDay', type: 'day', value: ({ date }) => date },
  { title: 'status', value: ({ status }, { plain }) => plain.terms.status[status] },
  { title: 'submittedBy', value: ({ author }) => author },
];

export const recordIdColumn: Column<Selected> = { title: 'recordId', value: ({ id }) => id };
