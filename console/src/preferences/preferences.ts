import type { Language } from '@toeboard/domain';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { Failure } from '../api/failure';
import { speak } from '../lib/i18n';

export const themes = ['system', 'light', 'dark'] as const;

interface Appearance {
  theme: (typeof themes)[number];
  textScale: number;
}

/** They belong to the browser, so they hold before sign-in too. No language means the browser's. */
export const usePreferences = create<Appearance & { language?: Language }>()(
  persist((): Appearance => ({ theme: 'system', textScale: 1 }), { name: 'preferences' }),
);

export function chooseAppearance(changes: Partial<Appearance>) {
  usePreferences.setState(changes);
  // public/appearance.js listens for this, which the browser sends only to other tabs.
  dispatchEvent(new StorageEvent('storage'));
}

export async function chooseLanguage(language: Language) {
  await speak(language).catch(() => {
    throw new Failure('unreachable');
  });
  usePreferences.setState({ language });
}

export async function restorePreferences() {
  addEventListener('storage', () => void usePreferences.persist.rehydrate());
  await speak(usePreferences.getState().language).catch(() => speak('en'));
}
