import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

/** Each in its own words, for someone who can read no other. */
export const languageNames: Record<Language, string> = { en: 'English', es: 'Español' };

const homeRegions: Record<Language, string> = { en: 'GB', es: 'ES' };

export interface Locale {
  /** Whose words to use. */
  language: Language;
  /** Whose dates and numbers, such as es-MX. Always a language and a region, so Intl takes it. */
  tag: string;
}

// Hermes has no Intl.Locale.
const TAG = /^([a-z]{2,3})(?:[-_][a-z]{4})?(?:[-_]([a-z]{2}|\d{3}))?(?:[-_]|$)/i;

function partsOf(tag: string) {
  const [, language, region] = TAG.exec(tag) ?? [];
  return {
    language: languageSchema.options.find((known) => known === language?.toLowerCase()),
    region: region?.toUpperCase(),
  };
}

/** From BCP 47 tags, best first. A language that the person chose outranks them. */
export function pickLocale(tags: readonly string[], chosen?: Language | null): Locale {
  const wanted = tags.map(partsOf);
  const language = chosen ?? wanted.find((each) => each.language)?.language ?? 'en';
  const region =
    wanted.find((each) => each.language === language && each.region)?.region ??
    // Spanish in the United States takes a decimal point, as the English beside it does.
    (wanted[0]?.region === 'US' ? 'US' : homeRegions[language]);
  return { language, tag: `${language}-${region}` };
}
