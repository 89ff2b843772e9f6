import { isSignature, strokesToPath, type Media, type Stroke } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { wordsForError } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { useDevice } from '~/providers/device';
import { useWorkspace } from '~/providers/workspace';
import { Button, ButtonRow, widths } from '../ui/button';
import { FieldError } from '../ui/field';
import { Ink } from '../ui/ink';
import { ActionBar } from '../ui/screen';
import { Text } from '../ui/text';
import { BAR_SCALE, MaxScale } from '../ui/text-size';

// Submit lies under the pad's main button, so the pad stays long enough to take a second tap.
const DOUBLE_TAP_MS = 400;

interface PaperProps {
  strokes: Stroke[];
  onDraw: (extend: (strokes: Stroke[]) => Stroke[]) => void;
  error: string | null;
}

function Paper({ strokes, onDraw, error }: PaperProps) {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const pointOf = ({ x, y }: { x: number; y: number }) =>
    [clamp(x, 0, size.width), clamp(y, 0, size.height)] as const;

  const pen = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => onDraw((drawn) => [...drawn, [pointOf(touch)]]))
    .onUpdate((touch) =>
      onDraw((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), pointOf(touch)]]),
    );

  return (
    <View className="flex-1 overflow-hidden rounded-2xl border border-input bg-paper">
      <View className="absolute inset-x-5 top-2/3 border-t border-input pt-2">
        <Text variant="detail" className="text-ink/75">
          {t('forms.signature.here')}
        </Text>
      </View>
      {error ? (
        <View className="absolute inset-x-3 top-3 rounded-xl bg-destructive-tint p-3">
          <FieldError message={error} />
        </View>
      ) : null}
      <GestureDetector gesture={pen}>
        <View
          accessible
          role="img"
          aria-label={t('forms.signature.pad')}
          collapsable={false}
          className="absolute inset-0"
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        >
          <Svg width={size.width} height={size.height}>
            <Ink className="text-ink">
              <Path
                d={strokesToPath(strokes)}
                fill="none"
                stroke="currentColor"
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Ink>
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

interface SignaturePadProps {
  /** Who signs, or what for. */
  heading: string;
  statement?: string;
  doneLabel: string;
  /** Gets the signature once its file is stored. */
  onSigned: (signature: Media) => void;
}

/** The body of a FullScreen. Key it by signer, so that each starts with an empty pad. */
export function SignaturePad({ heading, statement, doneLabel, onSigned }: SignaturePadProps) {
  const { t } = useTranslation();
  const { time } = useDevice();
  const { media } = useWorkspace();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [error, setError] = useState<string | null>(null);
  const keep = useAction(
    async () => {
      const tapsOver = new Promise<void>((resolve) => time.after(DOUBLE_TAP_MS, resolve));
      const [signature] = await Promise.all([media.keepSignature(strokes), tapsOver]);
      onSigned(signature);
    },
    (failure) => setError(wordsForError(failure)),
  );

  const draw: PaperProps['onDraw'] = (extend) => {
    setError(null);
    setStrokes(extend);
  };

  const finish = () =>
    isSignature(strokes) ? keep.run() : setError(t('forms.signature.tooSmall'));

  return (
    <>
      <MaxScale value={BAR_SCALE}>
        <View className="flex-1 gap-3 px-5 pb-4 pt-1">
          <View>
            <Text variant={statement ? 'display' : 'heading'} numberOfLines={4}>
              {heading}
            </Text>
            {statement ? <Text tone="neutral">{statement}</Text> : null}
          </View>
          <Paper strokes={strokes} error={error} onDraw={draw} />
        </View>
      </MaxScale>
      <ActionBar>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="eraser"
            label={t('forms.signature.clear')}
            disabled={strokes.length === 0}
            className={widths.lesser}
            onPress={() => draw(() => [])}
          />
          <Button label={doneLabel} busy={keep.busy} className={widths.greater} onPress={finish} />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
