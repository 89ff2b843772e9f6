import { mailKindsFor, type MailKind, type User } from '@toeboard/domain';
import escapeHtml from 'escape-html';
import type { Page } from '../http/plain-page';

export const settingsPage =
  (user: User, wanted: MailKind[], token: string, saved: boolean): Page =>
  ({ t }) => {
    const choices = mailKindsFor(user).map(
      (kind) => `<label class="choice">
        <input type="checkbox" name="${kind}"${wanted.includes(kind) ? ' checked' : ''}>
        <span>${escapeHtml(t(`terms.mailKind.${kind}`))}<small>${escapeHtml(t(`terms.mailHint.${kind}`))}</small></span>
      </label>`,
    );
    const title = t('pages.mail.title');
    const main = `<main>
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(t('pages.mail.lead', { email: user.email }))}</p>
      ${saved ? `<p class="saved" role="status">${escapeHtml(t('pages.mail.saved'))}</p>` : ''}
      <form method="post" action="settings?token=${encodeURIComponent(token)}">
        ${choices.join('')}
        <button>${escapeHtml(t('pages.mail.save'))}</button>
      </form>
    </main>`;
    return { title, main };
  };
