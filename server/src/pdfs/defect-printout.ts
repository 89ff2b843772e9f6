import { isOverdue, type DefectEvent } from '@toeboard/domain';
import type { DefectDetail } from '@toeboard/domain/admin';
import type { Words } from '../locales/words';
import type { Row } from './layout/sheet';
import {
  assetWords,
  factsSection,
  historySection,
  isolated,
  joinDetails,
  onSite,
  photoRows,
  say,
  section,
  severityTones,
  standingBadges,
  whereabouts,
  type Setting,
} from './parts';
import type { Printout } from './print';

const assignmentWords = ({ t, day }: Words, { assigneeId, assigneeName, dueDate }: DefectEvent) =>
  joinDetails(
    assigneeId !== undefined &&
      (assigneeName
        ? t('pdf.defect.to', { name: isolated(assigneeName) })
        : t('pdf.defect.toNobody')),
    dueDate === null
      ? t('pdf.defect.neverDue')
      : dueDate && t('pdf.defect.due', { day: day(dueDate) }),
  );

function stepRows(event: DefectEvent, setting: Setting): Row[] {
  const { words } = setting;
  const cells = [
    say(onSite(setting, event.at)),
    [
      ...say(words.t(`pdf.defect.step.${event.action}`), 'strong'),
      ...say(!event.applied && words.t('terms.defectEvent.tooLate'), 'detail'),
    ],
    say(event.actorName),
    [...say(event.action === 'assign' && assignmentWords(words, event)), ...say(event.note)],
  ];
  return [{ cells }, ...photoRows(event.media ?? [], setting)];
}

export function defectPrintout(
  { defect, asset, source }: DefectDetail,
  setting: Setting,
  today: string,
): Printout {
  const { words } = setting;
  const { t } = words;
  const raisedAt = onSite(setting, defect.createdAt);
  return {
    owner: { defectId: defect.id },
    reference: `${t('terms.kind.defect')} #${defect.reference}`,
    title: defect.title,
    badges: [
      { text: t(`pdf.defect.severity.${defect.severity}`), tone: severityTones[defect.severity] },
      ...(isOverdue(defect, today)
        ? [{ text: t('columns.overdue'), tone: 'destructive' as const }]
        : []),
      ...standingBadges(words, defect),
    ],
    sections: [
      factsSection([
        [t('columns.raisedBy'), defect.createdByName],
        [t('pdf.defect.step.raise'), raisedAt],
        [t('pdf.location'), whereabouts(words, defect)],
        [t('columns.assignedTo'), defect.assigneeName ?? t('pdf.defect.unassigned')],
        [t('columns.dueDate'), defect.dueDate ? words.day(defect.dueDate) : t('pdf.defect.noDay')],
        [t('pdf.received'), onSite(setting, defect.receivedAt)],
        [t('columns.where'), defect.locationNote],
        [t('columns.asset'), assetWords(asset)],
        [
          t('pdf.defect.source'),
          source &&
            joinDetails(`${t(`terms.kind.${source.kind}`)} #${source.reference}`, source.title),
        ],
      ]),
      section(
        t('columns.whatWasFound'),
        [1],
        defect.description ? [{ cells: [say(defect.description)] }] : [],
      ),
      section(t('terms.builtIn.photos'), [1], photoRows(defect.media ?? [], setting)),
      historySection(words, [
        {
          cells: [
            say(raisedAt),
            say(t('pdf.defect.step.raise'), 'strong'),
            say(defect.createdByName),
          ],
        },
        ...defect.events.flatMap((event) => stepRows(event, setting)),
      ]),
    ],
  };
}
