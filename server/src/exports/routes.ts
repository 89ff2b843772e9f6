import { visibleProjectSchema } from '@toeboard/domain/admin';
import { z } from 'zod';
import { replies, type Routes } from '../http/routes';
import { projectsSeenBy } from '../projects/visible';
import { defectsExport } from './defects';
import { attendanceExport, dayworkLinesExport } from './record-parts';
import { recordsExport } from './records';
import { serveTable, type TableExport } from './table-routes';

export const fieldWorkExports: TableExport<z.ZodObject>[] = [
  recordsExport,
  defectsExport,
  dayworkLinesExport,
  attendanceExport,
];

export const exportRoutes: Routes = (app, services, guards) => {
  for (const list of fieldWorkExports) serveTable(app, services, guards, list);

  app.get(
    '/projects',
    {
      onRequest: guards.exporting,
      schema: {
        summary: 'List the projects that you can export from',
        tags: ['exports'],
        response: replies(z.array(visibleProjectSchema.omit({ membership: true }))),
      },
    },
    ({ caller }) => projectsSeenBy(services.pool, caller),
  );
};
