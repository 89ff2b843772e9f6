import { limits, placeOfReceipt, pullPageSchema, pullQuerySchema } from '@toeboard/domain';
import { admit, bearerOf, sharingQueries, type Caller } from '../auth/callers';
import { statement } from '../database/statements';
import { snapshot } from '../database/transactions';
import { minutes } from '../durations';
import { replies, sendJsonText, type Routes } from '../http/routes';
import { historyHolds } from '../journal/places';
import { Refusal } from '../refusal';
import type { Backend } from '../services';
import { decodeCursor, type Cursor } from './cursor';
import { readTokensWithHeads, type Heads } from './heads';
import { Page } from './page';

const LAST_SYNC_PRECISION_MS = minutes(5);

const updateLastSync = statement(
  'update devices set last_sync_at = $3 where user_id = $1 and id = $2',
);

async function noteSync({ pool, time }: Backend, { user, deviceId, lastSyncAtMs }: Caller & Heads) {
  if (time.now() - (lastSyncAtMs ?? 0) < LAST_SYNC_PRECISION_MS) return;
  await updateLastSync(pool, user.id, deviceId, new Date(time.now()));
}

function receiptsIn(list = '') {
  const receipts = list.split(',').filter(Boolean);
  if (receipts.length <= limits.receiptsPerPull) return receipts;
  throw new Refusal('invalid', `A pull can verify at most ${limits.receiptsPerPull} receipts.`);
}

interface Question {
  secret: string;
  orgId: string;
  cursor: Cursor | null;
  receipts: string[];
  limit: number;
  latestOf?: string;
}

const readChanges = ({ pool }: Backend, question: Question) =>
  snapshot(pool, async (db) => {
    const { secret, orgId, cursor, receipts, limit, latestOf } = question;
    const places = receipts.flatMap((receipt) => placeOfReceipt(receipt) ?? []);
    const [[caller], holds] = await Promise.all([
      // Read again, so that the heads, the caller's access and the rows are all of one moment.
      readTokensWithHeads(db, [secret]),
      historyHolds(db, orgId, [...places, ...(cursor?.marks ?? [])]),
    ]);
    if (!caller?.user.active) throw new Refusal('token_expired');
    const intact = holds && places.length === receipts.length;
    const page = new Page(caller, intact ? cursor : null);
    await page.fill(db, limit, latestOf);
    return { page, restored: !intact };
  });

export const pullRoutes: Routes = (app, services) => {
  const readToken = sharingQueries(services, readTokensWithHeads);

  app.get(
    '/sync/pull',
    {
      schema: {
        summary: 'Get one page of what has changed',
        querystring: pullQuerySchema,
        response: replies(pullPageSchema),
      },
    },
    async (request, reply) => {
      const secret = bearerOf(request);
      const caller = await admit(services, secret, await readToken(secret));
      request.caller = caller;
      const { orgId } = caller.user;
      const { since, latestOf, limit = limits.pullPageItems } = request.query;
      const cursor = since ? decodeCursor(since) : null;
      const receipts = receiptsIn(request.query.receipts);

      const empty = new Page(caller, cursor);
      const { page, restored } =
        empty.upToDate && receipts.length === 0
          ? { page: empty, restored: false }
          : await readChanges(services, { secret, orgId, cursor, receipts, limit, latestOf });
      if (page.remaining === 0) await noteSync(services, caller);
      // As text, a full page would be measured once more on its way out.
      return sendJsonText(reply, Buffer.from(page.toText(restored, services.time.now())));
    },
  );
};
