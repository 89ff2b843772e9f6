import { markupFrame, markupPaths, type Markup } from '@toeboard/domain';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Lies over a photo that fills the same frame in the same way. */
export function Marks({ markup, fit }: { markup: Markup; fit: 'cover' | 'contain' }) {
  return (
    <View aria-hidden testID="marks" className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" {...markupFrame(markup, fit)}>
        {markupPaths(markup).map((path) => (
          <Path key={path.stroke} {...path} />
        ))}
      </Svg>
    </View>
  );
}
