import type { WriteType } from '@toeboard/domain';
import { i18n } from '~/lib/i18n';
import type { Subject } from '~/models/outbox';

/** "Inspection" or "Review", to go under a title. Null where the title already says it. */
export function workName({ kind, title }: Subject, type: WriteType | undefined) {
  if (type && type !== 'record' && type !== 'defect' && type !== 'clockEvent')
    return i18n.t(`sync.write.${type}`);
  return title ? i18n.t(`terms.kind.${kind}`) : null;
}
