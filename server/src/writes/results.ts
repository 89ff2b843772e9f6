import { errorCodeSchema, receiptOf, statusOf, type WriteResult } from '@toeboard/domain';
import type { Journal } from '../journal/journal';
import { messageOf, Refusal } from '../refusal';
import type { Outcome } from './sql';
import type { Item } from './subject';
import { issueVoucher } from './vouchers';

/** Any error but a `Refusal` is thrown again. */
export function refusedResult(id: string | null, error: unknown): WriteResult {
  if (!(error instanceof Refusal)) throw error;
  const code = errorCodeSchema.parse(error.code);
  return { id, status: statusOf(code), code, message: error.message };
}

export function storedResult(
  journal: Journal,
  item: Item,
  outcome: Outcome,
  missingMedia: string[],
): WriteResult {
  const { conflict, reference, place } = outcome;
  return {
    id: item.body.id,
    status: conflict ? statusOf(conflict) : 200,
    ...(conflict && { code: conflict, message: messageOf(conflict) }),
    revision: item.frozen.hash,
    reference: reference ?? undefined,
    receipt: receiptOf(place),
    voucher: issueVoucher(journal, item, outcome),
    missingMedia,
  };
}
