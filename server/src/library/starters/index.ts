import type { Language } from '@toeboard/domain';
import { tidyTemplate } from '@toeboard/domain/admin';
import es from '../es.json' with { type: 'json' };
import { translateStarter, type Written } from '../translate';
import { hotWork, nearMiss } from './forms';
import { harness, liftingAccessory } from './gear';
import { siteInduction } from './induction';
import { ladder, siteWalk } from './inspections';
import { accessPlatform, dumper, excavator, telehandler } from './plant';
import { excavation, scaffold } from './reports';
import { talks } from './talks';

const inspections = [scaffold, excavation, ladder, siteWalk];
const checks = [excavator, dumper, telehandler, accessPlatform, harness, liftingAccessory];
const plans = [...inspections, ...checks, nearMiss, hotWork, siteInduction, ...talks];

const english = plans.map(
  ({ title, fields, content = null, assetType = null, induction, ...about }): Written => ({
    ...about,
    draft: tidyTemplate(about.kind, { title, fields, content, assetType, induction }),
  }),
);

const translatedBy = (texts: Record<string, string>) =>
  english.map((starter) => translateStarter(starter, (text) => texts[text] ?? text));

export const starters: Record<Language, Written[]> = { en: english, es: translatedBy(es) };
