import { fileNameOf } from '@toeboard/domain';
import type { privacyEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { zipWithManifest } from '../audit-pack/zip';
import { sendAttachment, whileAwaited } from '../exports/attachment';
import { DONE } from '../http/routes';
import { changeSetUp } from '../journal/set-up-change';
import { updateListings } from '../listings/follow';
import { wordsOf } from '../locales/request';
import { readPerson } from '../people/handlers';
import { anonymisePerson, anonymiseVisitor } from './anonymise';
import { personEntries } from './export/entries';
import { seek } from './names';
import { listSignings } from './signings';
import { findVisitor } from './visitors';

export const privacyHandlers: Handlers<typeof privacyEndpoints> = (backend) => ({
  listSignings: ({ caller, params }) => listSignings(backend, caller, params.id),

  async exportPerson({ by, caller, params, query, request, reply }) {
    const { id, name } = await readPerson(backend.pool, by, params.id);
    const at = new Date(backend.time.now());
    const sought = { id, org_id: by.orgId, signings: query.signings ?? [], begun_at: at };
    const person = { name, ...(await seek(backend.pool, sought)) };
    // Before the first byte, so that a download which is cut short is on record too.
    await changeSetUp(backend, by, [], ({ log }) =>
      Promise.resolve(log(by.orgId, 'person.exported', id, { id })),
    );
    await updateListings(backend.pool, by.orgId);
    const signal = whileAwaited(reply);
    const entries = personEntries({ backend, caller, person, words: wordsOf(request), signal });
    const { chunks } = zipWithManifest(entries, at, signal);
    return sendAttachment(reply, fileNameOf(name, 'personal data'), 'zip', chunks);
  },

  async anonymisePerson({ by, params, body, request }) {
    await anonymisePerson(backend, by, { ...params, ...body }, wordsOf(request));
    return readPerson(backend.pool, by, params.id);
  },

  findVisitor: ({ caller, query }) => findVisitor(backend, caller, query.name),

  async anonymiseVisitor({ by, body, request }) {
    await anonymiseVisitor(backend, by, body.name, wordsOf(request));
    return DONE;
  },
});
