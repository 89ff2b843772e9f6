import { randomUUID } from 'node:crypto';
import { moduleSchema } from '../src';

export const NOW = '2027-03-01T08:00:00.000Z';

const member = (role, grants = []) => ({
  userId: 'me',
  role,
  grants,
  modules: moduleSchema.options,
});

export const people = {
  outsider: null,
  worker: member('worker'),
  grantedWorker: member('worker', ['approve', 'closeDefect']),
  supervisor: member('supervisor'),
  approver: member('supervisor', ['approve']),
  closer: member('supervisor', ['closeDefect']),
};

export const MEMBERS = 'worker grantedWorker supervisor approver closer';
export const SUPERVISORS = 'supervisor approver closer';

/** The names of those who pass a rule. */
export const whoMay = (rule) =>
  Object.keys(people)
    .filter((name) => rule(people[name]))
    .join(' ');

export const field = (key, type, more = {}) => ({
  key,
  label: key,
  type,
  required: false,
  ...more,
});

export const file = (kind = 'photo', id = randomUUID()) => ({
  id,
  kind,
  mime: kind === 'photo' ? 'image/jpeg' : 'image/svg+xml',
  bytes: 100,
  sha256: 'a'.repeat(64),
});

export const draftOf = (kind, more = {}) => ({
  id: randomUUID(),
  projectId: randomUUID(),
  kind,
  createdAt: NOW,
  date: '2027-03-01',
  answers: {},
  attendees: [],
  lines: [],
  media: [],
  ...more,
});

export const problemsIn = (checked) =>
  checked.ok ? [] : checked.problems.map(({ path, code }) => `${path} ${code}`);
