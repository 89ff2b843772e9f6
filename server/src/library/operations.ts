import { randomUUID } from 'node:crypto';
import { searchable, type Language } from '@toeboard/domain';
import type { Starter, StarterOrder, StarterPick } from '@toeboard/domain/admin';
import { statement, type Db } from '../database/statements';
import { changeSetUp, type Actor } from '../journal/set-up-change';
import { found, Refusal } from '../refusal';
import type { Backend } from '../services';
import { selectTemplates } from '../templates/catalogue';
import { storeDraft } from '../templates/drafts';
import { publishVersion, type Drafted } from '../templates/operations';
import { starters } from './starters';

const selectCopies = statement<{ template_id: string; starter: string }>(
  'select template_id, starter from starter_copies where org_id = $1',
);

const insertCopy = statement(
  'insert into starter_copies (org_id, template_id, starter) values ($1, $2, $3)',
);

const keysByTitle = new Map(
  Object.values(starters)
    .flat()
    .map(({ key, draft }) => [searchable(draft.title), key]),
);

/** A copy counts in whichever language it was made. */
export async function readLibrary(db: Db, orgId: string, language: Language): Promise<Starter[]> {
  const templates = await selectTemplates(db, orgId);
  const copied = await selectCopies(db, orgId);
  const origins = new Map(copied.map(({ template_id, starter }) => [template_id, starter]));
  return starters[language].map((starter) => ({
    ...starter,
    copies: templates.filter(
      ({ id, title }) =>
        origins.get(id) === starter.key ||
        keysByTitle.get(searchable(title.trim())) === starter.key,
    ),
  }));
}

function copyOf({ kind, draft, taggedAs, copies }: Starter, pick: StarterPick): Drafted {
  const { title = draft.title, assetType = draft.assetType, copiesSeen = 0 } = pick;
  if (copies.length > copiesSeen) throw new Refusal('already_added');
  if (assetType && kind !== 'assetCheck' && !taggedAs) {
    throw new Refusal('invalid', `${draft.title} takes no asset type.`);
  }
  return {
    id: randomUUID(),
    kind: assetType ? 'assetCheck' : kind,
    draft: { ...draft, title, assetType },
  };
}

/** Copies are counted under the lock, so an order that is sent twice adds each template once. */
export const addStarters = (
  backend: Backend,
  by: Actor,
  { picks, publish }: StarterOrder,
  language: Language,
) =>
  changeSetUp(backend, by, [], async (scope) => {
    const { db } = scope;
    const library = await readLibrary(db, by.orgId, language);
    const added = new Set<string>();
    for (const pick of picks) {
      const copy = copyOf(found(library.find(({ key }) => key === pick.key)), pick);
      await (publish ? publishVersion(scope, by, copy) : storeDraft(db, backend, by, copy));
      await insertCopy(db, by.orgId, copy.id, pick.key);
      added.add(copy.id);
    }
    return added;
  });
