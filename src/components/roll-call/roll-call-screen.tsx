import { crewClockRefusal, missingFrom, type RollCall } from '@toeboard/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { wordsForCode } from '~/lib/failure-words';
import { formatDateTime } from '~/lib/format';
import { useAction } from '~/lib/hooks/use-action';
import { useAccess, useProject, useWorkspace } from '~/providers/workspace';
import { Button, ButtonRow, widths } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';
import { EmptyState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { toast } from '../ui/toast';
import { AddPerson } from './add-person';
import { PersonRow } from './person-row';
import { Tally } from './tally';
import { useRollCall } from './use-roll-call';

function RunningActions({ call }: { call: RollCall }) {
  const { t } = useTranslation();
  const { rollCalls, cache, sync } = useWorkspace();
  const { id } = useProject();
  const [asking, setAsking] = useState(false);
  const finish = useAction(() => rollCalls.finish(id));
  const missing = missingFrom(call);
  const syncedAt = useStore(cache.position, (position) => position.syncedAt[id]);

  useEffect(() => void sync.tryAtOnce(), [sync]);
  useEffect(() => {
    if (syncedAt && syncedAt !== call.asOf) void rollCalls.update(id).catch(toast.failure);
  }, [rollCalls, id, syncedAt, call.asOf]);

  return (
    <ButtonRow>
      <AddPerson call={call} />
      <Button
        label={t('rollCall.finish')}
        className={widths.lesser}
        onPress={() => (missing.length > 0 ? setAsking(true) : finish.run())}
      />
      <ConfirmDialog
        open={asking}
        icon="account-alert-outline"
        tone="destructive"
        title={t('rollCall.finishEarly.title', { count: missing.length })}
        message={t('rollCall.finishEarly.message', {
          names: missing.map(({ name }) => name).join(', '),
        })}
        confirmLabel={t('rollCall.finishEarly.confirm')}
        cancelLabel={t('rollCall.finishEarly.cancel')}
        busy={finish.busy}
        onConfirm={finish.run}
        onCancel={() => setAsking(false)}
      />
    </ButtonRow>
  );
}

/** Under a list it asks first, since it stands where Finish did and would take a second tap. */
function StartButton({ replacing }: { replacing: boolean }) {
  const { t } = useTranslation();
  const { rollCalls } = useWorkspace();
  const { id } = useProject();
  const [asking, setAsking] = useState(false);
  const start = useAction(() => rollCalls.start(id));
  return (
    <>
      <Button
        label={t('rollCall.start')}
        busy={start.busy}
        onPress={() => (replacing ? setAsking(true) : start.run())}
      />
      <ConfirmDialog
        open={asking}
        icon="account-group-outline"
        title={t('rollCall.again.title')}
        message={t('rollCall.again.message')}
        confirmLabel={t('rollCall.again.confirm')}
        busy={start.busy}
        onConfirm={start.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

export function RollCallScreen() {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const refusal = crewClockRefusal(useAccess());
  const { call, running } = useRollCall();
  // An old list is shown only on request, so that nobody takes its ticks for today's.
  const [reading, setReading] = useState(false);
  if (running && !reading) setReading(true);
  const title = t('rollCall.title');

  if (refusal) {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState
          drawing="barrier"
          title={t('forms.notAllowed')}
          message={wordsForCode(refusal)}
        />
      </Screen>
    );
  }
  if (!call || !reading) {
    return (
      <Screen header={<Header title={title} />} footer={<StartButton replacing={false} />}>
        <EmptyState drawing="clipboard" title={t('rollCall.hint')} message={t('rollCall.intro')}>
          {call && (
            <Button
              variant="ghost"
              label={t('rollCall.seeLast')}
              onPress={() => setReading(true)}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
  const subtitle = t(call.finishedAt ? 'rollCall.finished' : 'rollCall.started', {
    when: formatDateTime(call.finishedAt ?? call.startedAt, timeZone),
  });
  return (
    <Screen
      scroll={false}
      header={<Header title={title} subtitle={subtitle} />}
      footer={running ? <RunningActions call={call} /> : <StartButton replacing />}
    >
      <Tally call={call} />
      <List
        data={call.people}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => <PersonRow person={item} call={call} finished={!running} />}
      />
    </Screen>
  );
}
