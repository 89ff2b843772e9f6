import { mayView } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '~/providers/workspace';
import { Button, ButtonRow, widths } from '../ui/button';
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
            <ButtonRow>
              <Button
                variant="secondary"
                label={t('records.filter.reset')}
                disabled={!menu.on}
                className={widths.lesser}
                onPress={() => onChange(menu.reset)}
              />
              <Button
                label={t('records.filter.show', { count: resultCount })}
                className={widths.greater}
                onPress={close}
              />
            </ButtonRow>
          }
        >
          <menu.Choices {...choices} />
        </Sheet>
      )}
    </>
  );
}
