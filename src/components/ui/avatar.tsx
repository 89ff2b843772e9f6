import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { Text } from './text';

function initialsOf(name: string) {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, large }: { name: string; large?: boolean }) {
  return (
    <View
      aria-hidden
      className={cn(
        'items-center justify-center rounded-full bg-primary',
        large ? 'h-14 w-14' : 'h-11 w-11',
      )}
    >
      <Text
        variant="strong"
        size={large ? 20 : 16}
        maxScale={1}
        className="text-primary-foreground"
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
