import { openShift, type Punch } from '@toeboard/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { wordsForCode } from '~/lib/failure-words';
import { useNow } from '~/lib/hooks/use-now';
import { useShifts } from '~/lib/hooks/use-shifts';
import { useWorkspace } from '~/providers/workspace';
import { RollCallTile } from '../roll-call/roll-call-tile';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { ErrorState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { ListSkeleton } from '../ui/skeleton';
import { ClockState, timeOfPunch } from './clock-state';
import { PlaceNotice } from './place-notice';
import { usePunch } from './use-punch';
import { useSiteOf } from './use-site-of';
import { WeekShifts } from './week-shifts';

const TICK_MS = 5_000;

export function ClockScreen() {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { shifts, corrections, status, reload } = useShifts();
  const { punch, dismiss, waitingFor, clocked, failure } = usePunch();
  const wrongClock = useStore(sync.status, (state) => state.wrongClock);
  const nowMs = useNow(TICK_MS);
  const siteOf = useSiteOf();
  const scroller = useRef<ScrollView>(null);
  const running = openShift(shifts);
  const alreadyIn = failure === 'already_clocked_in' && running;

  function press(type: Punch['type']) {
    scroller.current?.scrollTo({ y: 0 });
    void punch(type);
  }

  const buttons = (
    <View className="flex-row gap-3">
      {(['in', 'out'] as const).map((type) => (
        <Button
          key={type}
          variant={type === (running ? 'out' : 'in') ? 'primary' : 'outline'}
          icon={`log${type}`}
          label={t(`clock.${type}`)}
          busy={waitingFor === type}
          className="min-h-[70px] flex-1 px-2"
          onPress={() => press(type)}
        />
      ))}
    </View>
  );

  return (
    <Screen header={<Header title={t('terms.kind.clock')} />} footer={buttons} scrollRef={scroller}>
      {status === 'ready' && <ClockState shifts={shifts} nowMs={nowMs} />}
      {waitingFor && <Notice icon="crosshairs-gps" message={t('clock.state.locating')} />}
      {clocked && !waitingFor && <PlaceNotice {...clocked} />}
      {failure === 'not_clocked_in' ? (
        <Notice tone="warning" title={wordsForCode(failure)} message={t('clock.refusal.notIn')} />
      ) : (
        failure && !alreadyIn && <Notice tone="destructive" message={wordsForCode(failure)} />
      )}
      {wrongClock && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('sync.banner.clock')}
          message={t('clock.wrongClock')}
        />
      )}
      <RollCallTile />
      {status === 'ready' ? (
        <WeekShifts shifts={shifts} corrections={corrections} nowMs={nowMs} />
      ) : status === 'failed' ? (
        <ErrorState
          title={t('clock.failedTitle')}
          message={wordsForCode('unreadable')}
          onRetry={reload}
        />
      ) : (
        <ListSkeleton />
      )}
      {alreadyIn && (
        <Dialog
          open
          icon="clock-check-outline"
          title={wordsForCode('already_clocked_in')}
          message={t('clock.refusal.alreadyIn', {
            project: siteOf(alreadyIn.first).name,
            when: timeOfPunch(alreadyIn.first, siteOf(alreadyIn.first).timeZone, nowMs),
          })}
          cancelLabel={t('clock.refusal.stayIn')}
          onCancel={dismiss}
        >
          <Button
            variant="outline"
            label={t('clock.refusal.outAndIn')}
            onPress={() => void punch('out', 'in')}
          />
        </Dialog>
      )}
    </Screen>
  );
}
