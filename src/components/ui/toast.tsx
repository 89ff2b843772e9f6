import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import { wordsForError } from '~/lib/failure-words';
import { Icon } from './icon';
import { toneIcons } from './notice';
import { Text } from './text';
import { BAR_SCALE } from './text-size';
import type { Tone } from './tones';

const CLEAR_OF_HEADER = 68;
const CLEAR_OF_ACTION_BAR = 96;

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });

const config: ToastConfig = {
  capsule: ({ text1, isVisible, props: { tone } }: ToastConfigParams<{ tone: Tone }>) =>
    isVisible && (
      <View
        testID="toast"
        role="status"
        style={styles.untouchable}
        className="mx-5 max-w-md flex-row items-center gap-2.5 rounded-[28px] border border-input bg-card py-3.5 pl-4 pr-5 shadow-lg shadow-scrim/25"
      >
        <Icon name={toneIcons[tone]} tone={tone} />
        <Text variant="strong" maxScale={BAR_SCALE} className="shrink">
          {text1}
        </Text>
      </View>
    ),
};

function show(tone: Tone, message: string, options?: ToastShowParams) {
  Toast.show({ text1: message, props: { tone }, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

// Bad news stays longer, and at the top, where no sheet or keyboard covers it.
const showError = (message: string) =>
  show('destructive', message, { position: 'top', visibilityTime: 7_000 });

export const toast = {
  success: (message: string) => show('success', message),
  info: (message: string) => show('primary', message),
  error: showError,
  /** Shows the words for whatever a service threw. */
  failure: (error: unknown) => showError(wordsForError(error)),
};

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="capsule"
      position="bottom"
      swipeable={false}
      visibilityTime={3_000}
      topOffset={top + CLEAR_OF_HEADER}
      bottomOffset={bottom + CLEAR_OF_ACTION_BAR}
    />
  );
}
