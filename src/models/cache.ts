import type {
  DefectStatus,
  Project,
  RecordKind,
  RecordStatus,
  Severity,
  User,
} from '@toeboard/domain';

export interface Setup {
  user: User;
  /** Null until a pull has said, so that "no projects" is never a guess. */
  projects: Project[] | null;
  blocked: boolean;
}

export interface PullPosition {
  cursor: string | null;
  /**
   * The newest cursor that the phone has seen, while `cursor` is behind it or cleared. A restore that
   * `cursor` would miss can still have taken what the phone holds.
   */
  furthest?: string | null;
  /** When each project was last pulled to its end. */
  syncedAt: Record<string, string>;
}

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict' | 'refused';

/** One row of the Records list: a record or a defect. */
export interface Summary {
  id: string;
  kind: RecordKind | 'defect';
  /** Null until the server has numbered it. */
  reference: number | null;
  /** Empty where the kind's name says it all. */
  title: string;
  /** The start of its free text. */
  excerpt: string;
  /** What a search looks in: its words, and some from the rest of its free text, as `searchable`. */
  keywords: string;
  status: RecordStatus | DefectStatus;
  syncState: SyncState;
  date: string;
  at: string;
  authorId: string;
  authorName: string;
  templateId?: string;
  assetId?: string;
  failedItems?: number;
  /** A percentage. */
  score?: number;
  aliases?: string[];
  /** The revisions of its losing copies. */
  conflictRevisions?: string[];
  severity?: Severity;
  assigneeId?: string;
  assigneeName?: string;
  dueDate?: string;
  sourceRecordId?: string;
  sourceFieldKey?: string;
  /** This phone holds an unfinished edit of it, or note on it. */
  hasDraft?: boolean;
}

/** What the daily screens need from one bucket of the list, so that a launch reads none of the list itself. */
export interface Digest {
  /** The bucket's name. */
  id: string;
  /** The latest date of its rows. */
  lastDate: string;
  /** Open defects on plant, and what waits on the user. Of records to review, only the newest. */
  waiting: Summary[];
  moreToReview: Summary['reference'][];
  /** The last day on which each template was done, by its id. */
  lastDays: Record<string, string | null>;
}
