import type { Punch } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf, type FailureCode } from '~/api/failure';
import { formatTime } from '~/lib/format';
import { useProject, useWorkspace } from '~/providers/workspace';
import type { Clocked } from '~/services/clock';
import { toast } from '../ui/toast';

interface Outcome {
  waitingFor?: Punch['type'];
  clocked?: Clocked;
  failure?: FailureCode;
}

/** Clocks in or out, and holds what came of the last press. */
export function usePunch() {
  const { t } = useTranslation();
  const { clock, cache } = useWorkspace();
  const project = useProject();
  const [outcome, setOutcome] = useState<Outcome>({});
  // A second tap is refused, and must not take the first one's warning away.
  const showBesideWarning = (next: Outcome) => setOutcome(({ clocked }) => ({ clocked, ...next }));

  /** Several events are asked for together, so that all of them get the time of the press. */
  async function punch(...types: Punch['type'][]) {
    showBesideWarning({ waitingFor: types.at(-1) });
    try {
      for (const clocked of await Promise.all(types.map((type) => clock.punch(type, project.id)))) {
        const { type, at, projectId } = clocked.event;
        const { timeZone } = cache.projectOf(projectId) ?? project;
        setOutcome({ clocked });
        toast.success(t(`clock.done.${type}`, { time: formatTime(at, timeZone) }));
      }
    } catch (error) {
      showBesideWarning({ failure: failureCodeOf(error) });
    }
  }

  return { ...outcome, punch, dismiss: () => showBesideWarning({}) };
}
