import { daysBetween, gapsIn, type AssetStatus, type Cover } from '@toeboard/domain';
import type { CheckRegister, RegisterEntry } from '@toeboard/domain/admin';
import type { Row, Tone } from '../pdfs/layout/sheet';
import { factsSection, onSite, say, section, type Setting } from '../pdfs/parts';
import type { Printout } from '../pdfs/print';
import { findingWords, outcomeWords, reasonWords } from './words';

const statusTones: Record<AssetStatus, Tone> = {
  ready: 'success',
  checkDue: 'warning',
  doNotUse: 'destructive',
};

const entryRow = (entry: RegisterEntry, setting: Setting): Row => ({
  tone: entry.type === 'return' ? 'success' : entry.failed.length > 0 ? 'destructive' : undefined,
  cells: [
    say(onSite(setting, entry.at)),
    [
      ...say(outcomeWords(setting.words, entry), 'strong'),
      ...say(entry.type === 'check' && `${entry.title} #${entry.reference}`, 'detail'),
    ],
    say(entry.byName),
    findingWords(setting.words, entry).flatMap((words) => say(words)),
  ],
});

export function registerPrintout(
  { asset, from, to, days, entries }: CheckRegister,
  setting: Setting,
): Printout {
  const { words } = setting;
  const { t } = words;
  const { status, reasons, dueness } = asset.readiness;
  const countOf = (wanted: Cover) =>
    words.count(days.filter(({ cover }) => cover === wanted).length);
  const gaps = gapsIn(days).map((gap): Row => ({
    cells: [gap.from, gap.to]
      .map((day) => say(words.day(day)))
      .concat([say(words.count(daysBetween(gap.from, gap.to) + 1))]),
  }));
  return {
    owner: {},
    reference: t('readiness.register'),
    title: asset.name,
    badges: [
      asset.retiredAt
        ? { text: t('readiness.retired'), tone: 'neutral' }
        : { text: t(`terms.assetStatus.${status}`), tone: statusTones[status] },
    ],
    sections: [
      factsSection([
        [t('columns.tag'), asset.tag],
        [t('columns.type'), asset.type],
        [
          t('readiness.period'),
          t('readiness.span', { from: words.day(days[0]?.day ?? from), to: words.day(to) }),
        ],
        [
          t('readiness.lasts'),
          dueness ? t('readiness.days', { count: dueness.validDays }) : t('readiness.noInterval'),
        ],
        [t('columns.daysUncovered'), countOf('uncovered')],
        [t('readiness.daysOutOfUse'), countOf('outOfUse')],
        [
          t('columns.certificate'),
          asset.certificateExpiresOn && words.day(asset.certificateExpiresOn),
        ],
      ]),
      section(
        t('readiness.standing'),
        [1],
        reasons.map((reason) => ({ cells: [say(reasonWords(words, reason))] })),
      ),
      section(t('readiness.gaps.heading'), [26, 26, 48], gaps, [
        t('readiness.gaps.from'),
        t('readiness.gaps.to'),
        t('readiness.gaps.days'),
      ]),
      section(
        t('readiness.entries'),
        [26, 26, 18, 30],
        entries.map((entry) => entryRow(entry, setting)),
        [t('pdf.history.when'), t('columns.result'), t('pdf.history.who'), t('columns.findings')],
      ),
    ],
  };
}
