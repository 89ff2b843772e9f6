import type { Answers } from './answers';
import { shownFields } from './conditions';
import type { Field } from './templates';

export interface FormSection {
  /** The key of the question that starts it, which may be hidden. */
  key: string;
  /** Null for the questions before the first heading. */
  title: string | null;
  fields: Field[];
}

/** A question that repeats the heading above it stays in that section. */
export function sectionsOf(fields: readonly Field[]): FormSection[] {
  const sections: FormSection[] = [];
  for (const field of fields) {
    const last = sections.at(-1);
    if (last && (!field.section || field.section === last.title)) last.fields.push(field);
    else sections.push({ key: field.key, title: field.section || null, fields: [field] });
  }
  return sections;
}

/** What was asked, in order. A section goes when all of its questions are hidden. */
export function shownSections(fields: readonly Field[], answers: Answers): FormSection[] {
  const shown = new Set(shownFields(fields, answers));
  return sectionsOf(fields)
    .map((section) => ({ ...section, fields: section.fields.filter((field) => shown.has(field)) }))
    .filter((section) => section.fields.length > 0);
}
