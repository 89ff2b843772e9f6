import type { Module } from '@toeboard/domain';
import type { Period } from '@toeboard/domain/admin';
import type { Letterhead } from '../pdfs/print';
import { MANIFEST } from './zip';

export interface Cover extends Period {
  site: Letterhead;
  madeBy: string;
  madeAt: Date;
  records: number;
  defects: number;
  filesMissing: number;
  /** Modules whose work the pack's maker may not see. */
  leftOut: Module[];
  anchor: string;
}

function factsOf({ site, ...cover }: Cover) {
  const { t, count, instant } = site.words;
  const modules = cover.leftOut.map((name) => t(`terms.module.${name}`)).join(', ');
  const facts = [
    [t('pack.fact.organisation'), site.organisation.name],
    [t('pack.fact.project'), `${site.name} (${site.code})`],
    [t('pack.fact.from'), cover.from ?? t('pack.start')],
    [t('pack.fact.to'), cover.to ?? t('pack.now')],
    [t('pack.fact.madeBy'), cover.madeBy],
    [t('pack.fact.madeOn'), instant(cover.madeAt, site.timeZone)],
    [t('pack.fact.records'), count(cover.records)],
    [t('pack.fact.defects'), count(cover.defects)],
    [t('pack.fact.filesMissing'), count(cover.filesMissing)],
    [t('pack.fact.leftOut'), modules ? t('pack.modulesOff', { modules }) : t('pack.noModuleOff')],
    [t('pack.fact.anchor'), cover.anchor],
  ] as const;
  const width = Math.max(...facts.map(([label]) => label.length)) + 3;
  return facts.map(([label, value]) => `${label}:`.padEnd(width) + value);
}

const SECTIONS = ['contents', 'checking', 'proves', 'doesNotProve'] as const;

export function readMe(cover: Cover) {
  const { words, timeZone } = cover.site;
  const values = { timeZone, manifest: MANIFEST, anchor: cover.anchor };
  const sections = SECTIONS.map((name) =>
    words.t(`pack.${name}`, { ...values, returnObjects: true }),
  );
  return [[words.t('pack.title')], factsOf(cover), ...sections]
    .map((lines) => `${lines.join('\n')}\n`)
    .join('\n');
}
