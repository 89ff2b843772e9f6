import type { MaybePositioned, RecordWrite, SiteRecord } from '@toeboard/domain';
import type { RecordRow } from '@toeboard/domain/admin';
import { namedAssetSql } from '../listings/sql';
import { nameSql } from '../people/sql';
import { msSql, pageReader, type Selected } from './selection';
import { yesOrNo, type Column } from './table';
import { statusWords } from './words';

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
  { title: 'Asset tag', value: ({ asset }) => asset?.tag },
  { title: 'Asset', value: ({ asset }) => asset?.name },
  { title: 'Latitude', value: ({ content }) => content.lat },
  { title: 'Longitude', value: ({ content }) => content.lng },
  { title: 'Received at', type: 'time', value: (row) => row.project.onSite(row.received_ms) },
  { title: 'Time zone', value: ({ project }) => project.timeZone },
  { title: 'Taken in by an admin', value: (row) => yesOrNo(row.taken_in) },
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
  { title: 'Working day', type: 'day', value: ({ date }) => date },
  { title: 'Status', value: ({ status }) => statusWords[status] },
  { title: 'Submitted by', value: ({ author }) => author },
];

export const recordIdColumn: Column<Selected> = { title: 'Record id', value: ({ id }) => id };
