import { isDeepStrictEqual } from 'node:util';
import {
  failedItemsOf,
  failureKey,
  type Field,
  type RecordWrite,
  type ServiceReturnWrite,
} from '@toeboard/domain';
import { atEntry, inProject, onTopic, type Evidence } from './evidence';

// What puts plant out of use, and what brings it back.

const haveSameItems = (a: string[], b: string[]) => isDeepStrictEqual(new Set(a), new Set(b));

const failures: Evidence<{ fields: Field[]; revisions: RecordWrite[]; stored: string[] }> = {
  noun: 'check result',
  when: `${onTopic('record')} and e.position = (
    select min(w.position) from records r join writes w on w.owner_id = r.id
    where r.id = e.subject_id and r.kind = 'assetCheck' and w.type = 'record')`,
  row: `select t.fields,
      to_json(array (select body::json from writes where owner_id = r.id and type = 'record')) as revisions,
      array (select field_key || ' ' || critical from check_failures where record_id = r.id) as stored
    from records r join template_versions t on t.id = r.template_id and t.version = r.template_version
    where r.id = e.subject_id`,
  all: `${inProject('records')} and kind = 'assetCheck'`,
  agrees: ({ fields, revisions, stored }) =>
    haveSameItems(
      stored,
      revisions
        .flatMap(({ answers }) => failedItemsOf(fields, answers))
        .map(({ fieldKey, critical }) => `${fieldKey} ${critical}`),
    ),
};

const serviceReturn: Evidence<{ asset_id: string; body: ServiceReturnWrite; cleared: string[] }> = {
  noun: 'service return',
  when: onTopic('serviceReturn'),
  row: `select asset_id, (select body::json from ${atEntry('writes')}) as body,
      array (select record_id || ' ' || field_key from clearances where return_id = id) as cleared
    from ${atEntry('service_returns')}`,
  all: inProject('service_returns'),
  agrees: ({ asset_id, body, cleared }, entry) =>
    asset_id === entry.subject_id && haveSameItems(cleared, body.clears.map(failureKey)),
};

export const safetyEvidence: Evidence[] = [failures, serviceReturn];
