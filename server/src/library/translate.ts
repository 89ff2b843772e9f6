import type { Field } from '@toeboard/domain';
import type { Starter } from '@toeboard/domain/admin';

export type Written = Omit<Starter, 'copies'>;
type Translate = (english: string) => string;

function translateFields(fields: Field[], say: Translate): Field[] {
  // A choice stores its options' words, so its rules name them too. A yes/no stores codes.
  const choices = new Set(fields.filter(({ options }) => options).map(({ key }) => key));
  return fields.map((field) => {
    const { key, label, section, guidance, options, failOn, showIf } = field;
    const tested = showIf && choices.has(showIf.key) && showIf.options;
    return {
      ...field,
      label: say(label),
      ...(section && { section: say(section) }),
      ...(guidance && { guidance: say(guidance) }),
      ...(options && { options: options.map(say) }),
      ...(failOn && choices.has(key) && { failOn: failOn.map(say) }),
      ...(tested && { showIf: { ...showIf, options: tested.map(say) } }),
    };
  });
}

/** Changes only the words, so that a starter's questions and rules are written once. */
export function translateStarter(starter: Written, say: Translate): Written {
  const { summary, timing, review, taggedAs, draft } = starter;
  return {
    ...starter,
    summary: say(summary),
    timing: say(timing),
    review: say(review),
    taggedAs: taggedAs && say(taggedAs),
    draft: {
      ...draft,
      title: say(draft.title),
      assetType: draft.assetType && say(draft.assetType),
      content: draft.content && draft.content.replace(/.+/g, (line) => say(line)),
      fields: translateFields(draft.fields, say),
    },
  };
}
