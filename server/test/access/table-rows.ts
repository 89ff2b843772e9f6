import { tableFormats } from '@toeboard/domain/admin';
import type { Row, Rule } from './rules';
import type { World } from './world';

export const orByKey = (rule: Rule): Rule => ({ ...rule, takes: ['token', 'cookie', 'key'] });

/** The rows for the four routes that `serveTable` makes. */
export const tableRows = (name: string, rule: Rule, filtersIn?: (world: World) => object) =>
  tableFormats.flatMap((format): Row[] => [
    [
      `GET /exports/${name}.${format}`,
      orByKey(rule),
      (world) => ({ query: { ...filtersIn?.(world), projectId: world.projectId } }),
    ],
    [
      `GET /projects/:id/${name}.${format}`,
      orByKey(rule),
      (world) => ({ params: { id: world.projectId }, query: filtersIn?.(world) }),
    ],
  ]);
