import {
  daysBetween,
  dayInZone,
  gapsIn,
  idSchema,
  type CaptureKind,
  type Dueness,
} from '@toeboard/domain';
import {
  plantQuerySchema,
  registerQuerySchema,
  type JudgedAsset,
  type RegisterEntry,
} from '@toeboard/domain/admin';
import { z } from 'zod';
import { uncompiled } from '../database/transactions';
import type { Column } from '../exports/table';
import type { TableExport } from '../exports/table-routes';
import { wallClock } from '../exports/wall-clock';
import { openSites, type Site } from '../reports/site';
import type { Backend } from '../services';
import { plantRefusal, readRegister } from './register';
import { filterPlant, readPlant, readScheduledWork } from './site';
import { findingWords, outcomeWords, reasonWords } from './words';

const ofProject = z.object({ projectId: idSchema.optional() });

interface PlantRow {
  site: Site;
  onSite: ReturnType<typeof wallClock>;
  asset: JudgedAsset;
}

const plantOn = ({ pool }: Backend, site: Site, which?: { retiredToo: boolean }) =>
  uncompiled(pool, (db) => readPlant(db, site, which));

const siteColumns: Column<{ site: Site }>[] = [
  { title: 'projectCode', value: ({ site }) => site.code },
  { title: 'project', value: ({ site }) => site.name },
];

const assetColumns: Column<PlantRow>[] = [
  ...siteColumns,
  { title: 'tag', value: ({ asset }) => asset.tag },
  { title: 'asset', value: ({ asset }) => asset.name },
  { title: 'type', value: ({ asset }) => asset.type },
];

const actColumns = (act: 'lastCheck' | 'lastReturn'): Column<PlantRow>[] => [
  { title: `${act}At`, type: 'time', value: (row) => row.onSite(row.asset.safety[act]?.at) },
  { title: `${act}By`, value: ({ asset }) => asset.safety[act]?.byName },
];

const statusColumns: Column<PlantRow>[] = [
  ...assetColumns,
  { title: 'asOf', type: 'day', value: ({ site }) => site.today },
  {
    title: 'status',
    value: ({ asset }, { plain }) => plain.terms.assetStatus[asset.readiness.status],
  },
  {
    title: 'reasons',
    value: ({ asset }, words) =>
      asset.readiness.reasons.map((reason) => reasonWords(words, reason)).join('; '),
  },
  ...actColumns('lastCheck'),
  { title: 'nextCheckDue', type: 'day', value: ({ asset }) => asset.readiness.dueness?.dueOn },
  {
    title: 'certificate',
    type: 'day',
    value: ({ asset }) => asset.certificateExpiresOn,
  },
  ...actColumns('lastReturn'),
];

const statusFilters = ofProject.extend(plantQuerySchema.shape);

const plantStatusExport: TableExport<typeof statusFilters> = {
  name: 'plant-status',
  summary: 'Export each asset’s status today, with the reasons',
  filters: statusFilters,
  async open(backend, caller, filters) {
    const sites = await openSites(backend, caller, filters.projectId, plantRefusal);
    async function* pages() {
      for (const site of sites) {
        const onSite = wallClock(site.timeZone);
        const plant = filterPlant(await plantOn(backend, site), filters);
        yield plant.map((asset) => ({ site, onSite, asset }));
      }
    }
    return { columns: statusColumns, pages: pages() };
  },
};

type DueRow = Dueness & { site: Site; kind: CaptureKind; title: string; tag?: string };

const dueColumns: Column<DueRow>[] = [
  ...siteColumns,
  { title: 'kind', value: ({ kind }, { plain }) => plain.terms.kind[kind] },
  { title: 'what', value: ({ title }) => title },
  { title: 'tag', value: ({ tag }) => tag },
  { title: 'asOf', type: 'day', value: ({ site }) => site.today },
  { title: 'status', value: ({ state }, { plain }) => plain.readiness.due[state] },
  { title: 'daysValid', value: ({ validDays }) => validDays },
  { title: 'lastDone', type: 'day', value: ({ lastDay }) => lastDay },
  { title: 'due', type: 'day', value: ({ dueOn }) => dueOn },
  { title: 'daysOverdue', value: ({ daysLate }) => daysLate },
];

const dueWorkExport: TableExport<typeof ofProject> = {
  name: 'due-work',
  summary: 'Export every scheduled inspection and check, with when it is due',
  filters: ofProject,
  async open(backend, caller, { projectId }) {
    const sites = await openSites(backend, caller, projectId);
    async function* pages(): AsyncGenerator<DueRow[]> {
      for (const site of sites) {
        const inspections = await readScheduledWork(backend.pool, site);
        yield inspections.map(({ dueness, ...work }) => ({ ...dueness, ...work, site }));
        yield (await plantOn(backend, site)).flatMap(({ tag, name, readiness: { dueness } }) =>
          dueness ? { ...dueness, site, kind: 'assetCheck', title: name, tag } : [],
        );
      }
    }
    return { columns: dueColumns, pages: pages() };
  },
};

/** Without an entry, it is a run of uncovered days. */
type RegisterRow = PlantRow & { from: string; to: string; entry?: RegisterEntry };

const registerColumns: Column<RegisterRow>[] = [
  ...assetColumns,
  { title: 'date', type: 'day', value: ({ from }) => from },
  {
    title: 'result',
    value: ({ entry }, words) =>
      entry ? outcomeWords(words, entry) : words.plain.terms.cover.uncovered,
  },
  {
    title: 'daysUncovered',
    value: ({ entry, from, to }) => (entry ? null : daysBetween(from, to) + 1),
  },
  { title: 'at', type: 'time', value: ({ onSite, entry }) => onSite(entry?.at) },
  { title: 'by', value: ({ entry }) => entry?.byName },
  {
    title: 'findings',
    value: ({ entry }, words) => entry && findingWords(words, entry).join('; '),
  },
  { title: 'recordId', value: ({ entry }) => (entry?.type === 'check' ? entry.id : null) },
];

const registerFilters = ofProject.extend(registerQuerySchema.shape);

const checkRegisterExport: TableExport<typeof registerFilters> = {
  name: 'check-register',
  summary: 'Export each asset’s checks, returns to service and uncovered days',
  filters: registerFilters,
  async open(backend, caller, { projectId, from = '1970-01-01', to }) {
    const sites = await openSites(backend, caller, projectId, plantRefusal);
    async function* pages(): AsyncGenerator<RegisterRow[]> {
      for (const site of sites) {
        const onSite = wallClock(site.timeZone);
        const span = { from, to: to && to < site.today ? to : site.today };
        for (const asset of await plantOn(backend, site, { retiredToo: true })) {
          const { days, entries } = await readRegister(backend.pool, site, asset, span);
          const dated = entries.reverse().map((entry) => {
            const day = dayInZone(entry.at, site.timeZone);
            return { from: day, to: day, entry };
          });
          yield [...dated, ...gapsIn(days)]
            .sort((a, b) => a.from.localeCompare(b.from))
            .map((row) => ({ ...row, site, onSite, asset }));
        }
      }
    }
    return { columns: registerColumns, pages: pages() };
  },
};

export const readinessExports: TableExport<z.ZodObject>[] = [
  plantStatusExport,
  dueWorkExport,
  checkRegisterExport,
];
