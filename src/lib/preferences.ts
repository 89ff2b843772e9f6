import { languageSchema, pickLocale } from '@toeboard/domain';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { failAs } from '~/api/failure';
import type { Device } from '~/device/types';
import { i18n } from './i18n';

const KEY = 'preferences';

export const textPercents = { min: 100, max: 150, step: 10 };
export const themeSchema = z.enum(['system', 'light', 'dark']);

const preferencesSchema = z.object({
  /** Null follows the phone's own languages. */
  language: languageSchema.nullable().default(null),
  textPercent: z.number().min(textPercents.min).max(textPercents.max).default(100),
  theme: themeSchema.default('system'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const defaults = preferencesSchema.parse({});

/** They belong to the phone, so they hold before sign-in and for everyone who shares it. */
export const preferences = createStore(() => defaults);

type Phone = Pick<Device, 'storage' | 'system'>;

async function apply({ system }: Phone, change: Partial<Preferences>) {
  preferences.setState(change);
  const { tag } = pickLocale(system.locales, preferences.getState().language);
  if (tag !== i18n.language) await i18n.changeLanguage(tag);
}

/** Never rejects, since a phone that cannot read its storage must still be able to say so. */
export async function openPreferences(phone: Phone) {
  const stored = await phone.storage
    .multiGet([KEY])
    .then(([row]) => preferencesSchema.parse(JSON.parse(row?.[1] ?? '{}')))
    .catch(() => defaults);
  await apply(phone, stored);
  // Android changes its language without restarting the app.
  phone.system.subscribeToForeground(() => void apply(phone, {}));
}

/** The change shows at once, and holds until the app closes even if it cannot be saved. */
export async function changePreferences(phone: Phone, change: Partial<Preferences>) {
  await apply(phone, change);
  await phone.storage
    .multiSet([[KEY, JSON.stringify(preferences.getState())]])
    .catch(failAs('not_saved'));
}
