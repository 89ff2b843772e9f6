import { pickLocale } from '@toeboard/domain';
import { useStore } from 'zustand';
import { changePreferences, preferences, type Preferences } from '~/lib/preferences';
import { useDevice } from '~/providers/device';
import { toast } from '../ui/toast';

export function usePreferences() {
  const device = useDevice();
  const chosen = useStore(preferences);
  return {
    ...chosen,
    language: pickLocale(device.system.locales, chosen.language).language,
    change: (change: Partial<Preferences>) =>
      void changePreferences(device, change).catch(toast.failure),
  };
}
