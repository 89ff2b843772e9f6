import { tidyTemplate, type Starter } from '@toeboard/domain/admin';
import { hotWork, nearMiss } from './forms';
import { harness, liftingAccessory } from './gear';
import { induction } from './induction';
import { ladder, siteWalk } from './inspections';
import { accessPlatform, dumper, excavator, telehandler } from './plant';
import { excavation, scaffold } from './reports';
import { talks } from './talks';

const inspections = [scaffold, excavation, ladder, siteWalk];
const checks = [excavator, dumper, telehandler, accessPlatform, harness, liftingAccessory];
const plans = [...inspections, ...checks, nearMiss, hotWork, induction, ...talks];

export const starters = plans.map(
  ({ title, fields, content = null, assetType = null, ...about }): Omit<Starter, 'copies'> => ({
    ...about,
    draft: tidyTemplate(about.kind, { title, fields, content, assetType }),
  }),
);
