import { languageNames, languageSchema, type Language } from '@toeboard/domain';

const notes: Partial<Record<Language, string>> = { es: 'Traducción automática' };

/** Each is in its own language, whichever is being spoken. */
export const languageOptions = languageSchema.options.map((value) => ({
  value,
  lang: value,
  label: languageNames[value],
  hint: notes[value],
}));
