import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice, useViews } from '~/providers/device';
import { PermissionNotice } from '../media/permission-notice';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

/** The camera reports a code for as long as it sees it, and each is passed on only once. */
function LatchedScanner({ onTag }: { onTag: (tag: string) => boolean }) {
  const { Scanner } = useViews();
  const latch = useRef({ tag: '', taken: false });

  function report(tag: string) {
    if (latch.current.taken || latch.current.tag === tag) return;
    latch.current = { tag, taken: onTag(tag) };
  }

  return <Scanner onScan={report} />;
}

interface ViewfinderProps {
  /** It keeps its permission while hidden, and its place while paused. */
  mode: 'scanning' | 'paused' | 'hidden';
  /** Returns true if it has taken this tag and wants no more. */
  onTag: (tag: string) => boolean;
}

export function Viewfinder({ mode, onTag }: ViewfinderProps) {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const focused = useIsFocused();
  const [allowed, setAllowed] = useState<boolean | null>(null);
  const ask = useCallback(
    () => void camera.requestPermission().then(setAllowed, () => setAllowed(false)),
    [camera],
  );
  useEffect(ask, [ask]);

  if (mode === 'hidden') return null;
  if (allowed === false) {
    return (
      <PermissionNotice neededFor="scanning">
        <Button
          variant="ghost"
          size="small"
          label={t('common.tryAgain')}
          className="-my-2"
          onPress={ask}
        />
      </PermissionNotice>
    );
  }
  return (
    <View className="h-56 overflow-hidden rounded-2xl bg-ink">
      {allowed && focused && mode === 'scanning' && <LatchedScanner onTag={onTag} />}
      <View className="absolute inset-0 items-center justify-center gap-3 p-4">
        <View className="w-52 flex-1 rounded-2xl border-2 border-paper" />
        <View className="rounded-2xl bg-ink/80 px-3 py-1">
          <Text variant="detail" className="text-center font-medium text-paper">
            {t('assets.aim')}
          </Text>
        </View>
      </View>
    </View>
  );
}
