import { joinDetails, positionOf, type DefectDraft } from '@toeboard/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useDevice } from '~/providers/device';
import { useWorkspace } from '~/providers/workspace';
import { NoLocationNotice, type NoLocationReason } from '../clock/no-location-notice';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { formatAccuracy } from '../form/answers';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

// A draft that is opened again later may be in the canteen by then.
const STILL_THERE_MS = 2 * 60_000;

/** Takes the position in the background. Saving never waits for it. */
export function DefectPosition({ editor }: { editor: DraftEditor<DefectDraft> }) {
  const { t } = useTranslation();
  const { locate } = useWorkspace();
  const { time } = useDevice();
  const untouched = useStore(editor.saveState, ({ phase }) => phase === 'untouched');
  const [position, setPosition] = useState(() => positionOf(editor.form.getValues()));
  const [reason, setReason] = useState<NoLocationReason>();
  const [finding, setFinding] = useState(
    () => !position && time.now() - Date.parse(editor.form.getValues('createdAt')) < STILL_THERE_MS,
  );

  useEffect(() => {
    if (!finding) return;
    let wanted = true;
    void locate().then((located) => {
      if (!wanted) return;
      setFinding(false);
      if (located.position) setPosition(located.position);
      else setReason(located.reason);
    });
    return () => {
      wanted = false;
    };
  }, [finding, locate]);

  useEffect(() => {
    // A position alone is not worth a draft, so it joins the form with the first real change.
    if (!position || untouched || positionOf(editor.form.getValues())) return;
    for (const name of ['lat', 'lng', 'accuracyM'] as const)
      editor.form.setValue(name, position[name]);
  }, [position, untouched, editor]);

  if (position || finding) {
    return (
      <View className="flex-row items-center gap-1.5">
        {position ? (
          <Icon name="map-marker-check-outline" size={20} tone="success" />
        ) : (
          <Spinner size={20} />
        )}
        <Text variant="detail" tone={position ? 'success' : undefined} className="flex-1">
          {position
            ? joinDetails(t('defects.position.found'), formatAccuracy(position))
            : t('defects.position.finding')}
        </Text>
      </View>
    );
  }

  const title = t('defects.position.none');
  const find = (
    <Button
      variant="outline"
      size="small"
      icon="crosshairs-gps"
      label={t('forms.location.add')}
      onPress={() => setFinding(true)}
    />
  );
  return reason ? (
    <NoLocationNotice title={title} reason={reason}>
      {find}
    </NoLocationNotice>
  ) : (
    <Notice
      tone="neutral"
      icon="map-marker-off-outline"
      title={title}
      message={t('defects.position.notTaken')}
    >
      {find}
    </Notice>
  );
}
