import {
  idSchema,
  recordCopySchema,
  sha256Schema,
  viewRefusal,
  type RecordKind,
} from '@toeboard/domain';
import { z } from 'zod';
import { statement } from '../database/statements';
import { replies, sendJsonText, type Routes } from '../http/routes';
import { checkViewAccess } from '../projects/view-access';
import { found, Refusal } from '../refusal';
import { COPY_JSON } from './feed';
import { recordIdSql } from './sql';

interface Copy {
  project_id: string;
  kind: RecordKind;
  author_id: string;
  was_current: boolean;
  json: string;
}

const selectCopy = statement<Copy>(`
  select r.project_id, r.kind, r.author_id, w.conflict is null as was_current, ${COPY_JSON} as json
  from records r join writes w on w.owner_id = r.id and w.type = 'record' and w.hash = $2
  where r.id = ${recordIdSql('$1')}`);

export const recordRoutes: Routes = (app, { pool }, guards) => {
  app.get(
    '/records/:id/revisions/:revision',
    {
      onRequest: guards.orInConsole(guards.signedIn),
      schema: {
        summary: 'Read one revision of a record, as it was sent',
        params: z.object({ id: idSchema, revision: sha256Schema }),
        response: replies(recordCopySchema),
      },
    },
    async ({ caller, params }, reply) => {
      const copy = found((await selectCopy(pool, params.id, params.revision))[0]);
      await checkViewAccess(pool, caller, copy.project_id, (access) =>
        viewRefusal(access, copy.kind),
      );
      if (!copy.was_current && copy.author_id !== caller.user.id) throw new Refusal('not_author');
      return sendJsonText(reply, copy.json);
    },
  );
};
