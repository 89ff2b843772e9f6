import type { Handset } from '../handset';
import type { Act } from '../ledger';

/** The acts of whoever is signed in on this phone. */
export const actsOn = (handset: Handset) => {
  const { person, world } = handset;
  return world.ledger.acts.filter((act) => act.handset === handset && act.person === person);
};

/** The act's place in its phone's outbox, if it has one. */
export const queuedAs = ({ handset, type, mark }: Act) =>
  handset.app.outbox
    .queue()
    .find(({ write }) => write.type === type && JSON.stringify(write.body).includes(mark));

export const fileOn = ({ phone }: Handset, id: string) =>
  [...phone.disk.files].find(([name]) => name.includes(`/own/${id}`))?.[1];
