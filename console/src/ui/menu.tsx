import { mdiCheck, mdiDotsHorizontal } from '@mdi/js';
import { DropdownMenu } from 'radix-ui';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { IconButton } from './button';
import { Icon } from './icon';

interface MenuItem {
  label: string;
  icon: string;
  destructive?: boolean;
  run: () => void;
}

export type MenuItems = (MenuItem | false)[];

export const menuItemStyle =
  'flex min-h-control cursor-pointer select-none items-center gap-2.5 rounded-lg px-3 py-1.5 font-medium -outline-offset-2 data-[highlighted]:bg-primary-tint';

export const menuTick = (
  <span className="size-5 shrink-0 text-primary">
    <DropdownMenu.ItemIndicator>
      <Icon icon={mdiCheck} />
    </DropdownMenu.ItemIndicator>
  </span>
);

type MenuFrameProps = DropdownMenu.DropdownMenuContentProps & { trigger: ReactNode };

export function MenuFrame({ trigger, ...content }: MenuFrameProps) {
  return (
    <DropdownMenu.Root modal={false}>
      <DropdownMenu.Trigger asChild>{trigger}</DropdownMenu.Trigger>
      <DropdownMenu.Portal>
        <DropdownMenu.Content
          align="end"
          sideOffset={4}
          collisionPadding={8}
          className="z-40 max-h-[var(--radix-dropdown-menu-content-available-height)] min-w-[13rem] max-w-[var(--radix-dropdown-menu-content-available-width)] overflow-y-auto rounded-xl border bg-card p-1.5 shadow-lg outline-none"
          {...content}
        />
      </DropdownMenu.Portal>
    </DropdownMenu.Root>
  );
}

export function Menu({ trigger, items }: { trigger: ReactNode; items: MenuItems }) {
  // An item runs once the focus is back on the trigger, so a dialog that it opens returns there.
  const chosen = useRef<MenuItem>(null);
  function runChosen() {
    if (chosen.current) queueMicrotask(chosen.current.run);
    chosen.current = null;
  }
  return (
    <MenuFrame trigger={trigger} onCloseAutoFocus={runChosen}>
      {items
        .filter((item) => item !== false)
        .map((item) => (
          <DropdownMenu.Item
            key={item.label}
            className={cn(menuItemStyle, item.destructive && 'text-destructive')}
            onSelect={() => (chosen.current = item)}
          >
            <Icon
              icon={item.icon}
              className={cn('size-[18px]', !item.destructive && 'text-muted-foreground')}
            />
            {item.label}
          </DropdownMenu.Item>
        ))}
    </MenuFrame>
  );
}

export function ActionsMenu({ name, items }: { name: string; items: MenuItems }) {
  const { t } = useTranslation();
  return (
    <Menu
      items={items}
      trigger={<IconButton icon={mdiDotsHorizontal} label={t('common.actionsFor', { name })} />}
    />
  );
}
