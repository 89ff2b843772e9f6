import {
  dayAndTimeIn,
  isAnswered,
  type Answer,
  type CaptureKind,
  type DayworkLine,
  type DefectStatus,
  type Field,
  type Position,
  type Severity,
  type SiteRecord,
} from '@toeboard/domain';

// What the server writes for people to read is in English.

export const kindWords: Record<CaptureKind, string> = {
  form: 'Form',
  inspection: 'Inspection',
  briefing: 'Briefing',
  diary: 'Diary',
  daywork: 'Daywork',
  assetCheck: 'Asset check',
  defect: 'Defect',
  clock: 'Clock',
};

export const statusWords: Record<SiteRecord['status'] | DefectStatus, string> = {
  submitted: 'Submitted',
  approved: 'Approved',
  returned: 'Returned',
  open: 'Open',
  inProgress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const severityWords: Record<Severity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  critical: 'Critical',
};

export const lineWords: Record<DayworkLine['type'], string> = {
  labour: 'Labour',
  plant: 'Plant',
  material: 'Material',
};

const yesNoNaWords: Record<string, string> = { yes: 'Yes', no: 'No', na: 'N/A' };

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const degrees = (value: number, [positive, negative]: string) =>
  `${Math.abs(value).toFixed(5)} ${value < 0 ? negative : positive}`;

export const positionWords = ({ lat, lng }: Position) =>
  `${degrees(lat, 'NS')}, ${degrees(lng, 'EW')}`;

/** A number stays a number, and a date is written as a workbook reads it. Null where it was left blank. */
export function answerWords({ type }: Field, answer: Answer | undefined) {
  if (!isAnswered(answer)) return null;
  if (Array.isArray(answer))
    return type === 'photo' ? counted(answer.length, 'photo') : answer.join('; ');
  if (typeof answer === 'object') return positionWords(answer);
  if (type === 'signature') return 'Signed';
  if (type === 'date') {
    const { day, time } = dayAndTimeIn(answer);
    return time ? `${day} ${time}:00` : day;
  }
  return (type === 'yesNoNa' && yesNoNaWords[answer]) || answer;
}
