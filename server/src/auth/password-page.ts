import { limits } from '@toeboard/domain';
import escapeHtml from 'escape-html';
import { noticePage, plainPage } from '../http/plain-page';
import type { LinkOwner } from './password-links';

export const SAVED_PAGE = noticePage(
  'success',
  'Password saved',
  'Open Toeboard and sign in with it. Any work that is waiting on your phone is still there.',
);

export const EXPIRED_PAGE = noticePage(
  'warning',
  'This link no longer works',
  'It has expired or was already used. Tap “Forgot password” in Toeboard to get a new one.',
);

export interface FormErrors {
  password?: string;
  repeat?: string;
}

function passwordField(name: keyof FormErrors, label: string, errors: FormErrors, hint = '') {
  const error = errors[name];
  return `<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" type="password" autocomplete="new-password" required
      minlength="${limits.passwordMinCharacters}" aria-describedby="${name}-note"
      aria-invalid="${Boolean(error)}">
    <p id="${name}-note"${error ? ' role="alert"' : ''}>${error ?? hint}</p>`;
}

export function formPage({ email, invited }: LinkOwner, errors: FormErrors = {}) {
  const title = invited ? 'Choose your password' : 'Choose a new password';
  const lead = invited
    ? 'Welcome to Toeboard. You will sign in with this email and password.'
    : 'You will need to sign in again on each of your devices.';
  const hint = `At least ${limits.passwordMinCharacters} characters. Three unrelated words work well.`;
  // With no action, the form posts to the link itself, token included.
  return plainPage(
    title,
    `<main>
      <h1>${title}</h1><p>${lead}</p>
      <form method="post">
        <label for="email">Email</label>
        <input id="email" type="email" autocomplete="username" readonly value="${escapeHtml(email)}">
        ${passwordField('password', 'New password', errors, hint)}
        ${passwordField('repeat', 'Type it again', errors)}
        <button>Save password</button>
      </form>
    </main>`,
  );
}
