import type { ClockEventWrite } from '@toeboard/domain';

// Notes saved before a wait in which the system may kill the app.

/** The last press of In or Out. It also carries this phone's count of them. */
export interface ClockTap {
  event: ClockEventWrite;
  queued: boolean;
}

/** Where the photo that is being taken belongs. */
export interface PhotoTarget {
  subjectId: string;
  /** Null on a defect, whose photos are one list. */
  fieldKey: string | null;
  /** It goes with that field's note, and is not its answer. */
  asRemark?: boolean;
  room: number;
}
