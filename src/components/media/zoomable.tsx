import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '../ui/button';

const MAX_SCALE = 8;
const STEP = 2;

/** Pinch or double-tap to zoom, and drag to look around. The buttons are for gloves. */
export function Zoomable({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function show(scale: number, x: number, y: number) {
    'worklet';
    const slackX = (frame.get().width * (scale - 1)) / 2;
    const slackY = (frame.get().height * (scale - 1)) / 2;
    view.set({ scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) });
  }

  /** Whatever lies under the focus, or else the centre, stays there. */
  function zoom(factor: number, focus?: { x: number; y: number }) {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(scale * factor, 1, MAX_SCALE);
    const focusX = focus ? focus.x - frame.get().width / 2 : 0;
    const focusY = focus ? focus.y - frame.get().height / 2 : 0;
    show(next, focusX + ((x - focusX) * next) / scale, focusY + ((y - focusY) * next) / scale);
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoom(scaleChange, { x: focalX, y: focalY }),
    ),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      show(scale, x + changeX, y + changeY);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((tap) => zoom(view.get().scale > 1 ? 0 : STEP, tap)),
  );

  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View className="flex-1 overflow-hidden bg-ink">
      <GestureDetector gesture={gestures}>
        <View
          collapsable={false}
          className="flex-1"
          onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        >
          <Animated.View style={[StyleSheet.absoluteFill, placed]}>
            <View className="pointer-events-none flex-1">{children}</View>
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-4 right-5 flex-row gap-3">
        <IconButton icon="minus" label={t('forms.media.zoomOut')} onPress={() => zoom(1 / STEP)} />
        <IconButton icon="plus" label={t('forms.media.zoomIn')} onPress={() => zoom(STEP)} />
      </View>
    </View>
  );
}
