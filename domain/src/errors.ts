import { z } from 'zod';
import { idSchema } from './primitives';

// Each code's HTTP status. Its text is in words/.

const sharedErrors = {
  invalid: 400,
  link_expired: 400,
  unknown_template: 400,
  unknown_asset: 400,
  unknown_person: 400,
  file_mismatch: 400,

  wrong_credentials: 401,
  token_expired: 401,
  signed_out: 401,

  account_disabled: 403,
  not_member: 403,
  module_off: 403,
  supervisor_only: 403,
  grant_missing: 403,
  not_author: 403,
  not_assignee: 403,

  not_found: 404,
  not_uploaded: 404,

  record_approved: 409,
  record_changed: 409,
  review_stale: 409,
  defect_changed: 409,
  id_taken: 409,

  request_too_large: 413,
  list_too_long: 413,
  record_too_large: 413,
  file_too_large: 413,
  unsupported_file: 415,
  range_outside_file: 416,

  predecessor_missing: 424,
  too_many_attempts: 429,
  internal: 500,
  unavailable: 503,
};

const consoleErrors = {
  not_publishable: 400,
  wrong_encoding: 400,
  import_empty: 400,
  shift_in_future: 400,
  shift_moved_too_far: 400,

  key_ended: 401,

  no_console_access: 403,
  admin_only: 403,
  csrf_failed: 403,

  email_taken: 409,
  code_taken: 409,
  tag_taken: 409,
  name_taken: 409,
  last_admin: 409,
  person_disabled: 409,
  already_added: 409,
  draft_changed: 409,
  shift_changed: 409,
  shift_overlaps: 409,
  not_stranded: 409,
  own_account: 409,
  person_active: 409,
  person_anonymised: 409,
  work_undecided: 409,
  work_at_risk: 409,
  visitor_has_account: 409,
  asset_retired: 409,

  document_too_large: 413,
  logo_too_large: 413,
  import_too_large: 413,
  template_too_large: 413,
  pack_too_large: 413,
  workbook_too_large: 413,
  logo_unreadable: 415,
  import_unreadable: 415,
};

export const errorCatalogue = { ...sharedErrors, ...consoleErrors };

/** The codes that a phone can meet. */
export type ErrorCode = keyof typeof sharedErrors;
export type AnyErrorCode = keyof typeof errorCatalogue;

export const errorCodeSchema = z.enum(Object.keys(sharedErrors) as ErrorCode[]);

export const statusOf = (code: AnyErrorCode): number => errorCatalogue[code];

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  /** Comes with `account_disabled`. The token is good only for handing over unsent work. */
  handover: z.object({ token: z.string(), userId: idSchema }).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
