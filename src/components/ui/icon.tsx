import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import { cssInterop } from 'nativewind';
import { useWindowDimensions, View } from 'react-native';
import { cn } from '~/lib/cn';
import { useTextSize } from './text-size';
import { tones, type Tone } from './tones';

cssInterop(Glyph, { className: 'style' });

export type IconName = keyof typeof Glyph.glyphMap;

export const iconFont = Glyph.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  className?: string;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 24, tone = 'primary', className }: IconProps) {
  return <Glyph aria-hidden name={name} size={size} className={cn(tones[tone].text, className)} />;
}

/** An icon on a tinted square, or on a disc with `rounded-full`. */
export function IconBadge({ name, size = 44, tone = 'primary', className }: IconProps) {
  return (
    <View
      className={cn('items-center justify-center rounded-xl', tones[tone].tint, className)}
      style={{ width: size, height: size }}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

/** Stays level with the first line of the body text beside it, at any text size. */
export function LineIcon(icon: IconProps) {
  const { style, maxFontSizeMultiplier = Infinity } = useTextSize(16);
  const height =
    style.lineHeight * Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier);
  return (
    <View className="justify-center" style={{ height }}>
      <Icon {...icon} />
    </View>
  );
}
