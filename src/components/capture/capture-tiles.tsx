import { mayCapture } from '@toeboard/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccess } from '~/providers/workspace';
import { kindIcons, kindTone } from '../kind-icons';
import { Section } from '../ui/card';
import { Tile } from '../ui/tile';
import { ClockTile } from './clock-tile';

// What everyone does daily comes first, so that it needs no scrolling.
const tiles = [
  { kind: 'form', path: '/templates' },
  { kind: 'defect', path: '/defect/new' },
  { kind: 'assetCheck', path: '/asset-check' },
  { kind: 'briefing', path: '/templates?for=briefing' },
  { kind: 'diary', path: '/diary' },
  { kind: 'daywork', path: '/daywork' },
] as const;

export function CaptureTiles() {
  const { t } = useTranslation();
  const access = useAccess();
  return (
    <Section title={t('capture.start')}>
      {mayCapture(access, 'clock') && <ClockTile />}
      {tiles
        .filter(({ kind }) => mayCapture(access, kind))
        .map(({ kind, path }) => (
          <Tile
            key={kind}
            icon={kindIcons[kind]}
            tone={kindTone(kind)}
            title={t(kind === 'form' ? 'capture.tile.form' : `terms.kind.${kind}`)}
            detail={t(`capture.tile.${kind}Hint`)}
            onPress={() => router.navigate(path)}
          />
        ))}
    </Section>
  );
}
