import { mayView } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccess } from '~/providers/workspace';
import { Button } from '../ui/button';
import { Chip, ChipRow } from '../ui/chip';
import { Sheet } from '../ui/sheet';
import { DateChoices, StatusChoices, TypeChoices, type ChoicesProps } from './filter-choices';
import { switches } from './filter-words';

export function FilterBar({ resultCount, ...choices }: ChoicesProps & { resultCount: number }) {
  const { filter, onChange } = choices;
  const { t } = useTranslation();
  const seesDefects = mayView(useAccess(), 'defect');
  const [openName, setOpenName] = useState<string>();
  const close = () => setOpenName(undefined);

  const menus = [
    { name: 'type', Choices: TypeChoices, on: Boolean(filter.kinds?.length), reset: { kinds: [] } },
    {
      name: 'status',
      Choices: StatusChoices,
      on: Boolean(filter.statuses?.length),
      reset: { statuses: [] },
    },
    {
      name: 'date',
      Choices: DateChoices,
      on: Boolean(filter.from ?? filter.to),
      reset: { from: undefined, to: undefined },
    },
  ] as const;
  const menu = menus.find(({ name }) => name === openName);

  return (
    <>
      <ChipRow>
        {menus.map(({ name, on }) => (
          <Chip
            key={name}
            menu
            label={t(`records.filter.${name}`)}
            selected={on}
            onPress={() => setOpenName(name)}
          />
        ))}
        {switches
          .filter((name) => name === 'mine' || seesDefects)
          .map((name) => (
            <Chip
              key={name}
              label={t(`records.filter.${name}`)}
              selected={Boolean(filter[name])}
              onPress={() => onChange({ [name]: !filter[name] })}
            />
          ))}
      </ChipRow>
      {menu && (
        <Sheet
          open
          title={t(`records.filter.${menu.name}`)}
          onClose={close}
          footer={
            <View className="flex-row gap-3">
              <Button
                variant="secondary"
                label={t('records.filter.reset')}
                disabled={!menu.on}
                onPress={() => onChange(menu.reset)}
              />
              <Button
                label={t('records.filter.show', { count: resultCount })}
                className="flex-1"
                onPress={close}
              />
            </View>
          }
        >
          <menu.Choices {...choices} />
        </Sheet>
      )}
    </>
  );
}
