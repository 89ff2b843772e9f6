import { mailKindsFor, type MailKind, type User } from '@toeboard/domain';
import escapeHtml from 'escape-html';
import { noticePage, plainPage } from '../http/plain-page';

const WORDS: Record<MailKind, [label: string, hint: string]> = {
  criticalDefect: ['Critical defects', 'When one is raised on your projects.'],
  defectAssigned: ['Defects assigned to you', 'When someone gives you one to fix.'],
  recordReturned: ['Returned records', 'When a supervisor sends yours back.'],
  digest: ['Daily digest', 'Each morning, when a project needs you.'],
};

export const EXPIRED_PAGE = noticePage(
  'warning',
  'This link no longer works',
  'Use the link at the foot of a newer mail from Toeboard.',
);

export function settingsPage(user: User, wanted: MailKind[], token: string, saved: boolean) {
  const choices = mailKindsFor(user).map((kind) => {
    const [label, hint] = WORDS[kind];
    return `<label class="choice">
      <input type="checkbox" name="${kind}"${wanted.includes(kind) ? ' checked' : ''}>
      <span>${label}<small>${hint}</small></span>
    </label>`;
  });
  return plainPage(
    'Mail settings',
    `<main>
      <h1>Mail settings</h1>
      <p>Choose what Toeboard sends to ${escapeHtml(user.email)}. The app shows your work either way.</p>
      ${saved ? '<p class="saved" role="status">Your choices are saved.</p>' : ''}
      <form method="post" action="settings?token=${encodeURIComponent(token)}">
        ${choices.join('')}
        <button>Save</button>
      </form>
    </main>`,
  );
}
