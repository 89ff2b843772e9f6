import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Arrival, ErrorCode } from '@toeboard/domain';
import type { Journal } from '../journal/journal';
import type { Item } from './subject';

/** What the server decided when it first stored a write. A restore can lose it; the phone cannot. */
export interface FirstStoring {
  reference: number | null;
  conflict: ErrorCode | null;
  takenIn: boolean;
  arrival: Arrival;
}

type Facts = [number | null, ErrorCode | null, boolean, number, number | null];

const SEAL_BYTES = 16;

const sealOf = ({ head }: Journal, { author, frozen }: Item, facts: Buffer) =>
  createHmac('sha256', head.voucher_key)
    .update(author.user.id + frozen.hash)
    .update(facts)
    .digest()
    .subarray(0, SEAL_BYTES);

export function issueVoucher(journal: Journal, item: Item, storing: FirstStoring): string {
  const { reference, conflict, takenIn, arrival } = storing;
  const values: Facts = [reference, conflict, takenIn, arrival.receivedAtMs, arrival.clockErrorMs];
  const facts = Buffer.from(JSON.stringify(values));
  return Buffer.concat([sealOf(journal, item, facts), facts]).toString('base64url');
}

/** Null unless we issued it for this very write. The write then counts as new, so none is refused. */
export function redeemVoucher(journal: Journal, item: Item): FirstStoring | null {
  const voucher = Buffer.from(item.voucher ?? '', 'base64url');
  const [seal, facts] = [voucher.subarray(0, SEAL_BYTES), voucher.subarray(SEAL_BYTES)];
  if (facts.length === 0 || !timingSafeEqual(seal, sealOf(journal, item, facts))) return null;
  const [reference, conflict, takenIn, receivedAtMs, clockErrorMs] = JSON.parse(
    facts.toString(),
  ) as Facts;
  return { reference, conflict, takenIn, arrival: { receivedAtMs, clockErrorMs } };
}
