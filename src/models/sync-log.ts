import type { WriteType } from '@toeboard/domain';
import type { FailureCode } from '~/api/failure';
import type { Subject } from './outbox';

export type SyncEvent =
  | {
      event: 'sent' | 'refused' | 'conflict' | 'discarded';
      subject: Subject;
      type: WriteType;
      code?: FailureCode;
    }
  | { event: 'uploaded' | 'received' | 'resending'; count: number }
  | { event: 'failed'; code: FailureCode };

export type SyncLogEntry = SyncEvent & { at: string };
