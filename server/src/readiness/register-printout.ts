import { daysBetween, gapsIn, type AssetStatus, type Cover } from '@toeboard/domain';
import type { CheckRegister, RegisterEntry } from '@toeboard/domain/admin';
import { counted } from '../exports/words';
import type { Row, Tone } from '../pdfs/layout/sheet';
import { dayWords, factsSection, instantWords, say, section } from '../pdfs/parts';
import type { Printout } from '../pdfs/print';
import { assetStatusWords, findingWords, outcomeWords, reasonWords } from './words';

const statusTones: Record<AssetStatus, Tone> = {
  ready: 'success',
  checkDue: 'warning',
  doNotUse: 'destructive',
};

const entryRow = (entry: RegisterEntry, timeZone: string): Row => ({
  tone: entry.type === 'return' ? 'success' : entry.failed.length > 0 ? 'destructive' : undefined,
  cells: [
    say(instantWords(entry.at, timeZone)),
    [
      ...say(outcomeWords(entry), 'strong'),
      ...say(entry.type === 'check' && `${entry.title} #${entry.reference}`, 'detail'),
    ],
    say(entry.byName),
    findingWords(entry).flatMap((words) => say(words)),
  ],
});

export function registerPrintout(
  { asset, from, to, days, entries }: CheckRegister,
  timeZone: string,
): Printout {
  const { status, reasons, dueness } = asset.readiness;
  const countOf = (wanted: Cover) => String(days.filter(({ cover }) => cover === wanted).length);
  const gaps = gapsIn(days).map((gap): Row => ({
    cells: [gap.from, gap.to]
      .map((day) => say(dayWords(day)))
      .concat([say(String(daysBetween(gap.from, gap.to) + 1))]),
  }));
  return {
    owner: {},
    reference: 'Register of checks',
    title: asset.name,
    badges: [{ text: assetStatusWords[status], tone: statusTones[status] }],
    sections: [
      factsSection({
        Tag: asset.tag,
        Type: asset.type,
        Period: `${dayWords(days[0]?.day ?? from)} to ${dayWords(to)}`,
        'A check lasts': dueness ? counted(dueness.validDays, 'day') : 'No interval is set',
        'Days uncovered': countOf('uncovered'),
        'Days out of use': countOf('outOfUse'),
        'Certificate’s last day':
          asset.certificateExpiresOn && dayWords(asset.certificateExpiresOn),
      }),
      section(
        'As it stands',
        [1],
        reasons.map((reason) => ({ cells: [say(reasonWords(reason))] })),
      ),
      section('Uncovered days', [21, 27, 52], gaps, ['From', 'To', 'Days']),
      section(
        'Checks and returns to service',
        [21, 27, 18, 34],
        entries.map((entry) => entryRow(entry, timeZone)),
        ['When', 'Result', 'Who', 'Findings'],
      ),
    ],
  };
}
