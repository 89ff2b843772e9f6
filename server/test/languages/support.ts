import { expect } from 'vitest';
import { browserOf } from '../admin/support';

export const accepting = (tags: string) => ({ 'accept-language': tags });

/** The same console sign-in, from a browser in another language. */
export const speaking = (server, { headers }, tags: string) =>
  browserOf(server, { ...headers, ...accepting(tags) });

/** It holds all that i18next, or String's replace, could take for an instruction. */
export const TRICKY = '{{name}} $t(mail.you) {{- title}} $&';

export const expectFilledIn = (text: string) =>
  expect(text.replaceAll(TRICKY, '')).not.toMatch(
    /\{\{|\b(pdf|mail|pages|pack|terms|columns)\.[a-z]+\b/,
  );
