import { describe, expect, test } from 'vitest';
import {
  accessOf,
  captureRefusal,
  documentRefusal,
  mayCapture,
  mayView,
  moduleSchema,
  replayRefusal,
  reviewRefusal,
  seesCrewClockEvents,
  visibleTabs,
} from '../src';
import { MEMBERS, people, SUPERVISORS, whoMay } from './fixtures';

describe.each([
  ['form', 'forms', MEMBERS],
  ['inspection', 'forms', MEMBERS],
  ['briefing', 'briefings', SUPERVISORS],
  ['diary', 'diary', SUPERVISORS],
  ['daywork', 'daywork', SUPERVISORS],
  ['assetCheck', 'assets', MEMBERS],
  ['defect', 'defects', MEMBERS],
  ['clock', 'clock', MEMBERS],
])('%s', (kind, module, capturers) => {
  test(`is seen by members, and captured by: ${capturers}`, () => {
    expect(whoMay((access) => mayView(access, kind))).toBe(MEMBERS);
    expect(whoMay((access) => mayCapture(access, kind))).toBe(capturers);
  });

  test(`needs the ${module} module and no other`, () => {
    const withModules = (modules) => ({ ...people.supervisor, modules });
    const without = withModules(moduleSchema.options.filter((each) => each !== module));
    expect(captureRefusal(withModules([module]), kind)).toBeNull();
    expect([captureRefusal(without, kind), mayView(without, kind)]).toEqual(['module_off', false]);
  });
});

test.each([
  ['outsider', 'not_member'],
  ['worker', 'supervisor_only'],
  ['grantedWorker', 'supervisor_only'],
  ['supervisor', 'grant_missing'],
  ['closer', 'grant_missing'],
  ['approver', null],
])('a review by the %s gives %s, and so does its replay', (who, refusal) => {
  expect(reviewRefusal(people[who], 'inspection')).toBe(refusal);
  expect(replayRefusal(people[who], 'inspection', { type: 'review' })).toBe(refusal);
});

test('a step can be replayed by someone who no longer has the defect', () => {
  const step = (action) => ({ type: 'defectEvent', body: { action } });
  expect(whoMay((access) => !replayRefusal(access, 'defect', step('resolve')))).toBe(MEMBERS);
  expect(whoMay((access) => !replayRefusal(access, 'defect', step('close')))).toBe('closer');
});

test('documents are for members, and the crew’s clock events for supervisors', () => {
  expect(whoMay((access) => !documentRefusal(access))).toBe(MEMBERS);
  expect(whoMay(seesCrewClockEvents)).toBe(SUPERVISORS);
  expect(accessOf({ id: 'me', ...people.approver }, undefined)).toBeNull();
});

test.each([
  ['worker', [], ''],
  ['worker', ['clock'], 'capture'],
  ['worker', ['diary'], 'records'],
  ['supervisor', ['diary'], 'capture records'],
  ['worker', ['documents'], 'documents'],
  ['worker', ['defects', 'documents'], 'capture records documents'],
])('a %s with %j has the tabs "%s"', (who, modules, shown) => {
  const tabs = visibleTabs({ ...people[who], modules });
  expect(
    Object.keys(tabs)
      .filter((tab) => tabs[tab])
      .join(' '),
  ).toBe(shown);
});
