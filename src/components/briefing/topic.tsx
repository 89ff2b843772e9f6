import { topicLines, type TopicLine } from '@toeboard/domain';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import type { PartProps } from '../form/kind-parts';
import { Text } from '../ui/text';

const LARGE_TYPE = 22;

function Line({ line }: { line: TopicLine }) {
  const { text } = line;
  if (line.kind === 'heading') {
    return (
      <Text tone="primary" size={LARGE_TYPE} className="mt-3 font-bold">
        {text}
      </Text>
    );
  }
  if (line.kind !== 'item') return <Text size={LARGE_TYPE}>{text}</Text>;
  return (
    <View className="flex-row gap-3">
      <Text tone="primary" size={LARGE_TYPE} className="font-bold">
        {line.mark}
      </Text>
      <Text size={LARGE_TYPE} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** Large enough to read aloud at arm's length. */
export function Topic({ template, alone }: Pick<PartProps, 'template'> & { alone?: boolean }) {
  const lines = topicLines(template?.content ?? '');
  return (
    <View className={cn('gap-3', !alone && 'border-b border-border pb-6')}>
      <Text variant="display" tone="primary">
        {template?.title}
      </Text>
      {lines.map((line, index) => (
        <Line key={index} line={line} />
      ))}
    </View>
  );
}
