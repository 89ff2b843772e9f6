import type { Field, FieldType, Template } from '../forms/templates';
import type { DayworkLine, RecordKind } from './schemas';

const field = (key: string, label: string, type: FieldType, more?: Partial<Field>): Field => ({
  key,
  label,
  type,
  required: false,
  ...more,
});

export const weatherOptions = [
  'Sunny',
  'Cloudy',
  'Rain',
  'Heavy rain',
  'Wind',
  'Fog',
  'Frost',
  'Snow',
] as const;

/** The two kinds that have no template. Their fields go through the same form as any other. */
export const builtInFields = {
  diary: [
    field('weather', 'Weather', 'choice', { required: true, options: [...weatherOptions] }),
    field('labourCount', 'People on site', 'number', { required: true, min: 0, max: 100_000 }),
    field('plantOnSite', 'Plant on site', 'text'),
    field('notes', 'Notes', 'text'),
    field('photos', 'Photos', 'photo'),
  ],
  daywork: [
    field('description', 'Description of work', 'text', { required: true }),
    field('instructionRef', 'Instruction reference', 'text'),
    field('photos', 'Photos', 'photo'),
    field('signature', 'Supervisor’s signature', 'signature', { required: true }),
    field('clientName', 'Client representative’s name', 'text'),
    field('clientCompany', 'Client representative’s company', 'text'),
    field('clientSignature', 'Client representative’s signature', 'signature'),
  ],
} satisfies Partial<Record<RecordKind, Field[]>>;

export const isBuiltIn = (kind: RecordKind): kind is keyof typeof builtInFields =>
  kind in builtInFields;

/** A record's questions, or null when its template is missing or of another kind. */
export function fieldsOf(
  kind: RecordKind,
  template: Pick<Template, 'kind' | 'fields'> | null | undefined,
): Field[] | null {
  if (isBuiltIn(kind)) return builtInFields[kind];
  return template?.kind === kind ? template.fields : null;
}

export const HOURS_UNIT = 'h';

export function dayworkTotals(lines: readonly Pick<DayworkLine, 'type' | 'qty'>[]) {
  const ofType = (type: DayworkLine['type']) => lines.filter((line) => line.type === type);
  // Rounding hides binary noise, so that 0.1 h and 0.2 h make 0.3 h.
  const hours = (type: DayworkLine['type']) =>
    Number(
      ofType(type)
        .reduce((sum, line) => sum + line.qty, 0)
        .toFixed(6),
    );
  return {
    labourHours: hours('labour'),
    plantHours: hours('plant'),
    materialLines: ofType('material').length,
  };
}
