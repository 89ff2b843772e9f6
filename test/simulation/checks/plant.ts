import type { ServerView } from '../server-view';

// What stops a machine, worked out again from the stored writes alone.

const bodiesOf = ({ writes }: ServerView, wanted: string) =>
  writes.filter(({ type }) => type === wanted).map(({ body }) => JSON.parse(body));

export const tagOf = (server: ServerView, assetId: string) =>
  [...server.assets, ...bodiesOf(server, 'siteAsset')].find(({ id }) => id === assetId)?.tag;

/** Critical failures that no return to service names, and serious defects that are not fixed. */
export function faultsDue(server: ServerView, { tag }) {
  const about = (type: string) =>
    bodiesOf(server, type).filter(({ assetId }) => assetId && tagOf(server, assetId) === tag);
  const cleared = about('serviceReturn').flatMap(({ clears }) =>
    clears.map((each) => each.recordId),
  );
  const isUnfixed = ({ id }) =>
    ['open', 'inProgress'].includes(server.defects.find((each) => each.id === id).status);
  const faults = [
    ...about('record').filter(
      ({ id, answers }) => answers.brakes === 'no' && !cleared.includes(id),
    ),
    ...about('defect').filter(isUnfixed),
  ];
  return [...new Set(faults.map(({ id }) => `${tag} ${id}`))];
}

export const faultsHeld = ({ tag, safety: { failures, defects } }) =>
  [...failures.filter(({ critical }) => critical), ...defects].map(
    ({ recordId, id = recordId }) => `${tag} ${id}`,
  );
