import {
  blankMarkup,
  limits,
  markNear,
  markOfStroke,
  type Mark,
  type Markup,
  type Media,
  type Stroke,
} from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Button, ButtonRow, widths } from '../ui/button';
import { Segmented } from '../ui/choice';
import { ActionBar } from '../ui/screen';
import { Text } from '../ui/text';
import { MediaImage } from './media-image';

const tools = [
  { value: 'arrow', icon: 'arrow-top-right' },
  { value: 'circle', icon: 'circle-outline' },
  { value: 'remove', icon: 'eraser' },
] as const;
type Tool = (typeof tools)[number]['value'];

interface GlassProps {
  sheet: Markup;
  /** The path of the finger that is down, in the sheet's units. */
  finger: StoreApi<Stroke>;
  onLift: (stroke: Stroke) => void;
}

/** Takes the touches on exactly the part of the frame that the photo fills. */
function Glass({ sheet, finger, onLift }: GlassProps) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = Math.min(frame.width / sheet.width, frame.height / sheet.height);
  const follow = ({ x, y }: { x: number; y: number }) =>
    finger.setState((stroke) => [...stroke, [x / scale, y / scale]], true);

  const touch = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(follow)
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(() => {
      onLift(finger.getState());
      finger.setState([], true);
    });

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <GestureDetector gesture={touch}>
        <View
          accessible
          role="img"
          aria-label={t('forms.markup.surface')}
          collapsable={false}
          style={{ width: sheet.width * scale, height: sheet.height * scale }}
        />
      </GestureDetector>
    </View>
  );
}

interface MarkupEditorProps {
  projectId: string;
  photo: Media;
  /** Gets the photo after each mark, so that leaving in any way loses none. */
  onMark: (photo: Media) => void;
  onDone: () => void;
}

/** The body of a FullScreen. */
export function MarkupEditor({ projectId, photo, onMark, onDone }: MarkupEditorProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<Markup>();
  const [tool, setTool] = useState<Tool>('arrow');
  const [finger] = useState(() => createStore<Stroke>(() => []));
  const marks = photo.markup?.marks ?? [];
  // Marks from an earlier visit can be undone too, in the order in which they were made.
  const [past, setPast] = useState(() => marks.map((_, count) => marks.slice(0, count)));
  const full = tool !== 'remove' && marks.length >= limits.photoMarks;

  function marksAfter(stroke: Stroke): Mark[] {
    const lifted = stroke.at(-1);
    if (!sheet || !lifted || full) return marks;
    if (tool !== 'remove') return marks.concat(markOfStroke(tool, stroke, sheet) ?? []);
    const touched = markNear(marks, lifted);
    return marks.filter((mark) => mark !== touched);
  }

  const marked = (some: Mark[]): Media => ({
    ...photo,
    markup: sheet && some.length > 0 ? { ...sheet, marks: some } : undefined,
  });

  function finish(stroke: Stroke) {
    const next = marksAfter(stroke);
    if (next.length === marks.length) return;
    setPast([...past, marks]);
    onMark(marked(next));
  }

  function undo() {
    setPast(past.slice(0, -1));
    onMark(marked(past.at(-1) ?? []));
  }

  return (
    <>
      <View className="flex-1 bg-ink">
        <MediaImage
          projectId={projectId}
          media={marked(marksAfter(useStore(finger)))}
          label={t('forms.markup.count', { count: marks.length })}
          className="flex-1"
          onLoad={(size) => setSheet((known) => known ?? blankMarkup(size))}
        />
        {sheet && <Glass sheet={sheet} finger={finger} onLift={finish} />}
      </View>
      <ActionBar>
        <Text variant="detail" aria-live="polite" className="text-center">
          {full
            ? t('forms.markup.full', { limit: limits.photoMarks })
            : t(`forms.markup.how.${tool}`)}
        </Text>
        <Segmented
          label={t('forms.markup.tools')}
          options={tools.map((each) => ({ ...each, label: t(`forms.markup.tool.${each.value}`) }))}
          value={tool}
          onChange={setTool}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            icon="undo"
            label={t('forms.markup.undo')}
            disabled={!sheet || past.length === 0}
            className={widths.lesser}
            onPress={undo}
          />
          <Button label={t('forms.done')} className={widths.greater} onPress={onDone} />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
