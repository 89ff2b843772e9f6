import { cn } from '~/lib/cn';
import { IconBadge, type IconName } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { tones } from './tones';

const shades = {
  primary: { square: 'bg-primary/10', pressed: 'active:bg-primary/15' },
  accent: { square: 'bg-accent/20', pressed: 'active:bg-accent/20' },
  success: { square: 'bg-success/15', pressed: 'active:bg-success/15' },
};

interface TileProps extends ListRowProps {
  icon: IconName;
  tone?: keyof typeof shades;
  onPress: () => void;
}

export function Tile({ icon, tone = 'primary', className, ...row }: TileProps) {
  return (
    <ListRow
      card
      leading={<IconBadge name={icon} tone={tone} size={48} className={shades[tone].square} />}
      className={cn(tones[tone].tint, tones[tone].edge, shades[tone].pressed, className)}
      {...row}
    />
  );
}
