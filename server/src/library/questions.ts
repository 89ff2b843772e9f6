import type { Condition, Field, FieldType } from '@toeboard/domain';
import type { Starter } from '@toeboard/domain/admin';

export interface StarterPlan extends Omit<Starter, 'draft' | 'copies'> {
  title: string;
  fields: Field[];
  content?: string;
  assetType?: string;
  induction?: boolean;
}

type Settings = Partial<Field>;

const asking =
  (type: FieldType, usual?: Settings) =>
  (key: string, label: string, settings?: Settings): Field => ({
    key,
    label,
    type,
    required: true,
    ...usual,
    ...settings,
  });

export const OPTIONAL = { required: false };
export const CRITICAL = { critical: true, weight: 3 };

export const text = asking('text');
export const reading = asking('number');
export const choice = asking('choice');
export const ticks = asking('choice', { multiple: true });
export const moment = asking('date', { withTime: true });
export const signature = asking('signature');
export const position = asking('location', OPTIONAL);

/** No fails. */
export const check = asking('yesNoNa');
/** Yes fails. */
export const fault = asking('yesNoNa', { failOn: ['yes'] });
/** Nothing fails: it decides what is asked next. */
export const fact = asking('yesNoNa', { failOn: [] });
/** A critical item that always applies. It is a choice so that N/A cannot get past it. */
export const vital = asking('choice', { options: ['Yes', 'No'], failOn: ['No'], ...CRITICAL });

export const photos = asking('photo', OPTIONAL)('photos', 'Photos');

export const section = (title: string, ...fields: (Field | Field[])[]) =>
  fields.flat().map((field, index) => (index === 0 ? { ...field, section: title } : field));

const shownIf = (showIf: Condition, fields: Field[]) =>
  fields.map((field) => ({ ...field, showIf }));

export const when = (key: string, options: string[], ...fields: Field[]) =>
  shownIf({ key, test: 'oneOf', options }, fields);

export const whenFailed = (key: string, ...fields: Field[]) =>
  shownIf({ key, test: 'failed' }, fields);
