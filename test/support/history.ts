import { limits } from '@toeboard/domain';
import { bodiesFor, signIn } from './caller';

/** Gives the project this many of the supervisor's inspections, sent by no phone. */
export async function addHistory(site, count: number, content = {}) {
  const { api, token } = await signIn(site, site.supervisor);
  for (let left = count; left > 0; left -= limits.listItems) {
    const length = Math.min(left, limits.listItems);
    await api.send(
      token,
      'record',
      Array.from({ length }, () => bodiesFor(site).inspection(content)),
    );
  }
}
