import { z } from 'zod';
import { kilobytes, limits, megabytes } from './limits';
import { idSchema } from './primitives';

type Catalogue = Record<string, readonly [status: number, message: string]>;

const sharedErrors = {
  invalid: [400, 'The request is not valid.'],
  link_expired: [400, 'This link has expired or was already used. Ask for a new one.'],
  unknown_template: [400, 'This version of the template does not exist.'],
  unknown_asset: [400, 'This asset does not exist.'],
  unknown_person: [400, 'This person is not on the project.'],
  file_mismatch: [400, 'The file is not the one that was submitted.'],

  wrong_credentials: [401, 'Wrong email or password.'],
  token_expired: [401, 'The access token is missing or has expired.'],
  signed_out: [401, 'This sign-in has ended. Enter your password again.'],

  account_disabled: [403, 'Account disabled – contact your administrator.'],
  not_member: [403, 'You are not assigned to this project.'],
  module_off: [403, 'Your organisation has turned this module off.'],
  supervisor_only: [403, 'Only a supervisor can do this.'],
  grant_missing: [403, 'You do not have permission to do this on this project.'],
  not_author: [403, 'Only the author can do this.'],
  not_assignee: [403, 'Only the person this defect is assigned to can do this.'],

  not_found: [404, 'Not found.'],
  not_uploaded: [404, 'This file has not been uploaded yet.'],

  record_approved: [409, 'The record was already approved. Your copy is kept.'],
  record_changed: [409, 'A newer version of the record exists. Your copy is kept.'],
  review_stale: [409, 'The record was changed or reviewed after you saw it.'],
  defect_changed: [409, 'The defect changed after you saw it. Your note and photos are kept.'],
  id_taken: [409, 'Something different is already stored under this id.'],

  request_too_large: [413, `A request can hold at most ${megabytes(limits.listBytes)}.`],
  list_too_long: [413, `A list can hold at most ${limits.listItems} items.`],
  record_too_large: [413, `A record can hold at most ${kilobytes(limits.recordBytes)} of text.`],
  file_too_large: [413, `A photo or signature can be at most ${megabytes(limits.mediaBytes)}.`],
  unsupported_file: [415, 'A photo must be a JPEG, PNG or WebP image.'],
  range_outside_file: [416, 'The range starts after the end of the file.'],

  predecessor_missing: [424, 'Waiting for the earlier item that this one follows.'],
  too_many_attempts: [429, 'Too many attempts. Wait a few minutes, then try again.'],
  internal: [500, 'The server had a problem. Try again.'],
  unavailable: [503, 'The server is not ready. Try again shortly.'],
} as const satisfies Catalogue;

const consoleErrors = {
  not_publishable: [400, 'This template is not ready to publish.'],
  wrong_encoding: [400, 'The file is not in the chosen text encoding. Choose another.'],
  import_empty: [400, 'The file has no rows.'],
  shift_in_future: [400, 'A shift cannot end in the future.'],
  shift_moved_too_far: [
    400,
    'A shift can move by two days at most. Strike it out and add another.',
  ],

  key_ended: [401, 'This API key is wrong or has ended. Ask an admin for a new one.'],

  no_console_access: [403, 'The console is for admins and supervisors. Use the phone app.'],
  admin_only: [403, 'Only an admin can do this.'],
  csrf_failed: [403, 'This page is out of date. Reload it, then try again.'],

  email_taken: [409, 'Someone already has this email address.'],
  code_taken: [409, 'Another project already has this code.'],
  tag_taken: [409, 'Another asset already has this tag.'],
  name_taken: [409, 'This folder already has a document with this name.'],
  last_admin: [409, 'An organisation must keep at least one admin who can sign in.'],
  person_disabled: [409, 'This account is disabled. Enable it first.'],
  already_added: [409, 'Your organisation already has one of these templates.'],
  draft_changed: [409, 'Someone else changed this template after you opened it.'],
  shift_changed: [409, 'This shift changed after you opened it.'],
  shift_overlaps: [409, 'These times overlap another of this person’s shifts on the project.'],
  not_stranded: [409, 'The phone no longer holds this work, or can now send it as usual.'],

  document_too_large: [413, `A document can be at most ${megabytes(limits.documentBytes)}.`],
  logo_too_large: [413, `A logo can be at most ${megabytes(limits.mediaBytes)}.`],
  import_too_large: [
    413,
    `An import can hold at most ${limits.importRows} rows, ${limits.importColumns} columns and ` +
      `${megabytes(limits.importBytes)}.`,
  ],
  template_too_large: [
    413,
    `An imported template can have at most ${limits.templateFields} questions and ` +
      `${megabytes(limits.importedTemplateBytes)} of text, from ${limits.templateImportRows} rows.`,
  ],
  pack_too_large: [
    413,
    `An audit pack can hold at most ${limits.auditPackItems} records and defects. Shorten its period.`,
  ],
  workbook_too_large: [
    413,
    `A workbook can hold at most ${limits.workbookCells} cells and ${limits.workbookCharacters} ` +
      'characters. Narrow the filters, or take CSV.',
  ],
  logo_unreadable: [415, 'A logo must be a JPEG, PNG or WebP image of at most 50 megapixels.'],
  import_unreadable: [415, 'The file cannot be read. Save it as CSV or XLSX, with no password.'],
} as const satisfies Catalogue;

export const errorCatalogue = { ...sharedErrors, ...consoleErrors };

/** The codes that a phone can meet. */
export type ErrorCode = keyof typeof sharedErrors;
export type AnyErrorCode = keyof typeof errorCatalogue;

export const errorCodeSchema = z.enum(Object.keys(sharedErrors) as ErrorCode[]);

export const statusOf = (code: AnyErrorCode): number => errorCatalogue[code][0];
export const messageOf = (code: AnyErrorCode): string => errorCatalogue[code][1];

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  /** Comes with `account_disabled`. The token is good only for handing over unsent work. */
  handover: z.object({ token: z.string(), userId: idSchema }).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
