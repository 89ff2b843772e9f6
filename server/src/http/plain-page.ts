import { hash } from 'node:crypto';
import formBody from '@fastify/formbody';
import { statusOf } from '@toeboard/domain';
import escapeHtml from 'escape-html';
import type { FastifyError, FastifyReply } from 'fastify';
import { wordsOf } from '../locales/request';
import type { Words } from '../locales/words';
import { refusalOf } from './errors';
import { PAGE_STYLE } from './plain-page-style';
import type { App } from './routes';

const PAGE_HEADERS = {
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

/** A title in plain text, and the markup of a `main` element. */
export type Page = (words: Words) => { title: string; main: string };

const documentOf = (tag: string, { title, main }: ReturnType<Page>) => `<!doctype html>
<html lang="${tag}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)} – Toeboard</title>
<style>${PAGE_STYLE}</style>
</head>
<body><header>${MARK}Toeboard</header>${main}</body>
</html>`;

export function sendPage(reply: FastifyReply, page: Page) {
  const words = wordsOf(reply.request);
  return reply.headers(PAGE_HEADERS).send(documentOf(words.tag, page(words)));
}

const symbols = { success: 'M4 13l5 5L20 7', warning: 'M12 4v10M12 20v.01' };

export const noticePage = (tone: keyof typeof symbols, title: string, text: string) => ({
  title,
  main: `<main class="notice">
      <svg class="disc ${tone}" viewBox="0 0 24 24" aria-hidden="true"><path d="${symbols[tone]}"/></svg>
      <h1>${escapeHtml(title)}</h1><p>${escapeHtml(text)}</p>
    </main>`,
});

/** For routes that a link in a mail opens: they read forms, and answer every error with a page. */
export function servePlainPages(app: App, subject: 'password' | 'mail') {
  void app.register(formBody);
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code } = refusalOf(error, request);
    return sendPage(reply.code(statusOf(code)), ({ t }) =>
      code === 'link_expired'
        ? noticePage('warning', t('pages.expired'), t(`pages.${subject}.expired`))
        : noticePage('warning', t('pages.failed.title'), t('pages.failed.text')),
    );
  });
}
