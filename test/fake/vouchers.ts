import { sha256OfText } from '@toeboard/domain';
import type { FirstStoring } from '../../server/src/writes/vouchers';
import type { Tables } from './tables';

export type { FirstStoring };

const sealed = ({ voucherKey }: Tables, write: string, facts: string) =>
  sha256OfText(voucherKey + write + facts) + facts;

export const vouch = (tables: Tables, write: string, storing: FirstStoring) =>
  sealed(tables, write, JSON.stringify(storing));

export function redeem(tables: Tables, write: string, voucher: unknown): FirstStoring | null {
  if (typeof voucher !== 'string') return null;
  const facts = voucher.slice(voucher.indexOf('{'));
  return voucher === sealed(tables, write, facts) ? JSON.parse(facts) : null;
}

export function takeReference(tables: Tables, projectId: string, first: FirstStoring | null) {
  const project = tables.projects.get(projectId)!;
  const inUse = () =>
    [...tables.records.values(), ...tables.defects.values()].some(
      (each) => each.projectId === projectId && each.reference === first.reference,
    );
  const reference = first && !inUse() ? first.reference : project.lastReference + 1;
  project.lastReference = Math.max(project.lastReference, reference);
  return reference;
}
