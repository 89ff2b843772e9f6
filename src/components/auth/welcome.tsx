import { View } from 'react-native';
import { Mark } from '../ui/mark';
import { Text } from '../ui/text';

export function Welcome({ title, intro }: { title: string; intro: string }) {
  return (
    <View className="items-center gap-1 pb-2">
      <Mark size={72} />
      <Text variant="display" tone="primary" className="mt-3 text-center">
        {title}
      </Text>
      <Text tone="neutral" className="text-center">
        {intro}
      </Text>
    </View>
  );
}
