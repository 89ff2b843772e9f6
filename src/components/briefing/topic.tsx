import { View } from 'react-native';
import { cn } from '~/lib/cn';
import type { PartProps } from '../form/kind-parts';
import { Text } from '../ui/text';

const LARGE_TYPE = 'text-[22px] leading-8';
const LIST_MARK = /^\s*(?:[-*•]|(\d+[.)]))\s+/;

function Line({ text }: { text: string }) {
  const mark = LIST_MARK.exec(text);
  if (!mark && text.trimEnd().endsWith(':')) {
    return (
      <Text tone="primary" className={cn(LARGE_TYPE, 'mt-3 font-bold')}>
        {text}
      </Text>
    );
  }
  if (!mark) return <Text className={LARGE_TYPE}>{text}</Text>;
  return (
    <View className="flex-row gap-3">
      <Text tone="primary" className={cn(LARGE_TYPE, 'font-bold')}>
        {mark[1] ?? '•'}
      </Text>
      <Text className={cn(LARGE_TYPE, 'flex-1')}>{text.slice(mark[0].length)}</Text>
    </View>
  );
}

/** Large enough to read aloud at arm's length. */
export function Topic({ template }: Pick<PartProps, 'template'>) {
  const lines = (template?.content ?? '').split('\n').filter((line) => line.trim());
  return (
    <View className="gap-3 border-b border-border pb-6">
      <Text variant="display" tone="primary">
        {template?.title}
      </Text>
      {lines.map((line, index) => (
        <Line key={index} text={line} />
      ))}
    </View>
  );
}
