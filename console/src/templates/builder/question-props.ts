import type { Field } from '@toeboard/domain';
import type { Editor } from './editor';
import type { Faults } from './problems';
import type { Question } from './questions';

export interface QuestionProps {
  editor: Editor;
  question: Question;
  /** What it would be published as. */
  field: Field;
  /** The question that its condition names. */
  source?: Field;
  index: number;
  faults?: Faults;
}
