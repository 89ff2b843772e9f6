import { excerptOf, joinDetails } from '@toeboard/domain';
import type { Db } from '../../database/statements';
import { yesOrNo, type Column, type Table } from '../../exports/table';
import { partsOf } from '../details';
import type { Sought } from '../names';
import { inPages, readWork, type Work, type WorkOf } from '../work';
import { titled } from './account-tables';
import type { Holding } from './holdings';

type Placed<Type extends Work['type'] = Work['type']> = WorkOf<Type> & { project: Holding };

const leading: Column<Placed>[] = [
  { title: 'projectCode', value: ({ project }) => project.code },
  { title: 'project', value: ({ project }) => project.name },
];

const trailing: Column<Placed>[] = [
  { title: 'receivedAt', value: (row) => row.project.onSite(row.received_at) },
  { title: 'timeZone', value: ({ project }) => project.timeZone },
];

const referenceColumn: Column<Placed> = { title: 'reference', value: (row) => row.reference };
const atColumn: Column<Placed> = { title: 'at', value: (row) => row.project.onSite(row.acted_at) };

/** `rowsOf` gives what each of a piece of work's rows adds to it. */
const tableOf =
  <Type extends Work['type'], More extends object = object>(
    types: Type[],
    columns: NoInfer<Column<Placed<Type> & More>>[],
    rowsOf: (work: WorkOf<Type>, person: Sought) => More[] = () => [{} as More],
  ) =>
  (db: Db, person: Sought, holdings: Holding[]): Table => {
    async function* pages() {
      for (const project of holdings) {
        for (const positions of inPages(types.flatMap((type) => project.positions[type] ?? []))) {
          const page = (await readWork(db, person.org_id, project.id, positions)) as WorkOf<Type>[];
          yield page.flatMap((work) =>
            rowsOf(work, person).map((more) => ({ ...work, ...more, project })),
          );
        }
      }
    }
    return { columns: [...leading, ...columns, ...trailing], pages: pages() };
  };

const clockEvents = tableOf(
  ['clockEvent'],
  [
    { title: 'type', value: ({ body }, { plain }) => plain.columns[body.type] },
    { title: 'at', value: ({ body, project }) => project.onSite(body.at) },
    { title: 'latitude', value: ({ body }) => body.lat },
    { title: 'longitude', value: ({ body }) => body.lng },
    { title: titled('accuracy'), value: ({ body }) => body.accuracyM },
    { title: titled('mocked'), value: ({ body }, words) => yesOrNo(words, body.mocked) },
    { title: titled('clockError'), value: (row) => row.clock_error_ms },
    { title: titled('phoneId'), value: ({ body }) => body.deviceId },
  ],
);

// One that they made to another's shift holds that person's hours, and often why they were away.
const corrections = tableOf(
  ['correction'],
  [
    { title: 'in', value: ({ body, project }) => project.onSite(body.times?.inAt) },
    { title: 'out', value: ({ body, project }) => project.onSite(body.times?.outAt) },
    { title: 'reason', value: ({ body }) => body.reason },
  ],
  ({ body }, { id }) => (body.userId === id ? [{}] : []),
);

const reviews = tableOf(
  ['review'],
  [
    referenceColumn,
    { title: 'result', value: ({ body }, { plain }) => plain.terms.status[body.decision] },
    { title: 'reviewComment', value: ({ body }) => body.comment },
    atColumn,
  ],
);

const defectSteps = tableOf(
  ['defectEvent'],
  [
    referenceColumn,
    { title: titled('action'), value: ({ body }, { plain }) => plain.privacy.step[body.action] },
    { title: 'notes', value: ({ body }) => body.note },
    atColumn,
  ],
  ({ author_id }, { id }) => (author_id === id ? [{}] : []),
);

const plant = tableOf(
  ['siteAsset', 'serviceReturn'],
  [
    { title: titled('action'), value: ({ type }, { plain }) => plain.privacy.step[type] },
    {
      title: 'notes',
      value: ({ body }) => ('note' in body ? body.note : joinDetails(body.name, body.tag)),
    },
    atColumn,
  ],
);

interface Mention {
  as: 'attendee' | 'operative' | 'client';
  text: string;
  signedAt?: string;
}

function mentionsIn(work: WorkOf<'record'>, person: Sought): Mention[] {
  const { attendees, lines, isClient } = partsOf(person, work);
  const { clientName, clientCompany } = work.body.answers;
  return [
    ...attendees.map(({ name, company, signedAt }): Mention => ({
      as: 'attendee',
      text: joinDetails(name, company),
      signedAt,
    })),
    ...lines.map(({ label, qty, unit }): Mention => ({
      as: 'operative',
      text: joinDetails(label, `${qty} ${unit}`),
    })),
    ...(isClient ? [{ as: 'client' as const, text: excerptOf([clientName, clientCompany]) }] : []),
  ];
}

const namedIn = tableOf<'record', Mention>(
  ['record'],
  [
    referenceColumn,
    { title: 'type', value: ({ body }, { plain }) => plain.terms.kind[body.kind] },
    { title: 'title', value: ({ title }) => title },
    { title: titled('namedAs'), value: ({ as }, { plain }) => plain.privacy.namedAs[as] },
    { title: 'item', value: ({ text }) => text },
    { title: 'signedAt', value: ({ signedAt, project }) => project.onSite(signedAt) },
  ],
  mentionsIn,
);

/** By the name of their file. */
export const workTables = {
  'clock-events': clockEvents,
  corrections,
  reviews,
  'defect-steps': defectSteps,
  plant,
  'named-in': namedIn,
};
