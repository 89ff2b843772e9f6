import type {
  CaptureKind,
  DefectDraft,
  DefectEventDraft,
  ErrorCode,
  RecordDraft,
  Write,
} from '@toeboard/domain';

/** The record, defect or clock event that some unsent work is about. */
export interface Subject {
  id: string;
  projectId: string;
  kind: CaptureKind;
  /** Empty where the kind's name says it all. */
  title: string;
}

interface DraftValues {
  record: RecordDraft;
  defect: DefectDraft;
  defectEvent: DefectEventDraft;
}

export type Draft<Type extends keyof DraftValues = keyof DraftValues> = {
  [Each in Type]: {
    type: Each;
    subject: Subject;
    /** Names one spell of editing, so that a late autosave cannot bring back a submitted draft. */
    editId: string;
    value: DraftValues[Each];
  };
}[Type];

export type QueuedWrite = Write & {
  hash: string;
  bytes: number;
  /** Its place in this phone's queue. */
  order: number;
  queuedAt: string;
} & Delivery;

export interface Delivery {
  state: 'pending' | 'accepted' | 'conflict' | 'refused';
  code?: ErrorCode;
  reference?: number;
  /** The server's word for how it stored the write. It goes with any resend. */
  voucher?: string;
  /** The files that the server has not confirmed, and the reason for any that it refused. */
  unsentFiles: { id: string; refusal?: ErrorCode }[];
  /** Acknowledgements that no pull has verified yet. */
  receipts: string[];
  /** The person has seen its conflict. */
  dismissed?: boolean;
}

/** A subject's draft and queued writes share one key, so Submit is one atomic write. */
export interface OutboxItem extends Subject {
  draft: Draft | null;
  changedAt: string;
  writes: QueuedWrite[];
}

/** Delivered work, kept for a while in case the server is restored from a backup. */
export interface SentWrite {
  subject: Subject;
  write: QueuedWrite;
}
