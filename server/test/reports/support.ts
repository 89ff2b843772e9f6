import { randomUUID } from 'node:crypto';
import { office, openConsole } from '../admin/support';
import type { TestServer } from '../harness';
import { SITE } from '../support';

/** A company whose supervisor, Sam, is also at a desk. */
export async function siteOffice(server: TestServer) {
  const site = await office(server);
  const { projectId, wendy } = site;
  const desk = await openConsole(server, site.sam);
  const clock = (type, at, more = {}, who = wendy) =>
    who.write(
      'clockEvent',
      site.punch(type, { at, lat: SITE.siteLat, lng: SITE.siteLng, ...more }),
    );
  return {
    ...site,
    desk,
    params: { id: projectId },
    clock,
    async work(from, to, more = {}) {
      const first = await clock('in', from, more);
      await clock('out', to, more);
      return first;
    },
    correction: (shift, inAt?, outAt?, more = {}) => ({
      id: randomUUID(),
      projectId,
      userId: wendy.id,
      shiftId: shift?.id ?? null,
      followsId: null,
      times: inAt ? { inAt, outAt } : null,
      reason: 'From the gate log',
      ...more,
    }),
  };
}
