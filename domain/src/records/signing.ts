import { isAnswered } from '../forms/answers';
import type { Field } from '../forms/templates';
import { freeze } from '../hashing';
import type { RecordContent } from './content';

// The client signs after the supervisor, so their details are no part of what the supervisor signed.
const COUNTERSIGNER_KEYS = ['clientName', 'clientCompany'];

/** The hash of what a signature in this field vouches for. */
export function signedContentHash(
  content: RecordContent,
  fields: readonly Field[],
  signatureKey: string,
): string {
  const leftOut =
    content.kind === 'daywork' && signatureKey === 'signature' ? COUNTERSIGNER_KEYS : [];
  const answers = fields
    .filter(({ key, type }) => type !== 'signature' && !leftOut.includes(key))
    .map(({ key }) => [key, content.answers[key]] as const)
    .filter(([, answer]) => isAnswered(answer));
  const markups = (content.media ?? []).flatMap(({ id, markup }) =>
    markup ? [[id, markup] as const] : [],
  );
  return freeze({
    answers,
    remarks: content.remarks ?? {},
    markups: Object.fromEntries(markups),
    date: content.date ?? null,
    assetId: content.assetId ?? null,
    lines: content.lines ?? [],
  }).hash;
}

/** True when the content has changed since this field was signed. */
export function isSignatureStale(content: RecordContent, fields: readonly Field[], field: Field) {
  if (field.type !== 'signature') return false;
  const signs = content.media?.find(({ id }) => id === content.answers[field.key])?.signs;
  return signs != null && signs !== signedContentHash(content, fields, field.key);
}
