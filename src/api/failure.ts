import type { ErrorBody, ErrorCode } from '@toeboard/domain';

export type FailureCode =
  | ErrorCode
  // The request got no reply, or one that did not come from a Toeboard server.
  | 'unreachable'
  | 'unexpected_reply'
  // The phone's own storage.
  | 'not_saved'
  | 'unreadable'
  | 'damaged'
  | 'no_space'
  | 'file_missing'
  | 'download_damaged'
  // Refused on the phone.
  | 'bad_address'
  | 'insecure_address'
  | 'first_sign_in_offline'
  | 'camera_denied'
  | 'photo_unreadable'
  | 'already_clocked_in'
  | 'not_clocked_in'
  | 'unexpected';

/** Every error that a service throws on purpose. Screens show the words for its code. */
export class Failure extends Error {
  readonly code: FailureCode;
  readonly handover: ErrorBody['handover'];

  constructor(
    code: FailureCode,
    details: { cause?: unknown; handover?: ErrorBody['handover'] } = {},
  ) {
    super(code, { cause: details.cause });
    this.code = code;
    this.handover = details.handover;
  }
}

export const failureCodeOf = (error: unknown): FailureCode =>
  error instanceof Failure ? error.code : 'unexpected';

/** A rejection handler that gives a library's error one of our codes. */
export const failAs =
  (code: FailureCode) =>
  (cause: unknown): never => {
    throw cause instanceof Failure ? cause : new Failure(code, { cause });
  };
