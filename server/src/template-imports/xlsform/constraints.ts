import type { Field } from '@toeboard/domain';
import type { Lose } from '../outline';
import { rulesIn } from './expressions';
import type { SheetRow } from './sheets';

function sliderEnds(parameters = '') {
  const end = (name: string, usual: number) =>
    Number(new RegExp(`\\b${name} ?= ?(-?\\d{1,15}(\\.\\d+)?)`).exec(parameters)?.[1] ?? usual);
  return [end('start', 1), end('end', 10)].sort((a, b) => a - b);
}

/** The limits of a number. They refuse nothing that the XLSForm takes. */
export function boundsOf({ cells }: SheetRow, lose: Lose): Pick<Field, 'min' | 'max'> {
  const [type = '', constraint = ''] = [cells.get('type')?.toLowerCase(), cells.get('constraint')];
  let [min = -Infinity, max = Infinity] =
    type === 'range' ? sliderEnds(cells.get('parameters')) : [];
  let dropped = false;

  for (const rule of rulesIn(constraint)) {
    const isOwn = rule.kind === 'test' && ['.', cells.get('name')].includes(rule.name);
    if (!isOwn || typeof rule.value !== 'number' || !/^[<>=]/.test(rule.operator)) {
      dropped = true;
      continue;
    }
    const { operator, value } = rule;
    const isStrict = !operator.endsWith('=');
    const steps = isStrict && type.startsWith('int');
    if (isStrict && !steps) lose('bound_included', String(value));
    if (!operator.startsWith('<')) min = Math.max(min, steps ? Math.floor(value) + 1 : value);
    if (!operator.startsWith('>')) max = Math.min(max, steps ? Math.ceil(value) - 1 : value);
  }
  if (dropped) lose('constraint_dropped', constraint);
  return { min: Number.isFinite(min) ? min : null, max: Number.isFinite(max) ? max : null };
}
