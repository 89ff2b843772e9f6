import type { CaptureKind } from '@toeboard/domain';
import type { IconName } from './ui/icon';

export const kindIcons: Record<CaptureKind, IconName> = {
  form: 'clipboard-text-outline',
  inspection: 'clipboard-check-outline',
  briefing: 'bullhorn-outline',
  diary: 'notebook-outline',
  daywork: 'hammer-wrench',
  assetCheck: 'excavator',
  defect: 'alert-outline',
  clock: 'clock-outline',
};

export const kindTone = (kind: CaptureKind) => (kind === 'defect' ? 'accent' : 'primary');
