import type { Audience } from '@toeboard/domain/admin';
import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';
import { SessionGate } from './auth/session-gate';
import { BrokenPage } from './shell/broken-page';
import { Home } from './shell/home';
import { Restricted } from './shell/restricted';
import { Shell } from './shell/shell';
import { NotFound, Skeleton } from './ui/loaded';

type Load = () => Promise<{ default: ComponentType }>;

// React's own `lazy` would hold each page back for 300 ms, and its queries with it.
const lazily = (load: Load) => async () => ({ Component: (await load()).default });

const pagesFor = (who: Audience, pages: Record<string, Load>): RouteObject => ({
  element: <Restricted to={who} />,
  errorElement: <BrokenPage />,
  children: Object.entries(pages).map(([path, load]) => ({
    path,
    lazy: lazily(load),
    HydrateFallback: Skeleton,
  })),
});

export const routes: RouteObject[] = [
  {
    path: 'forgot-password',
    lazy: lazily(() => import('./auth/forgot-password-page')),
    HydrateFallback: () => null,
    errorElement: <BrokenPage />,
  },
  {
    element: (
      <SessionGate>
        <Shell />
      </SessionGate>
    ),
    errorElement: <BrokenPage />,
    children: [
      { index: true, element: <Home /> },
      pagesFor('staff', {
        dashboard: () => import('./dashboard/dashboard-page'),
        readiness: () => import('./readiness/readiness-page'),
        'readiness/:id': () => import('./readiness/register-page'),
        timesheets: () => import('./timesheets/timesheets-page'),
        checks: () => import('./checks/checks-page'),
        mail: () => import('./mail/mail-settings-page'),
        preferences: () => import('./preferences/preferences-page'),
        pack: () => import('./audit-pack/pack-page'),
        records: () => import('./records/records-page'),
        'records/:id': () => import('./records/record-page'),
        defects: () => import('./defects/defects-page'),
        'defects/:id': () => import('./defects/defect-page'),
      }),
      pagesFor('admin', {
        'first-steps': () => import('./first-steps/first-steps-page'),
        people: () => import('./people/people-page'),
        'people/import': () => import('./people/import-page'),
        'people/:id': () => import('./people/person-page'),
        projects: () => import('./projects/projects-page'),
        'projects/:id': () => import('./projects/project-page'),
        templates: () => import('./templates/templates-page'),
        'templates/import': () => import('./template-imports/import-page'),
        'templates/library': () => import('./library/library-page'),
        'templates/library/:key': () => import('./library/starter-page'),
        'templates/:id': () => import('./templates/builder/builder-page'),
        'templates/:id/versions/:version': () => import('./templates/version-page'),
        assets: () => import('./assets/assets-page'),
        'assets/import': () => import('./assets/import-page'),
        'assets/labels': () => import('./assets/labels-page'),
        'assets/:id': () => import('./assets/asset-page'),
        schedules: () => import('./schedules/schedules-page'),
        documents: () => import('./documents/documents-page'),
        devices: () => import('./devices/devices-page'),
        'devices/:userId/:id': () => import('./devices/device-page'),
        audit: () => import('./audit/audit-page'),
        keys: () => import('./api-keys/keys-page'),
        organisation: () => import('./organisation/organisation-page'),
      }),
      { path: '*', element: <NotFound /> },
    ],
  },
];
