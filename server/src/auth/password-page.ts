import { limits } from '@toeboard/domain';
import escapeHtml from 'escape-html';
import { noticePage, type Page } from '../http/plain-page';
import type { Words } from '../locales/words';
import type { LinkOwner } from './password-links';

export const savedPage: Page = ({ t }) =>
  noticePage('success', t('pages.password.saved.title'), t('pages.password.saved.text'));

export type FieldName = 'password' | 'repeat';

const LENGTH = { min: limits.passwordMinCharacters, max: limits.passwordMaxCharacters };

function passwordField({ t }: Words, name: FieldName, atFault?: FieldName, hint = '') {
  const wrong = name === atFault;
  const note = wrong ? t(`pages.password.fault.${name}`, LENGTH) : hint;
  return `<label for="${name}">${escapeHtml(t(`pages.password.label.${name}`))}</label>
    <input id="${name}" name="${name}" type="password" autocomplete="new-password" required
      minlength="${LENGTH.min}" aria-describedby="${name}-note" aria-invalid="${wrong}">
    <p id="${name}-note"${wrong ? ' role="alert"' : ''}>${escapeHtml(note)}</p>`;
}

export const formPage =
  ({ email, invited }: LinkOwner, atFault?: FieldName): Page =>
  (words) => {
    const { t } = words;
    const occasion = invited ? 'first' : 'again';
    const title = t(`pages.password.${occasion}.title`);
    // With no action, the form posts to the link itself, token included. The hidden field tells a
    // password manager whose password this is.
    const main = `<main>
      <h1>${escapeHtml(title)}</h1><p>${escapeHtml(t(`pages.password.${occasion}.lead`))}</p>
      <form method="post">
        <p class="account">${escapeHtml(email)}</p>
        <input hidden autocomplete="username" value="${escapeHtml(email)}">
        ${passwordField(words, 'password', atFault, t('pages.password.hint', LENGTH))}
        ${passwordField(words, 'repeat', atFault)}
        <button>${escapeHtml(t('pages.password.save'))}</button>
      </form>
    </main>`;
    return { title, main };
  };
