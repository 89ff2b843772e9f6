import { mdiCheck, mdiChevronDown, mdiMagnify } from '@mdi/js';
import { limits } from '@toeboard/domain';
import { DropdownMenu } from 'radix-ui';
import { useState, type ChangeEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { cn } from '../lib/cn';
import { toggled } from '../lib/lists';
import type { Filtering } from '../lib/use-filters';
import { Button } from './button';
import { Icon } from './icon';
import { Input } from './inputs';
import { MenuFrame, menuItemStyle, menuTick } from './menu';

const SETTLE_MS = 250;

export const chipStyle = (on: boolean) =>
  cn('gap-1 px-3 text-left font-medium', on ? 'border-primary bg-primary-tint' : 'text-foreground');

export function FilterBar({ filters, children }: { filters: Filtering; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <div role="search" className="flex min-w-0 grow flex-wrap items-center gap-2">
      {children}
      {filters.active && (
        <Button variant="ghost" className="px-3" onClick={filters.clear}>
          {t('common.clear')}
        </Button>
      )}
    </div>
  );
}

interface FilterProps<Value> {
  label: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Props for a box that passes its text on once the typing pauses. */
export function useSettledText(value = '', onSettle: (text: string) => void) {
  const [typed, setTyped] = useState<string>();
  const settle = useDebouncedCallback(onSettle, SETTLE_MS);
  return {
    value: typed ?? value,
    onChange({ target }: ChangeEvent<HTMLInputElement>) {
      setTyped(target.value);
      settle(target.value);
    },
    onBlur() {
      settle.flush();
      setTyped(undefined);
    },
  };
}

export function SearchFilter({ label, value, onChange }: FilterProps<string>) {
  return (
    <div className="relative flex-1 basis-64 sm:max-w-80">
      <Icon
        icon={mdiMagnify}
        className="pointer-events-none absolute inset-y-0 left-3 my-auto text-muted-foreground"
      />
      <Input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={limits.nameCharacters}
        className="pl-10"
        {...useSettledText(value, onChange)}
      />
    </div>
  );
}

/** The button that opens a filter, and names what is chosen in it. */
export const chipFor = (label: string, chosen: string) => (
  <Button className={cn(chipStyle(Boolean(chosen)), 'pr-2')}>
    <span className="min-w-0">{chosen ? `${label}: ${chosen}` : label}</span>
    <Icon icon={mdiChevronDown} className="text-muted-foreground" />
  </Button>
);

interface Choices<Value> {
  options: { value: Value; label: string }[];
}

export function OneFilter<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FilterProps<Value> & Choices<Value>) {
  const { t } = useTranslation();
  const optionOf = (wanted?: string) => options.find((option) => option.value === wanted);
  return (
    <MenuFrame align="start" trigger={chipFor(label, optionOf(value)?.label ?? '')}>
      <DropdownMenu.RadioGroup
        value={value ?? ''}
        onValueChange={(next) => onChange(optionOf(next)?.value)}
      >
        {[{ value: '', label: t('common.any') }, ...options].map((option) => (
          <DropdownMenu.RadioItem key={option.value} value={option.value} className={menuItemStyle}>
            {menuTick}
            {option.label}
          </DropdownMenu.RadioItem>
        ))}
      </DropdownMenu.RadioGroup>
    </MenuFrame>
  );
}

export function ManyFilter<Value extends string>({
  label,
  value = [],
  options,
  onChange,
}: FilterProps<Value[]> & Choices<Value>) {
  const chosen = options.filter((option) => value.includes(option.value));
  return (
    <MenuFrame
      align="start"
      trigger={chipFor(label, chosen.map((option) => option.label).join(', '))}
    >
      {options.map((option) => (
        <DropdownMenu.CheckboxItem
          key={option.value}
          className={menuItemStyle}
          checked={chosen.includes(option)}
          onCheckedChange={(checked) => onChange(toggled(value, option.value, checked))}
          onSelect={(event) => event.preventDefault()}
        >
          {menuTick}
          {option.label}
        </DropdownMenu.CheckboxItem>
      ))}
    </MenuFrame>
  );
}

export function FlagFilter({ label, value = false, onChange }: FilterProps<boolean>) {
  return (
    <Button
      aria-pressed={value}
      icon={value ? mdiCheck : undefined}
      className={chipStyle(value)}
      onClick={() => onChange(!value || undefined)}
    >
      {label}
    </Button>
  );
}
