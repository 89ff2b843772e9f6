import escapeHtml from 'escape-html';
import type { Words } from '../locales/words';

export interface Link {
  label: string;
  href: string;
}

/** What a mail says. Every part is plain text, whoever wrote it. */
export interface Letter {
  subject: string;
  heading: string;
  lead: string;
  urgent?: boolean;
  quote?: string | null;
  facts?: [name: string, value: string | null | undefined][];
  lines?: Link[];
  /** A link, or what to do for someone who cannot open the console. */
  next: Link | string;
}

interface Frame {
  words: Words;
  project: string;
  orgName: string;
  settingsLink: string;
}

export const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

const factsOf = ({ facts = [] }: Letter) =>
  facts.flatMap(([name, value]) => (value ? { name, value: oneLine(value) } : []));

const whyOf = ({ words, project, orgName }: Frame) =>
  oneLine(words.t('mail.why', { project, organisation: orgName }));

const settingsOf = ({ words, settingsLink }: Frame) => ({
  label: words.t('mail.settings'),
  href: settingsLink,
});

export function textOf(letter: Letter, frame: Frame) {
  const { heading, lead, quote, lines = [], next } = letter;
  const linked = ({ label, href }: Link) => `${oneLine(label)}:\n${href}`;
  const facts = factsOf(letter).map(({ name, value }) => `${name}: ${value}`);
  return [
    `${oneLine(frame.project)}\n${oneLine(heading)}`,
    oneLine(lead),
    quote?.replace(/^/gm, '> '),
    facts.join('\n'),
    ...lines.map(linked),
    typeof next === 'string' ? next : linked(next),
    `-- \n${whyOf(frame)}\n${linked(settingsOf(frame))}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

// Mail programs keep only inline styles, and know no variables.
const NAVY = '#00227c';
const ORANGE = '#ec7414';
const RED = '#b91c1c';
const INK = '#0f172a';
const GREY = '#475569';
const EDGE = '#dbe2ec';
const MUTED = '#f1f5f9';

const anchor = ({ label, href }: Link, style = `color:${NAVY}`) =>
  `<a href="${escapeHtml(href)}" style="${style}">${escapeHtml(label)}</a>`;

const BUTTON = `display:inline-block;padding:12px 24px;border-radius:12px;background:${NAVY};color:#fff;font-weight:600;text-decoration:none`;
const CELL = `padding:12px 0;border-top:1px solid ${EDGE};text-align:left;vertical-align:top`;

export function htmlOf(letter: Letter, frame: Frame) {
  const { subject, heading, lead, urgent, quote, lines = [], next } = letter;
  const facts = factsOf(letter).map(
    ({ name, value }) => `<tr>
      <th scope="row" style="${CELL};width:110px;font-weight:400;color:${GREY}">${escapeHtml(name)}</th>
      <td style="${CELL};font-weight:600">${escapeHtml(value)}</td></tr>`,
  );
  const parts = [
    quote &&
      `<p style="margin:0 0 16px;padding:12px 16px;border-radius:12px;background:${MUTED};white-space:pre-wrap">${escapeHtml(quote)}</p>`,
    facts.length > 0 &&
      `<table style="width:100%;border-collapse:collapse;font:inherit">${facts.join('')}</table>`,
    ...lines.map((line) => `<p style="${CELL};margin:0;font-weight:600">${anchor(line)}</p>`),
    `<p style="margin:16px 0 0">${typeof next === 'string' ? escapeHtml(next) : anchor(next, BUTTON)}</p>`,
  ];
  return `<!doctype html>
<html lang="${frame.words.tag}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:20px 12px;background:${MUTED};color:${INK};font:16px/1.5 system-ui,Arial,sans-serif;overflow-wrap:anywhere">
<div role="main" style="max-width:520px;margin:0 auto">
  <div style="padding:14px 24px;border-radius:16px 16px 0 0;border-bottom:6px solid ${ORANGE};background:${NAVY};color:#fff;font-size:18px;font-weight:700">Toeboard</div>
  <div style="padding:24px;border-radius:0 0 16px 16px;background:#fff">
    <p style="margin:0;font-size:14px;font-weight:600;color:${GREY}">${escapeHtml(frame.project)}</p>
    <h1 style="margin:0 0 8px;font-size:22px;line-height:1.3;color:${urgent ? RED : NAVY}">${escapeHtml(heading)}</h1>
    <p style="margin:0 0 16px">${escapeHtml(lead)}</p>
    ${parts.filter(Boolean).join('\n')}
  </div>
  <p style="margin:16px 24px;font-size:14px;color:${GREY}">${escapeHtml(whyOf(frame))}
    ${anchor(settingsOf(frame))}</p>
</div>
</body>
</html>`;
}
