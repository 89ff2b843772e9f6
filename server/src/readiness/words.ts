import type { AssetStatus, DueState, Reason } from '@toeboard/domain';
import type { RegisterEntry } from '@toeboard/domain/admin';
import { dayWords } from '../pdfs/parts';

export const assetStatusWords: Record<AssetStatus, string> = {
  ready: 'Ready',
  checkDue: 'Check due',
  doNotUse: 'Do not use',
};

export const dueWords: Record<DueState, string> = {
  overdue: 'Overdue',
  due: 'Due today',
  inDate: 'In date',
};

const reasonNames: Record<Reason['code'], string> = {
  criticalFailure: 'Critical item failed',
  criticalDefect: 'Critical defect not fixed',
  highDefect: 'High defect not fixed',
  certificateExpired: 'Certificate expired',
  neverChecked: 'Not checked yet',
  overdue: 'Check overdue',
  due: 'Check due',
  failedItem: 'Item failed',
  certificateExpiring: 'Certificate ends soon',
};

export const reasonWords = ({ code, label, day }: Reason) =>
  reasonNames[code] +
  (code === 'neverChecked' ? '' : ` (${dayWords(day)})`) +
  (label ? `: ${label}` : '');

export function outcomeWords(entry: RegisterEntry) {
  if (entry.type === 'return') return 'Returned to service';
  return entry.failed.length > 0 ? 'Failed' : 'Passed';
}

export const findingWords = (entry: RegisterEntry) =>
  entry.type === 'check'
    ? entry.failed.map(({ label, critical }) => (critical ? `Critical: ${label}` : label))
    : [entry.note, ...entry.cleared.map((label) => `Cleared: ${label}`)];
