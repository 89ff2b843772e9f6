import { isDeepStrictEqual } from 'node:util';
import type { ServerView } from '../server-view';
import type { World } from '../world';

/** What is drawn on every photo. */
export const CIRCLED = {
  width: 1000,
  height: 750,
  marks: [{ shape: 'circle', x: 500, y: 300, radius: 80 }],
};

/** A follow-up and its note arrive exactly when it was asked, and no photo loses its marks. */
export function checkForms({ violate, count }: World, server: ServerView) {
  for (const { id, body } of server.writes) {
    const { templateVersion, answers, remarks, media = [] } = JSON.parse(body);
    if (media.some(({ kind, markup }) => kind === 'photo' && !isDeepStrictEqual(markup, CIRCLED)))
      violate(2, `A photo of ${id} lost its marks`);
    if (!templateVersion) continue;
    const asked = answers[`secure${templateVersion}`] === 'no';
    if ([answers.action, remarks?.action].some((sent) => Boolean(sent) !== asked))
      violate(2, `${id} does not hold what its form showed`);
    count('compared', asked ? 'follow-ups asked' : 'follow-ups hidden');
  }
}
