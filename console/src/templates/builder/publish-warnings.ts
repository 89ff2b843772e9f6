import { canFail, type Field, type TemplateKind } from '@toeboard/domain';
import { choicesOf, failingChoicesOf } from '../field-words';

interface PublishWarning {
  code: 'removed' | 'retyped' | 'nowRequired' | 'repeated' | 'alwaysFails' | 'nothingFails';
  /** The questions that it is about. */
  labels: string[];
}

const cannotPass = (field: Field) => {
  const failing = failingChoicesOf(field).length;
  return failing > 0 && failing === choicesOf(field).length - (field.type === 'yesNoNa' ? 1 : 0);
};

/** What is allowed, but may not be meant. `before` is the latest version, where there is one. */
export function publishWarnings(
  kind: TemplateKind,
  fields: Field[],
  before?: Field[],
): PublishWarning[] {
  const was = new Map(before?.map((field) => [field.key, field]));
  const kept = new Set(fields.map(({ key }) => key));
  const lastByLabel = new Map(fields.map((field) => [field.label.trim(), field]));
  const concerns: [PublishWarning['code'], Field[]][] = [
    ['removed', [...was.values()].filter(({ key }) => !kept.has(key))],
    ['retyped', fields.filter(({ key, type }) => type !== (was.get(key)?.type ?? type))],
    [
      'nowRequired',
      fields.filter(({ key, required }) => before && required && !was.get(key)?.required),
    ],
    ['repeated', fields.filter((field) => lastByLabel.get(field.label.trim()) !== field)],
    ['alwaysFails', fields.filter(cannotPass)],
  ];
  const warnings = concerns
    .filter(([, some]) => some.length > 0)
    .map(([code, some]) => ({ code, labels: some.map(({ label }) => label) }));

  const isCheck = kind === 'inspection' || kind === 'assetCheck';
  return isCheck && !fields.some(canFail)
    ? [...warnings, { code: 'nothingFails', labels: [] }]
    : warnings;
}
