import { hasSigned } from '@toeboard/domain';
import { i18n } from '~/lib/i18n';
import type { KindParts } from '../form/kind-parts';
import { Attendees } from './attendees';
import { Topic } from './topic';

export const briefingParts: KindParts = {
  Intro: Topic,
  Outro: Attendees,
  lastQuestion({ attendees }) {
    const names = attendees.filter((attendee) => !hasSigned(attendee)).map(({ name }) => name);
    if (names.length === 0) return null;
    return {
      title: i18n.t('briefing.unsigned.title', { count: names.length }),
      message: i18n.t('briefing.unsigned.message', { names: names.join(', ') }),
      confirmLabel: i18n.t('briefing.unsigned.confirm'),
      cancelLabel: i18n.t('briefing.unsigned.cancel'),
    };
  },
};
