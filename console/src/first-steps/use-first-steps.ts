import { useQuery } from '@tanstack/react-query';
import { moduleOfKind, templateKindSchema } from '@toeboard/domain';
import { call } from '../api/client';
import { useSession } from '../auth/use-session';

async function readProgress() {
  const first = { query: { limit: 1 } };
  const [people, templates, devices, records] = await Promise.all([
    call('listPeople', first),
    call('listTemplates', {}),
    call('listDevices', first),
    call('listRecords', first),
  ]);
  return {
    people: people.total > 1,
    templates: templates.some(({ version }) => version !== null),
    devices: devices.total > 0 || records.items.length > 0,
  };
}

/** Which of the things that a new organisation needs are in place. */
export function useFirstSteps() {
  const { user, projects } = useSession();
  const needsTemplates = templateKindSchema.options.some((kind) =>
    user.modules.includes(moduleOfKind[kind]),
  );
  const query = useQuery({
    queryKey: ['firstSteps'],
    queryFn: readProgress,
    // No step can be undone, so once all are taken there is no need to ask again.
    enabled: ({ state }) =>
      user.admin && (!state.data || Object.values(state.data).includes(false)),
    select: (done) => ({
      projects: projects.length > 0,
      ...done,
      templates: done.templates || !needsTemplates,
    }),
  });
  return { query, left: Object.values(query.data ?? {}).filter((done) => !done).length };
}
