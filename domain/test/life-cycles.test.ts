import { describe, expect, test } from 'vitest';
import {
  awaitsEarlierStep,
  defectActionRefusal,
  defectActionsFor,
  defectAfter,
  defectStatusSchema,
  isOverdue,
  isReviewCurrent,
  judgeRevision,
  mayEditRecord,
  mayReviewRecord,
} from '../src';
import { MEMBERS, people, SUPERVISORS, whoMay } from './fixtures';

describe('records', () => {
  test.each([
    ['draft', MEMBERS, ''],
    ['submitted', '', 'approver'],
    ['returned', MEMBERS, ''],
    ['approved', '', ''],
  ])(
    'a %s one is edited by its author if "%s", and reviewed by "%s"',
    (status, editors, reviewers) => {
      const record = { kind: 'inspection', status, authorId: 'me', revision: 'r1' };
      expect(whoMay((access) => mayEditRecord(access, record))).toBe(editors);
      expect(whoMay((access) => mayEditRecord(access, { ...record, authorId: 'other' }))).toBe('');
      expect(whoMay((access) => mayReviewRecord(access, record))).toBe(reviewers);
      expect(isReviewCurrent(record, { revision: 'r1' })).toBe(status === 'submitted');
      expect(isReviewCurrent(record, { revision: 'r0' })).toBe(false);
    },
  );

  const incoming = {
    'an edit of it': { baseRevision: 'r2', baseKnown: true },
    'an edit of an earlier revision': { baseRevision: 'r1', baseKnown: true },
    'an edit of a missing revision': { baseRevision: 'r9' },
    'a copy that names no revision': {},
    'a second diary': { id: 'second' },
  };

  test.each([
    [null, 'a copy that names no revision', 'creates', 'creates'],
    [null, 'an edit of a missing revision', 'predecessor_missing', 'predecessor_missing'],
    ['submitted', 'an edit of it', 'follows', 'follows'],
    ['submitted', 'an edit of an earlier revision', 'record_changed', 'displaces'],
    ['submitted', 'an edit of a missing revision', 'predecessor_missing', 'predecessor_missing'],
    ['submitted', 'a copy that names no revision', 'record_changed', 'displaces'],
    ['submitted', 'a second diary', 'record_changed', 'displaces'],
    ['returned', 'an edit of it', 'follows', 'follows'],
    ['returned', 'an edit of an earlier revision', 'record_changed', 'displaces'],
    ['returned', 'a copy that names no revision', 'record_changed', 'follows'],
    ['returned', 'a second diary', 'record_changed', 'displaces'],
    ['approved', 'an edit of it', 'record_approved', 'record_approved'],
    ['approved', 'an edit of an earlier revision', 'record_approved', 'record_approved'],
    ['approved', 'a copy that names no revision', 'record_approved', 'record_approved'],
    ['approved', 'a second diary', 'record_approved', 'record_approved'],
  ])('against %s, %s gives %s if older and %s if newer', (status, write, ifOlder, ifNewer) => {
    const stored = status && { id: 'first', status, revision: 'r2', updatedAtMs: 100 };
    const verdicts = [99, 101].map((updatedAtMs) =>
      judgeRevision(stored, { id: 'first', baseKnown: false, ...incoming[write], updatedAtMs }),
    );
    expect(verdicts.map(({ code, outcome }) => code ?? outcome)).toEqual([ifOlder, ifNewer]);
  });
});

describe('defects', () => {
  const defect = { status: 'open', reopenCount: 0, assigneeId: 'me', dueDate: '2027-03-14' };

  test.each([
    ['start', ['inProgress', null, null, null]],
    ['resolve', [null, 'resolved', null, null]],
    ['close', [null, null, 'closed', null]],
    ['reopen', [null, null, 'open', 'open']],
    ['assign', ['open', 'inProgress', null, null]],
    ['comment', ['open', 'inProgress', 'resolved', 'closed']],
  ])('%s takes open, in progress, resolved and closed to %j', (action, statuses) => {
    const after = (status) => defectAfter({ ...defect, status }, { action })?.status ?? null;
    expect(defectStatusSchema.options.map(after)).toEqual(statuses);
  });

  test.each([
    ['start', MEMBERS, ''],
    ['resolve', MEMBERS, ''],
    ['close', 'closer', 'closer'],
    ['reopen', SUPERVISORS, SUPERVISORS],
    ['assign', SUPERVISORS, SUPERVISORS],
    ['comment', MEMBERS, MEMBERS],
  ])('%s is for "%s" on their own, and "%s" on another’s', (action, onOwn, onAnothers) => {
    const allowed = (assigneeId) =>
      whoMay((who) => !defectActionRefusal(who, { assigneeId }, action));
    expect(['me', 'other', null].map(allowed)).toEqual([onOwn, onAnothers, onAnothers]);
  });

  test('only the steps that would work are offered', () => {
    expect(defectActionsFor(people.worker, defect)).toEqual(['start', 'comment']);
    expect(defectActionsFor(people.closer, { ...defect, status: 'resolved' })).toEqual([
      'close',
      'reopen',
      'comment',
    ]);
  });

  test('a stale "resolved" cannot undo a reopen, but a stale comment counts', () => {
    const reopened = defectAfter({ ...defect, status: 'resolved' }, { action: 'reopen' });
    const restarted = defectAfter(reopened, { action: 'start', reopenCount: 1 });
    expect(defectAfter(restarted, { action: 'resolve', reopenCount: 0 })).toBeNull();
    expect(defectAfter(restarted, { action: 'comment', reopenCount: 0 })).toEqual(restarted);
  });

  test('assigning keeps what is left out and clears what is null, and no other step assigns', () => {
    expect(defectAfter(defect, { action: 'assign', dueDate: null })).toEqual({
      ...defect,
      dueDate: null,
    });
    expect(defectAfter(defect, { action: 'comment', assigneeId: 'other' })).toEqual(defect);
  });

  test.each([
    [{}, false],
    [{ reopenCount: 1, followsEventId: 'held' }, false],
    [{ reopenCount: 2 }, true],
    [{ followsEventId: 'lost' }, true],
    [{ followsEventId: 'held', reopenCount: 2 }, false],
  ])('a step with %j waits for an earlier one: %s', (event, waits) => {
    expect(awaitsEarlierStep(event, { reopenCount: 1, eventIds: new Set(['held']) })).toBe(waits);
  });

  test.each([
    [{}, '2027-03-14', false],
    [{}, '2027-03-15', true],
    [{ status: 'inProgress' }, '2027-03-15', true],
    [{ status: 'resolved' }, '2027-03-15', false],
    [{ dueDate: null }, '2027-03-15', false],
  ])('with %j, overdue on %s is %s', (changes, today, overdue) => {
    expect(isOverdue({ ...defect, ...changes }, today)).toBe(overdue);
  });
});
