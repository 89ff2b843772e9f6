import { fileNameOf } from '@toeboard/domain';
import { byId, tableFormats, type ExportName, type Period } from '@toeboard/domain/admin';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Caller } from '../auth/callers';
import type { Guards } from '../auth/guards';
import { statement } from '../database/statements';
import type { App } from '../http/routes';
import { wordsOf } from '../locales/request';
import type { Backend } from '../services';
import { exportOptions, periodWords, sendAttachment, whileAwaited } from './attachment';
import { writeCsv } from './csv';
import type { Table } from './table';
import { writeXlsx } from './xlsx';

export interface TableExport<Filters extends z.ZodObject> {
  name: ExportName;
  summary: string;
  /** The list's own query, with `projectId`. Its paging is left out. */
  filters: Filters;
  /** Checks the caller's access before it returns, since nothing can be refused after that. */
  open(backend: Backend, caller: Caller, filters: z.output<Filters>): Promise<Table>;
}

const selectCode = statement<{ code: string }>('select code from projects where id = $1');

const without = ({ shape }: z.ZodObject, ...keys: string[]) =>
  z.object(
    Object.fromEntries(Object.entries<z.ZodType>(shape).filter(([key]) => !keys.includes(key))),
  );

/** Serves `/exports/<name>.<format>` and `/projects/:id/<name>.<format>`, in each format. */
export function serveTable<Filters extends z.ZodObject>(
  app: App,
  backend: Backend,
  guards: Guards,
  list: TableExport<Filters>,
) {
  const { name, summary } = list;
  const filters = without(list.filters, 'after', 'limit');
  const schemas = {
    '/exports': { querystring: filters },
    '/projects/:id': { querystring: without(filters, 'projectId'), params: byId },
  };

  for (const format of tableFormats) {
    async function answer(request: FastifyRequest, reply: FastifyReply) {
      const { caller, query, params } = request;
      const words = wordsOf(request);
      const { id: projectId } = params as { id?: string };
      const given = { projectId, ...(query as Period) };
      const table = await list.open(backend, caller, given as z.output<Filters>);
      const [project] = await selectCode(backend.pool, given.projectId);
      const content =
        format === 'csv'
          ? writeCsv(table, words)
          : await writeXlsx(name, table, words, whileAwaited(reply));
      return sendAttachment(
        reply,
        fileNameOf(project?.code, name, ...periodWords(given)),
        format,
        content,
      );
    }
    for (const [start, parts] of Object.entries(schemas)) {
      const schema = { summary, tags: ['exports'], ...parts };
      app.get(`${start}/${name}.${format}`, { ...exportOptions(guards), schema }, answer);
    }
  }
}
