import { optionsOf, type Condition, type Field } from '@toeboard/domain';
import { SPOILT } from '../../imports/cells';
import { flagIn, usualFailures, yesNoOf } from '../options';
import type { Answering, Lose, Outline } from '../outline';
import { patternFor, wordedAs, wordKey } from '../vocabulary';
import { statedAnswer, typeOfWording } from './answer-types';
import { findHeadings } from './headings';
import type { Item } from './items';
import { hasBounds, withSettings } from './settings';

const followUpIn = (label: string) => patternFor('followUp', label).exec(label);

function answeringOf({ label, ending, settings }: Item, lose: Lose): Answering {
  const stated = statedAnswer(settings.type ?? '', settings.options ?? '', lose);
  if (stated) return stated;
  if (hasBounds(settings)) return { type: 'number' };
  const asked =
    followUpIn(label)?.[2] ?? (wordedAs(label, 'proviso') ? label.replace(/^[^,]*, /, '') : label);
  return typeOfWording(asked) ?? { type: ending ? 'text' : 'yesNoNa' };
}

function conditionOf(label: string, above: Field | undefined): Condition | undefined {
  const answer = followUpIn(label)?.[1];
  if (!answer || !above) return undefined;
  const meaningOf = (text: string) => yesNoOf(text) ?? wordKey(text);
  const option = optionsOf(above).find((each) => meaningOf(each) === meaningOf(answer));
  return option ? { key: above.key, test: 'oneOf', options: [option] } : undefined;
}

interface Setting {
  section: string;
  /** The last question that follows no other. */
  above: Field | undefined;
  /** The file says which are required, so the rest are not. */
  marksRequired: boolean;
}

function addQuestion(outline: Outline, item: Item, { section, above, marksRequired }: Setting) {
  const { label, settings } = item;
  const lose = outline.at(item);
  const answering = answeringOf(item, lose);

  const showIf = settings.condition ? undefined : conditionOf(label, above);
  if (showIf) lose('condition_guessed', above?.label);
  // Where a yes/no question does not apply, it can be answered N/A.
  const hasProviso = !showIf && wordedAs(label, 'proviso') && answering.type !== 'yesNoNa';
  const lostCondition = settings.condition ?? (hasProviso ? label.split(',')[0] : undefined);
  if (lostCondition) lose('condition_dropped', lostCondition);

  const isTicked =
    answering.type === 'yesNoNa' || (answering.type === 'choice' && !answering.multiple);
  const wanted = marksRequired ? flagIn(settings.required) : isTicked;
  if (wanted === null) lose('required_unclear', settings.required);

  const field: Field = {
    ...answering,
    key: '',
    label,
    section,
    showIf,
    guidance: settings.guidance,
    required: wanted === true && !lostCondition,
    failOn: settings.failOn ? null : usualFailures(outline.kind, { ...answering, label }, lose),
  };
  return outline.add(withSettings(field, settings, lose), lose);
}

/** Where a column gives the sections, no item is guessed to be a heading. */
export function addItems(outline: Outline, given: readonly Item[], { sectioned = false } = {}) {
  const items = given.filter((item) => {
    const isSpoilt = SPOILT.test(item.text);
    const isWorded = /\p{L}/u.test(item.label);
    if (isSpoilt) outline.at(item)('spoilt_value');
    else if (!isWorded && /[\p{L}\p{N}]/u.test(item.text)) outline.at(item)('no_question');
    return isWorded && !isSpoilt;
  });
  const { headings, title } = findHeadings(items, sectioned);
  const marksRequired = items.some(({ settings }) => settings.required);
  const setting: Setting = { section: '', above: undefined, marksRequired };

  for (const [index, item] of items.entries()) {
    if (item === title && !outline.title) {
      outline.title = item.label;
    } else if (headings.has(item)) {
      const next = items[index + 1];
      if (!next || headings.has(next)) outline.at(item)('empty_section');
      Object.assign(setting, { section: item.label, above: undefined });
    } else {
      const { section = setting.section } = item.settings;
      if (wordKey(section) !== wordKey(setting.section))
        Object.assign(setting, { section, above: undefined });
      const field = addQuestion(outline, item, setting);
      if (!field.showIf) setting.above = field;
    }
  }
}
