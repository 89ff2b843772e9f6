import { isOverdue, type DefectAction, type DefectEvent } from '@toeboard/domain';
import type { DefectDetail } from '@toeboard/domain/admin';
import { kindWords, severityWords } from '../exports/words';
import type { Row } from './layout/sheet';
import {
  assetWords,
  dayWords,
  factsSection,
  historySection,
  instantWords,
  isolated,
  joinDetails,
  photoRows,
  say,
  section,
  severityTones,
  standingBadges,
  whereabouts,
} from './parts';
import type { Printout } from './print';

const stepWords: Record<DefectAction, string> = {
  start: 'Started',
  resolve: 'Resolved',
  close: 'Closed',
  reopen: 'Reopened',
  assign: 'Assigned',
  comment: 'Commented',
};

const assignmentWords = ({ assigneeId, assigneeName, dueDate }: DefectEvent) =>
  joinDetails(
    assigneeId !== undefined && `To ${isolated(assigneeName ?? 'nobody')}`,
    dueDate === null ? 'No due date' : dueDate && `Due ${dayWords(dueDate)}`,
  );

const stepRows = (event: DefectEvent, timeZone: string): Row[] => [
  {
    cells: [
      say(instantWords(event.at, timeZone)),
      [
        ...say(stepWords[event.action], 'strong'),
        ...say(!event.applied && 'Too late to count', 'detail'),
      ],
      say(event.actorName),
      [...say(event.action === 'assign' && assignmentWords(event)), ...say(event.note)],
    ],
  },
  ...photoRows(event.media ?? [], timeZone),
];

export function defectPrintout(
  { defect, asset, source }: DefectDetail,
  timeZone: string,
  today: string,
): Printout {
  const raisedAt = instantWords(defect.createdAt, timeZone);
  return {
    owner: { defectId: defect.id },
    reference: `${kindWords.defect} #${defect.reference}`,
    title: defect.title,
    badges: [
      { text: `${severityWords[defect.severity]} severity`, tone: severityTones[defect.severity] },
      ...(isOverdue(defect, today) ? [{ text: 'Overdue', tone: 'destructive' as const }] : []),
      ...standingBadges(defect),
    ],
    sections: [
      factsSection({
        'Raised by': defect.createdByName,
        Raised: raisedAt,
        Location: whereabouts(defect),
        'Assigned to': defect.assigneeName ?? 'Not assigned',
        'Due date': defect.dueDate ? dayWords(defect.dueDate) : 'None',
        Received: instantWords(defect.receivedAt, timeZone),
        Where: defect.locationNote,
        Asset: assetWords(asset),
        'Raised from':
          source && joinDetails(`${kindWords[source.kind]} #${source.reference}`, source.title),
      }),
      section(
        'What was found',
        [1],
        defect.description ? [{ cells: [say(defect.description)] }] : [],
      ),
      section('Photos', [1], photoRows(defect.media ?? [], timeZone)),
      historySection([
        { cells: [say(raisedAt), say('Raised', 'strong'), say(defect.createdByName)] },
        ...defect.events.flatMap((event) => stepRows(event, timeZone)),
      ]),
    ],
  };
}
