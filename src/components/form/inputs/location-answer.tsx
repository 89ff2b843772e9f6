import { formatPosition } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { useWorkspace } from '~/providers/workspace';
import type { Located } from '~/services/locate';
import { PermissionNotice } from '../../media/permission-notice';
import { Button, IconButton } from '../../ui/button';
import { Field } from '../../ui/field';
import { controlStyle } from '../../ui/input';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { formatAccuracy, positionIn } from '../answers';
import type { FieldProps } from '../kind-parts';
import { useAnswer } from './use-answer';

type Search = Extract<Located, { position: null }>['reason'] | 'finding' | null;

export function LocationAnswer(props: FieldProps) {
  const { t } = useTranslation();
  const { locate } = useWorkspace();
  const { value, onChange, invalid, frame } = useAnswer(props);
  const [search, setSearch] = useState<Search>(null);
  const position = positionIn(value);

  async function find() {
    setSearch('finding');
    const located = await locate();
    if (located.position) onChange(located.position);
    setSearch(located.position ? null : located.reason);
  }

  const busy = search === 'finding';
  const action = position ? 'update' : 'add';
  const findButton = {
    icon: 'crosshairs-gps',
    label: t(`forms.location.${busy ? 'finding' : action}`),
    busy,
    onPress: () => void props.editor.awaitAnswer(find()),
  } as const;

  return (
    <Field {...frame}>
      {position ? (
        <View className={cn(controlStyle(), 'gap-3 p-3')}>
          <ListRow
            icon="map-marker-check-outline"
            tone="success"
            title={formatPosition(position)}
            detail={formatAccuracy(position)}
            className="min-h-0 p-0"
          />
          <View className="flex-row gap-2">
            <Button variant="secondary" size="small" className="flex-1" {...findButton} />
            <IconButton
              icon="trash-can-outline"
              label={t('forms.location.remove')}
              onPress={() => onChange(null)}
            />
          </View>
        </View>
      ) : (
        <Button variant="outline" className={controlStyle(invalid)} {...findButton} />
      )}
      {search === 'denied' && <PermissionNotice neededFor="location" />}
      {(search === 'noFix' || search === 'servicesOff') && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          title={t(`forms.location.${search}.title`)}
          message={t(`forms.location.${search}.message`)}
        />
      )}
    </Field>
  );
}
