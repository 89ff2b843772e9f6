import { IconBadge } from './icon';
import { Switch } from './inputs';
import { Subject } from './table';

interface SwitchRowProps extends Record<'icon' | 'label' | 'hint', string> {
  checked: boolean;
  onChange: (on: boolean) => void;
}

export function SwitchRow({ icon, label, hint, checked, onChange }: SwitchRowProps) {
  return (
    <li className="flex items-center justify-between gap-4 px-5 py-3">
      <Subject
        picture={<IconBadge icon={icon} tone={checked ? 'primary' : 'neutral'} />}
        title={label}
        detail={hint}
      />
      <Switch aria-label={label} checked={checked} onCheckedChange={onChange} />
    </li>
  );
}
