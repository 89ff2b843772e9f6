import { hash } from 'node:crypto';
import { limits } from '@toeboard/domain';
import escapeHtml from 'escape-html';
import type { LinkOwner } from './password-links';
import { PAGE_STYLE } from './password-page-style';

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    `default-src 'none'; style-src 'sha256-${hash('sha256', PAGE_STYLE, 'base64')}'; ` +
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
};

const MARK = `<svg width="48" height="48" viewBox="0 0 96 96" aria-hidden="true">
  <rect class="ground" width="96" height="96" rx="22"/>
  <path class="tubes" d="M30 21v54M66 21v54M21 31h54M21 46h54"/>
  <rect class="board" x="18" y="58" width="60" height="13" rx="2.5"/>
</svg>`;

const page = (title: string, main: string) => `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} – Toeboard</title>
<style>${PAGE_STYLE}</style>
</head>
<body><header>${MARK}Toeboard</header>${main}</body>
</html>`;

const symbols = { success: 'M4 13l5 5L20 7', warning: 'M12 4v10M12 20v.01' };

const notice = (tone: keyof typeof symbols, title: string, text: string) =>
  page(
    title,
    `<main class="notice">
      <svg class="disc ${tone}" viewBox="0 0 24 24" aria-hidden="true"><path d="${symbols[tone]}"/></svg>
      <h1>${title}</h1><p>${text}</p>
    </main>`,
  );

export const SAVED_PAGE = notice(
  'success',
  'Password saved',
  'Open Toeboard and sign in with it. Any work that is waiting on your phone is still there.',
);

export const EXPIRED_PAGE = notice(
  'warning',
  'This link no longer works',
  'It has expired or was already used. Tap “Forgot password” in Toeboard to get a new one.',
);

export const FAILED_PAGE = notice(
  'warning',
  'Something went wrong',
  'Wait a minute, then open your link again.',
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
  return page(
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
