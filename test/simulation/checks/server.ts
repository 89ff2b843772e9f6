import { hash } from 'node:crypto';
import { describe } from '../ledger';
import type { ServerView } from '../server-view';
import type { World } from '../world';
import { checkForms } from './forms';
import { copiesOf } from './watch';

const hasRepeats = (names: string[]) => new Set(names).size < names.length;

/** Promise 2, down to the bytes in the file store. */
async function checkFiles({ ledger, stage, violate, count }: World, server: ServerView) {
  for (const { id, key } of server.files) {
    const chunks = await stage.backend.files.read(key).then(
      (stream) => stream.toArray(),
      () => [],
    );
    if (hash('sha256', Buffer.concat(chunks)) !== ledger.files.get(id)?.sha256)
      violate(2, `The stored file ${id} is not the one that was captured`);
  }
  count('compared', 'files', server.files.length);
}

/** Promises 3 and 7. */
function checkWrites({ ledger, violate }: World, server: ServerView) {
  const explained = new Set();
  for (const act of ledger.acts) {
    const copies = copiesOf(act, server);
    const files = server.files.filter(({ id }) => act.files.includes(id));
    for (const copy of copies) explained.add(copy);
    if (copies.length > 1) violate(3, `${describe(act)} is stored ${copies.length} times`);
    if ([...copies, ...files].some(({ authorId }) => authorId !== act.person.id))
      violate(7, `${describe(act)} is stored under another name`);
  }
  for (const write of server.writes) {
    const entries = server.journal.filter(
      (entry) => entry.hash === write.hash && entry.action.startsWith(`${write.type}.`),
    );
    if (!explained.has(write)) violate(3, `Nobody made the stored ${write.type} ${write.id}`);
    if (entries.length !== 1) violate(3, `${write.id} is in the journal ${entries.length} times`);
  }
  const uploads = server.journal.filter(({ action }) => action.startsWith('media.'));
  if (hasRepeats(uploads.map(({ subjectId }) => subjectId))) violate(3, 'A file was stored twice');
  if (hasRepeats([...server.records, ...server.defects].map((r) => r.projectId + r.reference)))
    violate(3, 'Two items share a reference');
}

/** Promise 6. */
function checkRevisions({ ledger, violate, count }: World, server: ServerView) {
  for (const { id, reference, revision, status, content, losers } of server.records) {
    const writes = server.writes.filter(({ ownerId }) => ownerId === id);
    const actOf = (write) => ledger.acts.find((act) => act.held === write);
    const wasEdited = (each) =>
      writes.some(({ body }) => body.includes(`"baseRevision":"${each}"`));
    for (const write of writes.filter(({ type }) => type === 'record')) {
      const viewable =
        write.hash === revision
          ? content.includes(actOf(write)?.mark ?? '')
          : losers.includes(write.hash) || (!write.conflict && wasEdited(write.hash));
      if (!viewable) violate(6, `A copy of #${reference} cannot be viewed`);
    }
    const approvals = writes.filter((w) => !w.conflict && w.body.includes('"decision":"approved"'));
    const stands = (write) => status === 'approved' && content.includes(actOf(write)?.saw ?? '');
    if (!approvals.every(stands) || (status === 'approved' && approvals.length !== 1))
      violate(6, `#${reference} is not what its supervisor approved`);
    count('compared', 'losing copies', losers.length);
  }
}

export async function checkServer(world: World, server: ServerView) {
  checkWrites(world, server);
  checkRevisions(world, server);
  checkForms(world, server);
  await checkFiles(world, server);
}
